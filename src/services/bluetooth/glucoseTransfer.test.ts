import {DAY_MS} from '@chartwren/domain';
import {encodeMgPerDl} from '../../../dev/bluetooth/packets';
import {createReceiverFixture} from '../../../test/support/phone/createReceiverFixture';
import {RECORD_REQUEST_INTERVAL_MS} from './glucoseTransfer';

const concentration = encodeMgPerDl(110);

let phone;

beforeEach(async () => {
  phone = await createReceiverFixture();
  await phone.startReceiver();
});

it('writes only "report last record", every 5 seconds', async () => {
  phone.meter.startAdvertising();
  await phone.advanceTime(RECORD_REQUEST_INTERVAL_MS + 1_000);

  expect(phone.meter.writtenValues).toEqual([
    [0x01, 0x06],
    [0x01, 0x06],
  ]);
});

it('saves a record once although every request returns it', async () => {
  phone.meter.takeMeasurement({concentration});
  await phone.advanceTime(3 * RECORD_REQUEST_INTERVAL_MS);

  expect(await phone.listMeasurements()).toMatchObject([{glucose_mmol: 6.1}]);
});

it('saves a measurement taken while connected, but not the stored one before it', async () => {
  phone.meter.storeRecord({concentration: encodeMgPerDl(200)}, DAY_MS);
  phone.meter.startAdvertising();
  await phone.advanceTime();

  phone.meter.takeMeasurement({concentration});
  await phone.advanceTime(RECORD_REQUEST_INTERVAL_MS);

  expect(await phone.listMeasurements()).toMatchObject([{glucose_mmol: 6.1}]);
});

it('discards a ketone result', async () => {
  phone.meter.takeMeasurement({concentration, meal: 6});
  await phone.advanceTime();

  expect(phone.getResults()).toMatchObject([
    {measurement: {reason: 'unsupported'}},
  ]);
});

it('stores a record only once its announced context arrives', async () => {
  phone.meter.isDroppingContext = true;
  phone.meter.takeMeasurement({concentration, meal: 1});
  await phone.advanceTime();
  expect(phone.getResults()).toEqual([]);

  phone.meter.isDroppingContext = false;
  await phone.advanceTime(RECORD_REQUEST_INTERVAL_MS);

  expect(await phone.listMeasurements()).toMatchObject([{glucose_mmol: 6.1}]);
});

it('saves a record that arrives after its context and the result', async () => {
  const {meter, services} = phone;
  jest.spyOn(meter, 'notify').mockImplementationOnce((address, bytes) => {
    services.clock.setTimeout(() => meter.notify(address, bytes), 1);
  });

  meter.takeMeasurement({concentration, meal: 1});
  await phone.advanceTime();

  expect(await phone.listMeasurements()).toMatchObject([{glucose_mmol: 6.1}]);
});

it('keeps a HI result beside the next reading', async () => {
  phone.meter.takeMeasurement({concentration, status: 0x0020});
  await phone.advanceTime();

  phone.meter.takeMeasurement({concentration});
  await phone.advanceTime(RECORD_REQUEST_INTERVAL_MS);

  expect(phone.getResults()).toMatchObject([
    {measurement: {glucose_mmol: 6.1}},
    {measurement: {reason: 'too_high'}},
  ]);
});
