import {DAY_MS} from '@chartwren/domain';
import {
  createReceiverFixture,
  getDeviceIdentity,
} from '../../../test/support/phone/createReceiverFixture';
import {BOND_TIMEOUT_MS} from './DeviceLink';
import {pairDevice, PairingError} from './pairDevice';

let phone;

/** Resolves with the error if pairing fails. */
function startPairing(device) {
  device.startAdvertising();
  return pairDevice({
    services: phone.services,
    repositories: phone.repositories,
    device: getDeviceIdentity(device),
    timezone: 'UTC',
    signal: new AbortController().signal,
  }).catch(error => error);
}

beforeEach(async () => {
  phone = await createReceiverFixture();
});

describe.each(['monitor', 'scale', 'meter'])('a %s', deviceKey => {
  it('is stored after the user takes 30 seconds to accept the bond', async () => {
    const device = phone[deviceKey];
    device.isBonded = false;
    startPairing(device);
    await phone.advanceTime(30_000);
    expect(await phone.repositories.devices.list()).toEqual([]);

    device.isBonded = true;
    await phone.advanceTime(10_000);

    expect(await phone.repositories.devices.list()).toMatchObject([
      {id: device.id, type: device.type},
    ]);
  });
});

it.each([
  ['with a clock', {}],
  ['without a clock', {clockAddress: null}],
])('fails if a device %s never bonds', async (_description, properties) => {
  Object.assign(phone.monitor, {isBonded: false}, properties);

  const outcome = startPairing(phone.monitor);
  await phone.advanceTime(BOND_TIMEOUT_MS + 5_000);

  expect(await outcome).toBeInstanceOf(PairingError);
});

it('fails if the device disconnects before it bonds', async () => {
  phone.monitor.isBonded = false;
  const outcome = startPairing(phone.monitor);
  await phone.advanceTime();

  await phone.monitor.disconnect();

  expect(await outcome).toBeInstanceOf(PairingError);
});

describe('while the system holds a write until its prompt is answered', () => {
  function holdWrites(device) {
    jest.spyOn(device, 'write').mockImplementation(
      () =>
        new Promise((_resolve, reject) => {
          device.subscribeToDisconnect(() => reject(new Error('Disconnected')));
        }),
    );
  }

  it('does not store a meter', async () => {
    holdWrites(phone.meter);

    startPairing(phone.meter);
    await phone.advanceTime(20_000);

    expect(await phone.repositories.devices.list()).toEqual([]);
  });

  it.each(['monitor', 'meter'])(
    'fails if the %s disconnects',
    async deviceKey => {
      holdWrites(phone[deviceKey]);
      const outcome = startPairing(phone[deviceKey]);
      await phone.advanceTime(20_000);

      await phone[deviceKey].disconnect();

      expect(await outcome).toBeInstanceOf(PairingError);
    },
  );
});

it('keeps the records sent during pairing as unassigned readings', async () => {
  phone.scale.storeRecord({weight: 58}, DAY_MS);

  startPairing(phone.scale);
  await phone.advanceTime();

  expect(await phone.listUnassigned()).toMatchObject([{weight_kg: 58}]);
});
