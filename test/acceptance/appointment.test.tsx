import {screen} from '@testing-library/react-native';
import {
  buildAppointmentAt,
  buildMeasurement,
  buildPrescription,
  buildStaffMember,
  buildVisit,
} from '../factories';
import {
  countTaps,
  createSchedule,
  doubleTap,
  pickValue,
  setUpAcceptanceTests,
  startHeadlessPhone,
  startPhone,
  tap,
} from './support';

const server = setUpAcceptanceTests();

async function createAppointment() {
  const {clinic, head, patients, appointments} = await createSchedule(server, {
    'Jonas Weber': buildAppointmentAt('09:00-09:30'),
  });
  return {clinic, head, patient: patients[0], appointment: appointments[0]};
}

async function openAppointment() {
  const {clinic, head, appointment} = await createAppointment();
  const colleague = await server.addMember(clinic.id, 'doctor', 'Dr Aziz');
  const phone = await startPhone(head);
  await tap('Jonas Weber');
  return {phone, colleague, appointmentId: appointment.id};
}

it('shows allergies, last visit, prescriptions and vitals 1 tap from Today', async () => {
  const {clinic, head, patient} = await createAppointment();
  const visit = buildVisit({
    patient_id: patient.id,
    staff_id: head.staffId,
    started_at: '2026-10-09T09:00:00.000Z',
    ended_at: '2026-10-09T09:20:00.000Z',
    diagnosis: 'Hypertension',
  });
  await server.insertRows(clinic.id, {
    patients: [{...patient, allergies: ['Latex']}],
    visits: [visit],
    prescriptions: [
      buildPrescription({patient_id: patient.id, visit_id: visit.id}),
    ],
    measurements: [
      buildMeasurement({patient_id: patient.id, measured_at: visit.started_at}),
    ],
  });
  await startPhone(head);

  await tap(/^Jonas Weber.*Allergies: Latex$/);

  for (const text of [/Latex/, /Hypertension/, /Amoxicillin/, /120\/80/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('starts one visit in 2 taps from Today, even if the second is doubled', async () => {
  const {head, appointment} = await createAppointment();
  const {account} = await startPhone(head);

  const tapCount = await countTaps(async () => {
    await tap('Jonas Weber');
    await doubleTap('Start visit');
  });
  await tap('Back');

  expect(
    await account.repositories.visits.listByAppointment(appointment.id),
  ).toHaveLength(1);
  expect(screen.getByText('Continue visit')).toBeOnTheScreen();
  expect(tapCount).toBe(2);
});

it('completes a visit that a colleague started', async () => {
  const {phone, colleague, appointmentId} = await openAppointment();
  const colleaguePhone = await startHeadlessPhone(colleague);
  await colleaguePhone.account.repositories.visits.startForAppointment(
    appointmentId,
  );
  await colleaguePhone.syncNow();
  await phone.syncNow();

  await tap('Complete');
  await tap('Complete visit');

  expect(screen.getByText('Done')).toBeOnTheScreen();
  expect(screen.getByText('Completed visit')).toBeOnTheScreen();
});

it('names the patient before it cancels an appointment', async () => {
  await openAppointment();

  await tap('Cancel');
  expect(
    screen.getByText('Cancel the appointment of Jonas Weber?'),
  ).toBeOnTheScreen();
});

it('lists a cancelled appointment under the timeline', async () => {
  await openAppointment();

  await tap('Cancel');
  await tap('Cancel appointment');
  await tap('Back');

  expect(screen.getByText('No appointments')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Jonas Weber.*Cancelled/)).toBeOnTheScreen();
});

it('books a no-show again with the same reason', async () => {
  await openAppointment();
  await tap('Mark no-show');
  await tap('Mark no-show');

  await tap('Book again');
  await tap('Book appointment');

  expect(screen.getByText('Scheduled')).toBeOnTheScreen();
  expect(screen.getByText('Check-up')).toBeOnTheScreen();
});

it('edits the time and length', async () => {
  await openAppointment();

  await tap('Edit time');
  await tap('Time: 09:00');
  await pickValue('11:15');
  await tap('45 min');
  await tap('Save');

  expect(screen.getByText('11:15–12:00')).toBeOnTheScreen();
});

it('explains a time edit that a synced cancellation prevents', async () => {
  const {phone, colleague, appointmentId} = await openAppointment();
  await tap('Edit time');
  await tap('45 min');
  const colleaguePhone = await startHeadlessPhone(colleague);
  await colleaguePhone.account.repositories.appointments.changeStatus(
    appointmentId,
    'cancelled',
  );
  await colleaguePhone.syncNow();
  await phone.syncNow();

  await tap('Save');

  expect(
    screen.getByText(/status was changed on another phone/),
  ).toBeOnTheScreen();
});

it('reassigns the appointment to a colleague', async () => {
  await openAppointment();

  await tap('Reassign');
  await tap('Dr Aziz');

  expect(screen.getByText('Wed 10 Feb · Dr Aziz')).toBeOnTheScreen();
});

it('reassigns the appointment of a revoked member in a one-person clinic', async () => {
  const {clinic, head, appointment} = await createAppointment();
  const {staffId, userId} = await server.addMember(clinic.id);
  await server.insertRows(clinic.id, {
    staff_members: [
      buildStaffMember({id: staffId, user_id: userId, status: 'revoked'}),
    ],
    appointments: [{...appointment, staff_id: staffId}],
  });
  await startPhone(head);
  await tap('Jonas Weber');

  await tap('Reassign');
  await tap(head.displayName);

  expect(
    screen.getByText(`Wed 10 Feb · ${head.displayName}`),
  ).toBeOnTheScreen();
});
