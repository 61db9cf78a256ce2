import {screen} from '@testing-library/react-native';
import {
  buildAppointment,
  buildMeasurement,
  buildPatient,
  buildRestore,
} from '../factories';
import {runInDeviceTimezone} from '../support/deviceTimezone';
import {
  advanceTime,
  doubleTap,
  setUpAcceptanceTests,
  startHeadlessPhone,
  startPhone,
  tap,
  typeText,
} from './support';

const server = setUpAcceptanceTests();

/** Maryam Okafor has an appointment today. Jonas Weber has none, so his chart is not downloaded. */
async function createClinic() {
  const {clinic, head} = await server.createClinic();
  const patient = buildPatient({
    full_name: 'Maryam Okafor',
    birth_date: '1984-03-01',
    allergies: ['Penicillin'],
    phone: '555 0100',
  });
  await server.insertRows(clinic.id, {
    patients: [patient, buildPatient({full_name: 'Jonas Weber'})],
    appointments: [
      buildAppointment({patient_id: patient.id, staff_id: head.staffId}),
    ],
    measurements: [
      buildMeasurement({
        patient_id: patient.id,
        systolic: 152,
        diastolic: 94,
        measured_at: '2026-10-09T09:00:00.000Z',
      }),
    ],
  });
  return {head, patient};
}

async function openChart(name = /Maryam Okafor/) {
  await tap('Patients');
  await tap(name);
}

async function startPhoneOnChart() {
  const {head, patient} = await createClinic();
  const phone = await startPhone(head);
  await openChart();
  return {head, patient, phone};
}

async function chooseChartAction(name: string) {
  await tap('More actions');
  await tap(name);
}

async function fillNewPatient(name: string) {
  await tap('Patients');
  await tap('New patient');
  await typeText('Full name', name);
  await typeText('Day', '1');
  await typeText('Month', '3');
  await typeText('Year', '1984');
}

async function typeMeasurement(type: string, text: string) {
  await tap('Add measurement');
  await tap('Enter by hand');
  await tap(type);
  await typeText(type, text);
}

async function readServerPatient(id: string) {
  const {rows} = await server.pool.query(
    'SELECT birth_date::text, phone, allergies FROM patients WHERE id = $1',
    [id],
  );
  return rows[0];
}

describe('new patient', () => {
  it('[acceptance check 4: New patient flow] goes from a new patient through booking to a visit in the chart', async () => {
    const {head} = await server.createClinic();
    const phone = await startPhone(head);
    await fillNewPatient('Ada Lund');
    await tap('Save patient');
    await tap('Book');
    await tap('Book appointment');

    await tap('Start visit');

    expect(screen.getByRole('heading', {name: 'Visit'})).toBeOnTheScreen();
    await tap('Back');
    expect(screen.getAllByText('In progress')).not.toHaveLength(0);
    await tap('Chart');
    await tap('Visits');
    expect(screen.getByRole('button', {name: /10 Feb 2027/})).toBeOnTheScreen();

    await phone.syncNow();
    const {rows} = await server.pool.query(
      `SELECT full_name, status, ended_at FROM visits
       JOIN appointments ON appointments.id = appointment_id
       JOIN patients ON patients.id = visits.patient_id
       WHERE visits.clinic_id = $1`,
      [head.clinicId],
    );
    expect(rows).toEqual([
      {full_name: 'Ada Lund', status: 'in_progress', ended_at: null},
    ]);
  });

  it('saves one patient for a double tap', async () => {
    const phone = await startPhone((await server.createClinic()).head);
    await fillNewPatient('Ada Lund');

    await doubleTap('Save patient');

    expect(
      await phone.account.repositories.patients.search('', 10),
    ).toHaveLength(1);
  });

  it('offers the chart of a patient with that birth date and a similar name', async () => {
    await startPhone((await createClinic()).head);
    await fillNewPatient('Mariam Okafor');

    await tap('Save patient');
    await tap('Open chart');

    expect(screen.getByText('152/94 mmHg')).toBeOnTheScreen();
  });
});

