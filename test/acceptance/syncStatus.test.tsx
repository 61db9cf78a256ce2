import {MINUTE_MS} from '@chartwren/domain';
import {screen} from '@testing-library/react-native';
import {buildAppointment} from '../factories';
import {
  interceptRequests,
  respondWithApiError,
} from '../support/phone/networkFaults';
import {
  advanceTime,
  createSchedule,
  setUpAcceptanceTests,
  startHeadlessPhone,
  startPhone,
  tap,
  typeText,
} from './support';

const server = setUpAcceptanceTests();

async function startTwoPhones() {
  const {clinic, head, appointments} = await createSchedule(server, {
    'Mara Lindqvist': buildAppointment(),
  });
  const [appointment] = appointments;
  const otherPhone = await startHeadlessPhone(
    await server.addMember(clinic.id),
  );
  return {phone: await startPhone(head), otherPhone, appointment};
}

async function editReason(reason: string) {
  await tap(/^Mara Lindqvist/);
  await tap('Edit reason');
  await typeText('Reason', reason);
  await tap('Save');
}

async function openSyncStatus() {
  await tap('Back');
  await tap(/^Sync status/);
}

/** Opens Sync status on an edit whose push the server refused once. */
async function showRejectedEdit() {
  const {phone} = await startTwoPhones();
  const stopRefusing = interceptRequests(phone, '/sync/push', request =>
    respondWithApiError(request, 400),
  );
  await editReason('Cough');
  await phone.syncNow();
  stopRefusing();
  await openSyncStatus();
}

describe('two phones', () => {
  it('[acceptance check 12: Final status kept] keeps the done status and the reason that was edited offline', async () => {
    const {phone, otherPhone, appointment} = await startTwoPhones();
    await phone.setAirplaneMode(true);
    const {visits} = otherPhone.account.repositories;
    await visits.startForAppointment(appointment.id);
    await visits.completeAppointment(appointment.id);
    await otherPhone.syncNow();
    await editReason('Cough');

    await phone.setAirplaneMode(false);
    await otherPhone.syncNow();

    const {rows} = await server.pool.query(
      'SELECT status, reason FROM appointments WHERE id = $1',
      [appointment.id],
    );
    expect(rows).toEqual([{status: 'done', reason: 'Cough'}]);
    for (const {account} of [phone, otherPhone]) {
      expect(
        await account.repositories.appointments.findById(appointment.id),
      ).toMatchObject(rows[0]);
    }
    expect(screen.getByText('Done')).toBeOnTheScreen();
  });
});

describe('Sync status', () => {
  it('lists an offline edit as waiting to upload', async () => {
    const {phone} = await startTwoPhones();
    await phone.setAirplaneMode(true);
    await editReason('Cough');

    await openSyncStatus();

    expect(screen.getByText('Waiting to upload (1)')).toBeOnTheScreen();
    expect(
      screen.getByText('Appointment change for Mara Lindqvist'),
    ).toBeOnTheScreen();
  });

  it('shows a rejected edit with its value and reason until Retry uploads it', async () => {
    await showRejectedEdit();
    expect(screen.getByText('Reason: Cough')).toBeOnTheScreen();
    expect(screen.getByText(/refused this change/)).toBeOnTheScreen();

    await tap('Retry');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  it('undoes a rejected edit after Discard is confirmed', async () => {
    await showRejectedEdit();

    await tap('Discard');
    await tap('Discard');
    await tap('Sync now');
    await tap('Back');

    expect(screen.getByText(/Check-up/)).toBeOnTheScreen();
  });

  it('shows a value that lost a conflict until it is dismissed', async () => {
    const {phone, otherPhone, appointment} = await startTwoPhones();
    await phone.setAirplaneMode(true);
    await editReason('Cough');
    await advanceTime(MINUTE_MS);
    await otherPhone.account.repositories.appointments.updateReason(
      appointment.id,
      'Fever',
    );
    await otherPhone.syncNow();
    await phone.setAirplaneMode(false);
    await openSyncStatus();
    expect(screen.getByText('Reason: Cough')).toBeOnTheScreen();

    await tap('Dismiss');

    expect(screen.queryByText('Reason: Cough')).toBeNull();
  });
});

describe('notices on Today', () => {
  it('shows the last sync after 3 minutes offline', async () => {
    const {phone} = await startTwoPhones();
    await phone.setAirplaneMode(true);

    await advanceTime(3 * MINUTE_MS);

    expect(screen.getByText('Last synced 08:00')).toBeOnTheScreen();
  });

  it("says that the phone's date is wrong after a restart in the year 2000", async () => {
    const {phone} = await startTwoPhones();
    await phone.setAirplaneMode(true);
    phone.services.clock.setTime('2000-01-01T00:00:00.000Z');

    await phone.launchApp();

    expect(
      screen.getByText('This phone’s date or time is wrong'),
    ).toBeOnTheScreen();
  });
});
