import {MINUTE_MS} from '@chartwren/domain';
import {screen} from '@testing-library/react-native';
import {buildPatient} from '../factories';
import {
  advanceTime,
  countTaps,
  doubleTap,
  findControl,
  findField,
  openVisit,
  setUpAcceptanceTests,
  startPhone,
  tap,
  typeText,
  waitForIdle,
} from './support';

const AMLODIPINE = {drug: 'Amlodipine', dose: '10 mg', duration_days: 90};

const server = setUpAcceptanceTests();

async function fillPrescription(drug: string, dose = '2.5 mg') {
  await tap('Prescribe');
  await typeText('Drug', drug);
  await typeText('Dose', dose);
  await tap('Once daily');
}

async function listServerPrescriptions(patientId: string) {
  const {rows} = await server.pool.query(
    'SELECT * FROM prescriptions WHERE patient_id = $1 ORDER BY start_date',
    [patientId],
  );
  return rows;
}

it('[acceptance check 5: Offline prescription] shows an offline prescription in the chart and uploads it on reconnect', async () => {
  const {phone, visit} = await openVisit(server);
  await phone.setAirplaneMode(true);

  await fillPrescription('Ramipril');
  await typeText('Duration', '۱۴');
  await tap('Save prescription');
  await tap('Back');
  await tap('Chart');
  await tap('Prescriptions');
  expect(screen.getByText('Ramipril 2.5 mg')).toBeOnTheScreen();
  await tap('Back');
  await tap('Back');
  expect(await findControl(/^Sync status/)).toHaveTextContent('1');

  await phone.setAirplaneMode(false);
  await advanceTime(MINUTE_MS);

  expect(await findControl('Sync status: Up to date')).toBeOnTheScreen();
  expect(await listServerPrescriptions(visit.patient_id)).toMatchObject([
    {
      drug: 'Ramipril',
      dose: '2.5 mg',
      frequency: 'Once daily',
      duration_days: 14,
    },
  ]);
});

it('saves once and returns to the visit on a double tap', async () => {
  await openVisit(server);
  await fillPrescription('Ramipril');

  await doubleTap('Save prescription');

  expect(screen.getAllByText('Ramipril 2.5 mg')).toHaveLength(1);
  expect(await findControl('Prescribe')).toBeOnTheScreen();
});

it('takes 3 taps to repeat an earlier prescription', async () => {
  const {phone, visit} = await openVisit(server, [AMLODIPINE]);

  const tapCount = await countTaps(async () => {
    await tap('Prescribe');
    await tap(/^Repeat Amlodipine 10 mg/);
    await tap('Save prescription');
  });
  await phone.syncNow();

  expect(await listServerPrescriptions(visit.patient_id)).toMatchObject([
    {...AMLODIPINE, status: 'ended'},
    {...AMLODIPINE, status: 'active', visit_id: visit.id},
  ]);
  expect(tapCount).toBe(3);
});

it('keeps a repeated prescription active if the drug is then changed', async () => {
  const {phone, visit} = await openVisit(server, [AMLODIPINE]);
  await tap('Prescribe');
  await tap(/^Repeat Amlodipine/);

  await typeText('Drug', 'Ramipril');
  await tap('Save prescription');
  await phone.syncNow();

  expect(await listServerPrescriptions(visit.patient_id)).toMatchObject([
    {drug: 'Amlodipine', status: 'active'},
    {drug: 'Ramipril', status: 'active'},
  ]);
});

it('says that a prescription offered for a repeat has ended', async () => {
  await openVisit(server, [{...AMLODIPINE, status: 'ended'}]);

  await tap('Prescribe');

  expect(
    await findControl(/^Repeat Amlodipine 10 mg, Ended/),
  ).toBeOnTheScreen();
});

