import {DAY_MS} from '@chartwren/domain';
import {screen} from '@testing-library/react-native';
import {encodeMgPerDl} from '../../dev/bluetooth/packets';
import {buildAppointment, buildPatient} from '../factories';
import {
  getDeviceIdentity,
  TRANSFER_MS,
} from '../support/phone/createReceiverFixture';
import {
  advanceTime,
  countTaps,
  findControl,
  setUpAcceptanceTests,
  startPhone,
  tap,
  typeText,
} from './support';

const PRESSURE = {systolic: 146, diastolic: 88, pulse: 72};

const server = setUpAcceptanceTests();
let phone;
let bluetooth;
let patient;

beforeEach(async () => {
  const {clinic, head} = await server.createClinic();
  patient = buildPatient({full_name: 'Maryam Okafor'});
  await server.insertRows(clinic.id, {
    patients: [patient, buildPatient({full_name: 'Aaron Adler'})],
    appointments: [
      buildAppointment({patient_id: patient.id, staff_id: head.staffId}),
    ],
  });
  phone = await startPhone(head);
  bluetooth = phone.services.bluetooth;
});

async function storePairedDevices() {
  for (const device of bluetooth.devices) {
    await phone.account.repositories.devices.add(getDeviceIdentity(device));
  }
}

async function startVisit() {
  await tap(/Maryam Okafor/);
  await tap('Start visit');
}

async function openDevices() {
  await tap('Settings');
  await tap(/^Devices/);
}

async function takeMeasurement(device, values) {
  await advanceTime(1_000);
  device.takeMeasurement(values);
  await advanceTime(TRANSFER_MS);
}

async function listServerMeasurements() {
  await phone.syncNow();
  const {rows} = await server.pool.query(
    'SELECT * FROM measurements WHERE patient_id = $1',
    [patient.id],
  );
  return rows;
}

describe('with a visit open', () => {
  it('[acceptance check 7: Blood pressure device] pairs a blood pressure monitor and saves its reading to the chart', async () => {
    await startVisit();
    await tap('Take reading');
    await tap('Pair a device');
    bluetooth.monitor.startAdvertising();
    await tap('Pair Demo monitor');
    await advanceTime(3_000);
    await tap('Back');

    await takeMeasurement(bluetooth.monitor, PRESSURE);
    await tap('Back');

    expect(screen.getByText('146/88 mmHg · pulse 72')).toBeVisible();
    expect(await listServerMeasurements()).toMatchObject([
      {...PRESSURE, source: 'device'},
    ]);
  });

  it('receives from a device whose pairing ends after Back', async () => {
    await startVisit();
    await tap('Take reading');
    await tap('Pair a device');
    bluetooth.monitor.startAdvertising();
    await tap('Pair Demo monitor');
    await tap('Back');

    await takeMeasurement(bluetooth.monitor, PRESSURE);

    expect(screen.getByText('Saved to chart')).toBeVisible();
  });

  it.each([
    ['monitor', PRESSURE, '146/88'],
    ['scale', {weight: 71.4}, '71.4'],
    ['meter', {concentration: encodeMgPerDl(110)}, '6.1'],
  ])(
    'saves the reading of a %s in one tap',
    async (deviceKey, values, expectedText) => {
      await storePairedDevices();
      await startVisit();

      const tapCount = await countTaps(async () => {
        await tap('Take reading');
        await takeMeasurement(bluetooth[deviceKey], values);
      });

      expect(tapCount).toBe(1);
      expect(screen.getByText(expectedText)).toBeVisible();
      expect(await listServerMeasurements()).toMatchObject([
        {source: 'device'},
      ]);
    },
  );
});

