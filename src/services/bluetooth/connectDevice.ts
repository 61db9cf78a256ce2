import {SECOND_MS} from '@chartwren/domain';
import type {AppServices} from '../interfaces';
import {BatchCollector, type RecordListener} from './BatchCollector';
import type {DeviceClock} from './DeviceClock';
import {DeviceLink} from './DeviceLink';
import {identifyModel} from './deviceModel';
import {pollGlucoseMeter} from './glucoseTransfer';
import {isFinalMiScaleWeight} from './packets/decodeWeight';
import {
  CURRENT_TIME_ADDRESS,
  getMeasurementAddress,
  type DeviceIdentity,
} from './profiles';

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const TIME_NOTIFICATION_TIMEOUT_MS = 5 * SECOND_MS;

export interface ConnectOptions {
  services: Pick<AppServices, 'bluetooth' | 'clock'>;
  device: DeviceIdentity;
  deviceClock: DeviceClock;
  timezone: string;
  listener: RecordListener;
  /** True if the scan ran for INACTIVITY_MS before the device appeared. */
  wasInactive: boolean;
  /** Closes the link. */
  signal: AbortSignal;
}

type PacketHandler = (bytes: Uint8Array) => void;

/** A Mi Scale streams its weight. Passes on the first of consecutive final packets. */
function filterMiScaleStream(handlePacket: PacketHandler): PacketHandler {
  let wasFinal = false;
  return bytes => {
    const isFinal = isFinalMiScaleWeight(bytes[0]);
    if (isFinal && !wasFinal) {
      handlePacket(bytes);
    }
    wasFinal = isFinal;
  };
}

/** Omron monitors accept the time only after they have notified their own. */
function waitForTimeNotification(link: DeviceLink): Promise<void> {
  const notification = new Promise<void>(resolve =>
    link.monitor(CURRENT_TIME_ADDRESS, () => resolve(), resolve),
  );
  return link.wait(TIME_NOTIFICATION_TIMEOUT_MS, notification);
}

async function openLink({
  services,
  device,
  signal,
}: ConnectOptions): Promise<DeviceLink> {
  const connection = await services.bluetooth.connect(
    device.id,
    CONNECT_TIMEOUT_MS,
  );
  const link = new DeviceLink(connection, services.clock);
  const closeLink = (): void => link.close();
  signal.addEventListener('abort', closeLink);
  link.addCloseListener(() => signal.removeEventListener('abort', closeLink));
  if (
    signal.aborted ||
    !link.findCharacteristic(getMeasurementAddress(device.type))
  ) {
    closeLink();
  }
  return link;
}

/**
 * Connects to `device`, and passes its records to `listener` until the returned
 * link closes. Rejects if the link closes before the clock is read.
 */
export async function connectDevice(
  options: ConnectOptions,
): Promise<DeviceLink> {
  const {device, deviceClock, timezone, listener, wasInactive} = options;
  const {clock} = options.services;
  const model = identifyModel(device.advertised_name);
  const link = await openLink(options);
  const collector = new BatchCollector({
    device,
    link,
    deviceClock,
    clock,
    listener,
    wasInactive,
  });
  const addPacket: PacketHandler = bytes => collector.addPacket(bytes);
  link.addCloseListener(() => collector.endBatch());

  await deviceClock.readOffset(link);
  if (!link.isOpen) {
    throw new Error(
      `The link to device ${device.id} closed before its clock was read`,
    );
  }
  const address = getMeasurementAddress(device.type);
  if (device.type === 'glucose') {
    pollGlucoseMeter(link, collector);
  } else if (model === 'omron') {
    link.monitor(address, addPacket);
    await waitForTimeNotification(link);
    await deviceClock.writeTime(link, timezone);
  } else {
    await deviceClock.writeTime(link, timezone);
    link.monitor(
      address,
      model === 'mi_scale' ? filterMiScaleStream(addPacket) : addPacket,
    );
  }
  return link;
}
