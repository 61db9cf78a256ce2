import {HOUR_MS, MINUTE_MS} from '@chartwren/domain';
import {createReceiverFixture} from '../../../test/support/phone/createReceiverFixture';
import {CURRENT_TIME_ADDRESS} from './profiles';

let phone;

beforeEach(async () => {
  phone = await createReceiverFixture();
});

it("sets the device's clock to the clinic's local time", async () => {
  await phone.startReceiver({timezone: 'Asia/Kathmandu'});

  phone.scale.startAdvertising();
  await phone.advanceTime();

  expect(new Date(phone.scale.getTime()).toISOString()).toContain(
    '2027-01-08T14:45',
  );
});

it('dates a measurement taken after the time write by the corrected clock', async () => {
  phone.scale.clockLeadMs = HOUR_MS;
  phone.scale.sleepDelayMs = MINUTE_MS;
  phone.scale.startAdvertising();
  await phone.startReceiver({elapsedMs: 20_000});

  phone.scale.takeMeasurement({weight: 71.4});
  await phone.advanceTime();

  expect(await phone.listMeasurements()).toMatchObject([
    {measured_at: '2027-01-08T09:00:20.000Z'},
  ]);
});

it('subscribes to an Omron monitor before it writes the time', async () => {
  phone.monitor.name = 'BLESmart_0000';
  phone.monitor.clockAddress = CURRENT_TIME_ADDRESS;
  const monitorCall = jest.spyOn(phone.monitor, 'monitor').mock;
  const writeCall = jest.spyOn(phone.monitor, 'write').mock;
  await phone.startReceiver();

  phone.monitor.startAdvertising();
  await phone.advanceTime();

  expect(writeCall.invocationCallOrder[0]).toBeGreaterThan(
    monitorCall.invocationCallOrder[1],
  );
});

it("saves only the first final weight of a Mi Scale's stream", async () => {
  phone.scale.name = 'MI SCALE2';
  await phone.startReceiver();

  phone.scale.takeMeasurement({weight: 40.2});
  phone.scale.takeMeasurement({weight: 71.4, vendorFlags: 0x20});
  phone.scale.takeMeasurement({weight: 71.45, vendorFlags: 0x20});
  phone.scale.takeMeasurement({weight: 71.45, vendorFlags: 0xa0});
  await phone.advanceTime();

  expect(await phone.listMeasurements()).toMatchObject([{weight_kg: 71.4}]);
  expect(await phone.listUnassigned()).toEqual([]);
});

it('disconnects when the receiver stops', async () => {
  phone.meter.startAdvertising();
  const receiver = await phone.startReceiver();
  expect(phone.meter.isConnected).toBe(true);

  receiver.stop();

  expect(phone.meter.isConnected).toBe(false);
});
