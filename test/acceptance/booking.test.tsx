import {screen} from '@testing-library/react-native';
import {buildAppointmentAt, buildRange} from '../factories';
import {runInDeviceTimezone} from '../support/deviceTimezone';
import {
  countTaps,
  createSchedule,
  doubleTap,
  pickValue,
  setUpAcceptanceTests,
  startPhone,
  tap,
  typeText,
} from './support';

const server = setUpAcceptanceTests();

async function startDayWithGap(timezone?: string) {
  const appointments = {
    'Jonas Weber': buildAppointmentAt('09:00-09:30'),
    'Elena Rossi': buildAppointmentAt('09:50-10:20'),
  };
  const {head} = await createSchedule(server, appointments, timezone);
  const phone = await startPhone(head);
  return phone.account.repositories.appointments;
}

async function openBookingForm() {
  await tap('Add appointment');
  await tap(/^Jonas Weber/);
}

it('books a known patient into a gap in 3 taps', async () => {
  await startDayWithGap();

  const tapCount = await countTaps(async () => {
    await tap('Free 20 min');
    await typeText('Search by name or birth date', 'weber');
    await tap(/^Jonas Weber/);
    await tap('Book appointment');
  });

  expect(screen.getByLabelText(/^Jonas Weber · 09:30–09:50/)).toBeOnTheScreen();
  expect(tapCount).toBe(3);
});

it('starts the visit of a walk-in patient in 3 taps', async () => {
  const appointments = await startDayWithGap();

  const tapCount = await countTaps(async () => {
    await openBookingForm();
    await tap('See now');
  });

  expect(
    await appointments.listInRange(buildRange('08:00-08:05')),
  ).toMatchObject([{patient_name: 'Jonas Weber', status: 'in_progress'}]);
  expect(screen.getByText('Take reading')).toBeOnTheScreen();
  expect(tapCount).toBe(3);
});

it('books a follow-up in 3 taps from the visit', async () => {
  const appointments = await startDayWithGap();
  await tap('Jonas Weber');
  await tap('Start visit');

  const tapCount = await countTaps(async () => {
    await tap('Follow-up');
    await tap('3 months');
    await tap('Book follow-up');
  });

  expect(
    await appointments.listInRange(buildRange('08:00-18:00', '2027-05-10')),
  ).toMatchObject([{patient_name: 'Jonas Weber', reason: 'Follow-up'}]);
  expect(tapCount).toBe(3);
});

it('books once on a double tap', async () => {
  const appointments = await startDayWithGap();
  await openBookingForm();

  await doubleTap('Book appointment');

  expect(
    await appointments.listInRange(buildRange('08:00-09:00')),
  ).toHaveLength(1);
});

it('books in the timezone of the clinic, not of the phone', () =>
  runInDeviceTimezone('America/Los_Angeles', async () => {
    const appointments = await startDayWithGap('Asia/Kathmandu');
    await openBookingForm();

    await tap(/^Time:/);
    await pickValue('09:00');
    await tap('Book appointment');

    expect(
      await appointments.listInRange(buildRange('00:00-08:00')),
    ).toMatchObject([{starts_at: '2027-02-10T03:15:00.000Z'}]);
    expect(screen.getByText('09:00–09:30')).toBeOnTheScreen();
    expect(screen.getByText('Today, 10 Feb')).toBeOnTheScreen();
  }));

it('remembers the clinician of the last booking', async () => {
  const {clinic, head} = await createSchedule(server, {
    'Jonas Weber': buildAppointmentAt('09:00-09:30'),
  });
  await server.addMember(clinic.id, 'doctor', 'Dr Aziz');
  await startPhone(head);
  await openBookingForm();
  await tap(`Clinician: ${head.displayName}`);
  await tap('Dr Aziz');
  await tap('Book appointment');

  await openBookingForm();

  expect(screen.getByLabelText('Clinician: Dr Aziz')).toBeOnTheScreen();
});

describe('an overlap', () => {
  beforeEach(async () => {
    await startDayWithGap();
    await openBookingForm();
    await tap(/^Time:/);
    await pickValue('10:00');
  });

  it('is shown before saving', () => {
    expect(screen.getByText('09:50–10:20 · Elena Rossi')).toBeOnTheScreen();
  });

  it('does not prevent the booking', async () => {
    await tap('Book appointment');

    expect(screen.getByText('2 at 09:50')).toBeOnTheScreen();
  });
});

it('asks before discarding a half-filled booking', async () => {
  await startDayWithGap();
  await openBookingForm();
  await typeText('Reason', 'Knee pain');

  await tap('Back');
  await tap('Keep editing');

  expect(screen.getByDisplayValue('Knee pain')).toBeOnTheScreen();
});

it('keeps the tapped gap while a new patient is created', async () => {
  await startDayWithGap();
  await tap('Free 20 min');

  await typeText('Search by name or birth date', 'Ada Nwosu');
  await tap('New patient');
  await typeText('Day', '14');
  await typeText('Month', '7');
  await typeText('Year', '1985');
  await tap('Female');
  await tap('Save patient');
  await tap('Book appointment');

  expect(screen.getByLabelText(/^Ada Nwosu · 09:30–09:50/)).toBeOnTheScreen();
});