it('dates a prescription by the last sync if the phone shows the year 2000', async () => {
  const {phone, visit} = await openVisit(server);
  await phone.setAirplaneMode(true);
  phone.services.clock.setTime('2000-01-01T00:00:00.000Z');

  await fillPrescription('Ramipril');
  await tap('Save prescription');

  expect(
    await phone.account.repositories.prescriptions.listByVisit(visit.id),
  ).toMatchObject([{start_date: '2027-02-10'}]);
});

it('offers no Save once the visit is marked entered in error', async () => {
  const {phone, visit} = await openVisit(server);
  await tap('Prescribe');

  await phone.account.repositories.visits.markEnteredInError(visit.id);
  await waitForIdle();

  expect(screen.getByText(/start a new visit/)).toBeOnTheScreen();
  expect(screen.queryByText('Save prescription')).toBeNull();
});

it('asks before Back discards half a prescription', async () => {
  await openVisit(server);
  await tap('Prescribe');
  await typeText('Drug', 'Ramipril');

  await tap('Back');
  await tap('Keep editing');

  expect(await findField('Drug')).toHaveDisplayValue('Ramipril');
});

it('saves a drug that matches an allergy only after confirmation', async () => {
  await openVisit(server);
  await fillPrescription('Penicillin V', '500 mg');

  await tap('Save prescription');
  expect(screen.getByText(/recorded allergy to Penicillin/)).toBeOnTheScreen();
  await tap('Prescribe anyway');

  expect(screen.getByText('Penicillin V 500 mg')).toBeOnTheScreen();
});

it('asks for confirmation when a completed name is already prescribed', async () => {
  await openVisit(server, [AMLODIPINE]);
  await fillPrescription('aml');

  await tap('Amlodipine');
  await tap('Save prescription');

  expect(screen.getByText(/already has Amlodipine 10 mg/)).toBeOnTheScreen();
});

it('points out a missing leading zero', async () => {
  await openVisit(server);

  await fillPrescription('Lorazepam', '.5 mg');

  expect(screen.getByText(/zero before the decimal point/)).toBeOnTheScreen();
});

it('saves a dose without a leading zero as typed', async () => {
  await openVisit(server);
  await fillPrescription('Lorazepam', '.5 mg');

  await tap('Save prescription');

  expect(screen.getByText('Lorazepam .5 mg')).toBeOnTheScreen();
});

it('removes a stopped prescription from the active ones', async () => {
  await openVisit(server, [AMLODIPINE]);
  await tap('Back');

  await tap('Amlodipine 10 mg');
  await tap('Stop prescription');
  await tap('Stop');

  expect(screen.getByText('No active prescriptions')).toBeOnTheScreen();
});

it('shares a PDF made offline, without a prescription entered in error', async () => {
  const {phone} = await openVisit(server);
  await phone.setAirplaneMode(true);
  for (const drug of ['Ramipril', 'Warfarin']) {
    await fillPrescription(drug);
    await tap('Save prescription');
  }
  await tap('Warfarin 2.5 mg');
  await tap('Entered in error');
  await tap('Mark prescription');

  await tap('Share or print prescriptions');

  const [sharedFile] = phone.services.files.sharing.sharedFiles;
  const html = new TextDecoder().decode(sharedFile.bytes);
  expect(html).toMatch(
    /Alder Street Clinic.*Mara Lindqvist.*Penicillin.*Ramipril.*Noor Haddad/s,
  );
  expect(html).not.toContain('Warfarin');
});

it('does not say "No prescriptions" until the chart is downloaded', async () => {
  const {clinic, head} = await server.createClinic();
  await server.insertRows(clinic.id, {patients: [buildPatient()]});
  const phone = await startPhone(head);
  await phone.setAirplaneMode(true);

  await tap('Patients');
  await tap(/^Mara Lindqvist/);
  await tap('Prescriptions');
  expect(screen.queryByText('No prescriptions')).not.toBeOnTheScreen();
  await phone.setAirplaneMode(false);

  expect(screen.getByText('No prescriptions')).toBeOnTheScreen();
});