describe('on Take reading', () => {
  beforeEach(async () => {
    await storePairedDevices();
    await startVisit();
    await tap('Take reading');
  });

  it('confirms a saved reading with haptic feedback', async () => {
    await takeMeasurement(bluetooth.monitor, PRESSURE);

    expect(phone.services.haptics.feedbackTypes).toEqual(['success']);
  });

  it('confirms a saved reading for 2 seconds', async () => {
    await takeMeasurement(bluetooth.monitor, PRESSURE);
    expect(screen.getByText('Saved to chart')).toBeVisible();

    await advanceTime(2_000);

    expect(screen.queryByText('Saved to chart')).toBeNull();
  });

  it('takes a reading out of the chart on Undo', async () => {
    await takeMeasurement(bluetooth.monitor, PRESSURE);

    await tap('Undo');

    expect(screen.getByText('Unassigned readings')).toBeVisible();
    expect(await listServerMeasurements()).toMatchObject([
      {entered_in_error: true},
    ]);
  });

  it('asks before it saves a stored record', async () => {
    bluetooth.monitor.storeRecord(PRESSURE, DAY_MS);
    bluetooth.monitor.startAdvertising();
    await advanceTime(TRANSFER_MS);
    expect(await listServerMeasurements()).toEqual([]);

    await tap('Save to Maryam Okafor');

    expect(await listServerMeasurements()).toMatchObject([PRESSURE]);
  });

  it('names the patient and offers Undo for a reading saved from the list', async () => {
    await takeMeasurement(bluetooth.scale, {weight: 71.4});
    await tap('Undo');
    await tap(/71.4 kg/);
    await tap('Another patient');

    await tap(/Aaron Adler/);

    expect(screen.getByText('In the chart of Aaron Adler')).toBeVisible();
    expect(await findControl('Undo')).toBeVisible();
  });

  it('says why a faulty reading was discarded', async () => {
    await takeMeasurement(bluetooth.monitor, {...PRESSURE, status: 0x0002});

    expect(screen.getByText(/The device reported a fault/)).toBeVisible();
  });

  it('stops scanning when the screen closes', async () => {
    expect(bluetooth.activeScanCount).toBe(1);

    await tap('Back');

    expect(bluetooth.activeScanCount).toBe(0);
  });
});

describe('with no visit open', () => {
  it("asks for the patient, offering today's in-progress patient first", async () => {
    await storePairedDevices();
    await startVisit();
    await phone.launchApp();
    await openDevices();
    await tap('Take reading');
    await takeMeasurement(bluetooth.scale, {weight: 71.4});
    expect(screen.queryByText('Aaron Adler')).toBeNull();

    await tap(/Maryam Okafor/);

    expect(await listServerMeasurements()).toMatchObject([{weight_kg: 71.4}]);
  });

  it('names an unassigned reading in the sign-out warning', async () => {
    await storePairedDevices();
    await openDevices();
    await tap('Take reading');
    await takeMeasurement(bluetooth.scale, {weight: 71.4});
    await tap('Back');
    await tap('Back');

    await tap('Sign out');

    expect(
      screen.getByText(/1 unassigned reading.+save it to a chart/),
    ).toBeVisible();
  });

  it('keeps an unassigned reading across a restart', async () => {
    await storePairedDevices();
    await openDevices();
    await tap('Take reading');
    await takeMeasurement(bluetooth.scale, {weight: 71.4});
    await phone.killApp();
    await phone.launchApp();

    await openDevices();
    await tap('Take reading');
    await tap(/71.4 kg/);
    await tap('Choose patient');
    await tap(/Maryam Okafor/);

    expect(await listServerMeasurements()).toMatchObject([{weight_kg: 71.4}]);
  });
});

describe('without the Bluetooth permission', () => {
  beforeEach(async () => {
    phone.services.permissions.statuses.bluetooth = 'denied';
    await startVisit();
    await tap('Take reading');
  });

  it('[acceptance check 9: Bluetooth denied] explains why and offers Settings', async () => {
    expect(screen.getByText('Bluetooth is not allowed')).toBeVisible();

    await tap('Open Settings');

    expect(phone.services.permissions.openedSettingsPages).toEqual([
      'application',
    ]);
  });

  it('accepts a reading entered by hand', async () => {
    await tap('Enter by hand');
    await tap('Weight');
    await typeText(/^Weight/, '71,4');
    await tap(/^Save/);

    expect(await listServerMeasurements()).toMatchObject([
      {weight_kg: 71.4, source: 'manual'},
    ]);
  });
});

describe('on Devices', () => {
  beforeEach(async () => {
    await storePairedDevices();
    await openDevices();
    await tap(/Demo scale/);
  });

  it('renames a device', async () => {
    await tap('Rename');
    await typeText('Device name', 'Hall scale');
    await tap('Save');

    expect(await findControl(/Hall scale/)).toBeVisible();
  });

  it('forgets a device after confirmation', async () => {
    await tap('Forget');
    await tap('Forget');

    expect(screen.queryByText('Demo scale')).toBeNull();
  });
});
