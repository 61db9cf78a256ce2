import {DAY_MS, HOUR_MS, MINUTE_MS} from '@chartwren/domain';
import {encodeMgPerDl} from '../../../dev/bluetooth/packets';
import {createReceiverFixture} from '../../../test/support/phone/createReceiverFixture';
import {INACTIVITY_MS} from './BatchCollector';

const PRESSURE = {systolic: 146, diastolic: 88, pulse: 72};
const OTHER_PRESSURE = {systolic: 118, diastolic: 76, pulse: 64};

let phone;

beforeEach(async () => {
  phone = await createReceiverFixture();
});

function disconnectAtNextSubscription(device) {
  jest.spyOn(device, 'monitor').mockImplementationOnce(() => {
    device.disconnect();
    return jest.fn();
  });
}

describe('a fresh reading', () => {
  it('is saved to the open visit', async () => {
    await phone.startReceiver();

    phone.monitor.takeMeasurement(PRESSURE);
    await phone.advanceTime();

    expect(await phone.listMeasurements()).toMatchObject([
      {
        ...PRESSURE,
        patient_id: phone.visit.patient_id,
        source: 'device',
        device_name: 'Demo monitor',
      },
    ]);
  });

  it('gets the true time from a device whose clock is wrong', async () => {
    phone.monitor.clockLeadMs = -400 * DAY_MS;
    await phone.startReceiver();

    phone.monitor.takeMeasurement(PRESSURE);
    await phone.advanceTime();

    expect(await phone.listMeasurements()).toMatchObject([
      {measured_at: expect.stringContaining('2027-01-08T09:00:05')},
    ]);
  });

  it('is saved on the second connection if the first only set a slow clock', async () => {
    phone.monitor.clockLeadMs = -DAY_MS;
    await phone.startReceiver();
    disconnectAtNextSubscription(phone.monitor);
    phone.monitor.takeMeasurement(PRESSURE);
    await phone.advanceTime();

    phone.monitor.startAdvertising();
    await phone.advanceTime();

    expect(await phone.listMeasurements()).toMatchObject([
      {measured_at: expect.stringContaining('2027-01-08T09:00:05')},
    ]);
  });

  it('is saved from each of three devices that send at once', async () => {
    await phone.startReceiver();

    phone.monitor.takeMeasurement(PRESSURE);
    phone.scale.takeMeasurement({weight: 71.4});
    phone.meter.takeMeasurement({concentration: encodeMgPerDl(110)});
    await phone.advanceTime();

    const measurements = await phone.listMeasurements();
    expect(measurements.map(({type}) => type).sort()).toEqual([
      'bp',
      'glucose',
      'weight',
    ]);
  });

  it('is saved once although the device sends it again with the next one', async () => {
    phone.monitor.isResendingHistory = true;
    await phone.startReceiver();
    phone.monitor.takeMeasurement(PRESSURE);
    await phone.advanceTime(10_000);

    phone.monitor.takeMeasurement(OTHER_PRESSURE);
    await phone.advanceTime();

    expect(await phone.listMeasurements()).toMatchObject([
      PRESSURE,
      OTHER_PRESSURE,
    ]);
  });

  it('is the only one saved when it arrives with stored history', async () => {
    phone.monitor.storeRecord(OTHER_PRESSURE, DAY_MS);
    await phone.startReceiver();

    phone.monitor.takeMeasurement(PRESSURE);
    await phone.advanceTime();

    expect(await phone.listMeasurements()).toMatchObject([PRESSURE]);
    expect(await phone.listUnassigned()).toMatchObject([OTHER_PRESSURE]);
  });

  it('is reported with its values when the disk is full', async () => {
    await phone.startReceiver();
    phone.services.database.isDiskFull = true;

    phone.monitor.takeMeasurement(PRESSURE);
    await phone.advanceTime();

    expect(phone.getResults()).toMatchObject([
      {measurement: PRESSURE, storageError: expect.anything()},
    ]);
  });
});