describe('edit patient', () => {
  it.each(['America/Los_Angeles', 'Pacific/Tongatapu'])(
    'keeps the birth date on a phone in %s',
    timezone =>
      runInDeviceTimezone(timezone, async () => {
        const {patient, phone} = await startPhoneOnChart();
        await chooseChartAction('Edit patient');

        await tap('Pick the birth date');
        expect(screen.getByTestId('date-picker')).toHaveDisplayValue(
          '1984-03-01',
        );
        await tap('Done');
        await typeText(/Phone/, '555 0199');
        await tap('Save patient');
        await phone.syncNow();

        expect(
          screen.getByText('42 y · Female · 1 Mar 1984'),
        ).toBeOnTheScreen();
        expect(await readServerPatient(patient.id)).toMatchObject({
          birth_date: '1984-03-01',
          phone: '555 0199',
        });
      }),
  );

  it('keeps an allergy that a sync adds while the form is open', async () => {
    const {head, patient, phone} = await startPhoneOnChart();
    await chooseChartAction('Edit patient');
    const allergies = ['Penicillin', 'Latex'];
    await server.insertRows(head.clinicId, {
      patients: [{...patient, allergies}],
    });
    await phone.syncNow();

    await typeText(/Phone/, '555 0199');
    await tap('Save patient');
    await phone.syncNow();

    expect(await readServerPatient(patient.id)).toMatchObject({
      phone: '555 0199',
      allergies,
    });
  });
});

describe('delete patient', () => {
  beforeEach(async () => {
    await startPhoneOnChart();
    await chooseChartAction('Delete patient');
    await tap('Delete');
  });

  it('hides the patient', () => {
    expect(screen.queryByText('Maryam Okafor')).toBeNull();
  });

  it("hides the patient's appointment", async () => {
    await tap('Back');

    expect(screen.getAllByText('No appointments')).not.toHaveLength(0);
  });
});

describe('offline', () => {
  it('[acceptance check 6: Offline reading] loads Today and a chart from the local store', async () => {
    const phone = await startHeadlessPhone((await createClinic()).head);
    await phone.setAirplaneMode(true);
    await phone.launchApp();

    await tap(/Maryam Okafor/);
    await tap('Chart');

    expect(screen.getByText('Allergies: Penicillin')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: /Blood pressure/}),
    ).toHaveTextContent(/152\/94 mmHg.*High/);
  });

  it('never shows a chart that is not downloaded as empty', async () => {
    const phone = await startPhone((await createClinic()).head);
    await phone.setAirplaneMode(true);

    await openChart(/Jonas Weber/);

    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
    expect(screen.queryByText('No measurements')).toBeNull();
  });
});

describe('manual measurement', () => {
  it('[acceptance check 8: Out-of-range entry] rejects a glucose of 50 mmol/L with a range message', async () => {
    const {patient, phone} = await startPhoneOnChart();

    await typeMeasurement('Glucose', '50');
    await tap('Save measurement');

    expect(
      screen.getByText('Enter a value from 0.5 to 35 mmol/L.'),
    ).toBeOnTheScreen();
    expect(
      await phone.account.repositories.measurements.listByType(
        patient.id,
        'glucose',
        1,
      ),
    ).toEqual([]);
  });

  it('keeps a typed weight while the glucose is saved', async () => {
    await startPhoneOnChart();
    await typeMeasurement('Weight', '٦٨٫٥');
    await tap('Glucose');
    await typeText('Glucose', '2,9');

    await tap('Save measurement');
    await tap('Save measurement');

    expect(screen.getByText('2.9 mmol/L')).toBeOnTheScreen();
    expect(screen.getByText('68.5 kg')).toBeOnTheScreen();
  });

  it('strikes through a measurement entered in error', async () => {
    await startPhoneOnChart();
    await tap(/Blood pressure/);

    await tap(/152\/94/);
    await tap('Entered in error');
    await tap('Mark as error');

    expect(screen.getByText(/152\/94/)).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });
});

describe('history', () => {
  it('shows the author, the replaced value and the value that lost a conflict', async () => {
    const {head, patient, phone} = await startPhoneOnChart();
    const nursePhone = await startHeadlessPhone(
      await server.addMember(head.clinicId, 'staff', 'Lena Voss'),
    );
    await nursePhone.setAirplaneMode(true);
    await nursePhone.account.repositories.patients.update(patient, {
      ...patient,
      phone: '555 0111',
    });
    await advanceTime(1_000);
    await phone.account.repositories.patients.update(patient, {
      ...patient,
      phone: '555 0122',
    });
    await phone.syncNow();
    await nursePhone.setAirplaneMode(false);

    await chooseChartAction('History');

    expect(screen.getByText(/^Lena Voss · 10 Feb 2027/)).toBeOnTheScreen();
    expect(screen.getByText('555 0111')).toBeOnTheScreen();
    expect(screen.getByText('Was: 555 0100')).toBeOnTheScreen();
  });

  it('does not name the member who resent a row as its author', async () => {
    const {head, patient} = await startPhoneOnChart();
    await head.client.pushChange(
      buildRestore('patients', {
        ...patient,
        clinic_id: head.clinicId,
        phone: '555 0111',
      }),
    );

    await chooseChartAction('History');

    expect(
      screen.getByText(/^Recovered from the phone of Dr. Noor Haddad/),
    ).toBeOnTheScreen();
  });
});
