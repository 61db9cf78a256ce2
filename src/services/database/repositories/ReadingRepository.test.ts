import {DAY_MS} from '@chartwren/domain';
import {createReceiverFixture} from '../../../../test/support/phone/createReceiverFixture';
import {updateCheckpoint} from '../syncCheckpoint';

let phone;
let readings;
let reading;
let target;

beforeEach(async () => {
  phone = await createReceiverFixture();
  readings = phone.repositories.readings;
  target = {patient_id: phone.visit.patient_id, visit_id: phone.visit.id};
  phone.scale.clockAddress = null;
  phone.scale.isResendingHistory = true;
  phone.scale.takeMeasurement({weight: 71.4});
  await phone.startReceiver({elapsedMs: 10_000});
  [reading] = await readings.listUnassigned();
});

it('saves a reading of unknown time at its arrival time', async () => {
  await readings.assign(reading.id, target);

  expect(await phone.listMeasurements()).toMatchObject([
    {measured_at: reading.received_at},
  ]);
});

it("dates a reading by the server's clock if the phone is a day ahead", async () => {
  await phone.store.database.transaction(transaction =>
    updateCheckpoint(transaction, {clock_offset_ms: -DAY_MS}),
  );

  phone.monitor.takeMeasurement({systolic: 146, diastolic: 88});
  await phone.advanceTime();

  expect(await phone.listMeasurements()).toMatchObject([
    {measured_at: expect.stringContaining('2027-01-07T09:00:10')},
  ]);
});

it('saves one measurement if a reading is assigned twice', async () => {
  await Promise.all([
    readings.assign(reading.id, target),
    readings.assign(reading.id, target),
  ]);

  expect(await phone.listMeasurements()).toHaveLength(1);
});

it('marks the measurement of an undone assignment as entered in error', async () => {
  await readings.assign(reading.id, target);

  await readings.undoAssignment(reading.id);

  expect(await phone.listMeasurements()).toMatchObject([
    {entered_in_error: true},
  ]);
});

it('lists the reading of an undone assignment as unassigned', async () => {
  await readings.assign(reading.id, target);

  await readings.undoAssignment(reading.id);

  expect(await readings.listUnassigned()).toEqual([reading]);
});

it('ignores a dismissed reading that the device sends again', async () => {
  await readings.dismiss([reading.id]);

  phone.scale.startAdvertising();
  await phone.advanceTime();

  expect(phone.scale.isConnected).toBe(true);
  expect(await readings.listUnassigned()).toEqual([]);
});