describe('a reading stays unassigned', () => {
  async function expectUnassigned(expected) {
    await phone.advanceTime();
    expect(await phone.listUnassigned()).toMatchObject(expected);
    expect(await phone.listMeasurements()).toEqual([]);
  }

  it('if it was measured just before the visit became the open one', async () => {
    phone.monitor.takeMeasurement(PRESSURE);
    await phone.advanceTime();

    await phone.startReceiver();

    await expectUnassigned([PRESSURE]);
  });

  it('if a device clock that runs ahead gives an old record the current time', async () => {
    phone.monitor.clockLeadMs = HOUR_MS;
    await phone.startReceiver();

    phone.monitor.storeRecord(PRESSURE, HOUR_MS);
    phone.monitor.startAdvertising();

    await expectUnassigned([
      {measured_at: expect.stringContaining('2027-01-08T08:00:05')},
    ]);
  });

  it('if the link dropped between setting a fast clock back and the transfer', async () => {
    phone.monitor.clockLeadMs = MINUTE_MS;
    await phone.startReceiver();
    phone.monitor.storeRecord(PRESSURE, MINUTE_MS);
    disconnectAtNextSubscription(phone.monitor);
    phone.monitor.startAdvertising();
    await phone.advanceTime();

    phone.monitor.startAdvertising();

    await expectUnassigned([
      {measured_at: expect.stringContaining('2027-01-08T08:59:05')},
    ]);
  });

  it('with an unknown time if a transfer resumes after a fast clock was set back', async () => {
    phone.monitor.clockLeadMs = MINUTE_MS;
    await phone.startReceiver();
    phone.monitor.storeRecord(OTHER_PRESSURE, DAY_MS);
    phone.monitor.startAdvertising();
    await phone.advanceTime();

    phone.monitor.takeMeasurement(PRESSURE);

    await expectUnassigned([{...PRESSURE, measured_at: null}, OTHER_PRESSURE]);
  });

  it("if it precedes the visit and the phone's clock then jumps forward", async () => {
    phone.monitor.storeRecord(PRESSURE, 30_000);
    await phone.startReceiver();
    phone.services.clock.setTime('2027-01-08T09:05:00.000Z');
    phone.monitor.clockLeadMs = -295_000;

    phone.monitor.startAdvertising();

    await expectUnassigned([PRESSURE]);
  });

  it('if its batch has two fresh records', async () => {
    await phone.startReceiver({elapsedMs: MINUTE_MS});

    phone.monitor.storeRecord(OTHER_PRESSURE, 30_000);
    phone.monitor.takeMeasurement(PRESSURE);

    await expectUnassigned([PRESSURE, OTHER_PRESSURE]);
  });

  it('if its batch has a second fresh record that is discarded', async () => {
    await phone.startReceiver({elapsedMs: MINUTE_MS});

    phone.monitor.storeRecord({...OTHER_PRESSURE, status: 0x0001}, 30_000);
    phone.monitor.takeMeasurement(PRESSURE);

    await expectUnassigned([PRESSURE]);
  });

  it('with an unknown time if the device has no readable clock', async () => {
    phone.monitor.clockAddress = null;
    await phone.startReceiver();

    phone.monitor.takeMeasurement(PRESSURE);

    await expectUnassigned([{measured_at: null}]);
  });

  it('with an unknown time if its timestamp is in the future', async () => {
    await phone.startReceiver();

    phone.monitor.storeRecord(PRESSURE, -MINUTE_MS);
    phone.monitor.startAdvertising();

    await expectUnassigned([{measured_at: null}]);
  });

  it('if no visit is open', async () => {
    await phone.startReceiver({visitId: undefined});

    phone.monitor.takeMeasurement(PRESSURE);

    await expectUnassigned([PRESSURE]);
  });

  it('if a sync has completed the visit', async () => {
    await phone.startReceiver();
    await phone.store.storeRows('visits', [
      {
        ...phone.visit,
        ended_at: '2027-02-10T09:20:00.000Z',
        synced_at: '2027-02-10T09:20:00.000Z',
      },
    ]);

    phone.monitor.takeMeasurement(PRESSURE);

    await expectUnassigned([PRESSURE]);
  });

  it('if it was measured while the app was in the background', async () => {
    await phone.startReceiver();
    phone.services.appState.setStatus('background');
    phone.monitor.takeMeasurement(PRESSURE);
    await phone.advanceTime();

    phone.services.appState.setStatus('active');

    await expectUnassigned([PRESSURE]);
  });

  it('if the screen closes before its batch ends', async () => {
    const receiver = await phone.startReceiver();
    phone.monitor.takeMeasurement(PRESSURE);
    await phone.advanceTime(500);

    receiver.stop();

    await expectUnassigned([PRESSURE]);
  });
});

