import type {Repositories} from '../database/createRepositories';
import {connectDevice, type ConnectOptions} from './connectDevice';
import {DeviceClock} from './DeviceClock';
import {BOND_TIMEOUT_MS} from './DeviceLink';

export class PairingError extends Error {
  name = 'PairingError';
}

type PairOptions = Omit<
  ConnectOptions,
  'deviceClock' | 'listener' | 'wasInactive'
> & {
  repositories: Pick<Repositories, 'devices' | 'readings'>;
};

/**
 * Runs a whole connection, during which the system bonds, and stores `device`.
 * Records that the device sends meanwhile become unassigned readings.
 */
export async function pairDevice({
  repositories,
  ...options
}: PairOptions): Promise<void> {
  const {device, services} = options;
  const link = await connectDevice({
    ...options,
    deviceClock: new DeviceClock(device.type, services.clock),
    wasInactive: false,
    listener: {
      storeRecord: record => repositories.readings.storeRecord(record),
    },
  }).catch(() => null);
  if (!link || !(await link.waitUntilBonded())) {
    throw new PairingError(
      `Device ${device.id} did not connect or did not bond`,
    );
  }
  // The system's prompt can still be open, and disconnecting would cancel it.
  link.wait(BOND_TIMEOUT_MS).then(() => link.close());
  await repositories.devices.add(device);
}