describe('a reading without a timestamp', () => {
  beforeEach(() => {
    phone.scale.hasTimestamps = false;
  });

  it('is saved after 10 seconds of inactivity', async () => {
    await phone.startReceiver({elapsedMs: INACTIVITY_MS});

    phone.scale.takeMeasurement({weight: 71.4});
    await phone.advanceTime();

    expect(await phone.listMeasurements()).toMatchObject([{weight_kg: 71.4}]);
  });

  it('stays unassigned before 10 seconds of inactivity', async () => {
    await phone.startReceiver({elapsedMs: INACTIVITY_MS - 1_000});

    phone.scale.takeMeasurement({weight: 71.4});
    await phone.advanceTime();

    expect(await phone.listUnassigned()).toMatchObject([{weight_kg: 71.4}]);
  });

  it('stays unassigned if the inactivity passed in the background', async () => {
    phone.scale.sleepDelayMs = HOUR_MS;
    phone.scale.startAdvertising();
    await phone.startReceiver();
    phone.services.appState.setStatus('background');
    await phone.advanceTime(MINUTE_MS);
    phone.services.appState.setStatus('active');
    await phone.advanceTime(100);

    phone.scale.takeMeasurement({weight: 71.4});
    await phone.advanceTime();

    expect(await phone.listUnassigned()).toMatchObject([{weight_kg: 71.4}]);
  });

  it('is listed at its arrival time if it is fresh and no visit is open', async () => {
    await phone.startReceiver({elapsedMs: INACTIVITY_MS, visitId: undefined});

    phone.scale.takeMeasurement({weight: 71.4});
    await phone.advanceTime();

    expect(await phone.listUnassigned()).toMatchObject([
      {measured_at: expect.stringContaining('2027-01-08T09:00:10')},
    ]);
  });

  it('stays unassigned if it is not alone in its batch', async () => {
    await phone.startReceiver({elapsedMs: INACTIVITY_MS});

    phone.scale.storeRecord({weight: 58}, HOUR_MS);
    phone.scale.takeMeasurement({weight: 71.4});
    await phone.advanceTime();

    expect(await phone.listUnassigned()).toHaveLength(2);
  });

  it('is saved once if its packet repeats in the batch', async () => {
    await phone.startReceiver({elapsedMs: INACTIVITY_MS});

    phone.scale.takeMeasurement({weight: 71.4});
    phone.scale.takeMeasurement({weight: 71.4});
    await phone.advanceTime();

    expect(await phone.listMeasurements()).toHaveLength(1);
    expect(await phone.listUnassigned()).toEqual([]);
  });

  it('is not a duplicate of an equal value in an earlier batch', async () => {
    await phone.startReceiver({elapsedMs: INACTIVITY_MS});
    phone.scale.takeMeasurement({weight: 71.4});
    await phone.advanceTime(2 * INACTIVITY_MS);

    phone.scale.takeMeasurement({weight: 71.4});
    await phone.advanceTime();

    expect(await phone.listMeasurements()).toHaveLength(2);
  });
});

describe('a faulty reading', () => {
  it('is reported with its reason and cannot be assigned', async () => {
    await phone.startReceiver();

    phone.monitor.takeMeasurement({...PRESSURE, status: 0x0002});
    await phone.advanceTime();

    expect(phone.getResults()).toMatchObject([
      {measurement: {reason: 'device_error'}},
    ]);
    expect(await phone.listUnassigned()).toEqual([]);
  });

  it('is not reported if its batch has a newer record', async () => {
    phone.monitor.storeRecord({...OTHER_PRESSURE, status: 0x0002}, DAY_MS);
    await phone.startReceiver();

    phone.monitor.takeMeasurement(PRESSURE);
    await phone.advanceTime();

    expect(phone.getResults()).toMatchObject([{measurement: PRESSURE}]);
  });
});
