import {screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {SAVE_DELAY_MS} from '../../src/services/visits/VisitTextEditor';
import {
  advanceTime,
  countTaps,
  findControl,
  findField,
  navigateToVisit,
  openVisit,
  setUpAcceptanceTests,
  startHeadlessPhone,
  tap,
  typeText,
  waitForIdle,
} from './support';

const NOTE = 'Chest clear.';
const COLLEAGUE_NOTE = 'Afebrile at triage.';

const server = setUpAcceptanceTests();

describe('Visit', () => {
  it('takes 3 taps to write a note and complete the visit', async () => {
    const {phone, visit} = await openVisit(server);

    const tapCount = await countTaps(async () => {
      await typeText('Notes', NOTE);
      await tap('Complete');
      await tap('Complete visit');
    });
    await phone.syncNow();

    const {rows} = await server.pool.query(
      `SELECT notes, ended_at IS NOT NULL AS is_ended, status FROM visits
       JOIN appointments ON appointments.id = appointment_id
       WHERE visits.id = $1`,
      [visit.id],
    );
    expect(rows).toEqual([{notes: NOTE, is_ended: true, status: 'done'}]);
    expect(tapCount).toBe(3);
  });

  it('keeps a note typed just before going back', async () => {
    await openVisit(server);

    await typeText('Notes', NOTE);
    await tap('Back');
    await tap('Continue visit');

    expect(await findField('Notes')).toHaveDisplayValue(NOTE);
  });

  it('keeps a note when the app is backgrounded and killed', async () => {
    const {phone} = await openVisit(server);

    await typeText('Notes', NOTE);
    await phone.setAppState('background');
    await phone.killApp();
    await phone.launchApp();
    await navigateToVisit();

    expect(await findField('Notes')).toHaveDisplayValue(NOTE);
  });

  it('renders no other field while a note is typed and saved', async () => {
    await openVisit(server);
    // Each render creates a new props object.
    const initialProps = (await findField('Complaint')).props;

    await typeText('Notes', NOTE);
    await advanceTime(SAVE_DELAY_MS);

    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
    expect((await findField('Complaint')).props).toBe(initialProps);
  });

  it('hides the banner while the keyboard leaves little room', async () => {
    await openVisit(server);

    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {screenY: 320, height: 320},
    });
    await waitForIdle();

    expect(screen.queryByText(/Penicillin/)).not.toBeOnTheScreen();
    expect(screen.getByText('Mara Lindqvist')).toBeOnTheScreen();

    DeviceEventEmitter.emit('keyboardDidHide');
    await waitForIdle();

    expect(screen.getByText(/Penicillin/)).toBeOnTheScreen();
  });

  it('strikes through a visit entered in error and offers Book again', async () => {
    await openVisit(server);
    await typeText('Notes', NOTE);

    await tap('More actions');
    await tap('Entered in error');
    await tap('Mark visit');

    expect(screen.getByText(NOTE)).toHaveStyle({
      textDecorationLine: 'line-through',
    });
    expect(await findControl('Book again')).toBeOnTheScreen();
  });
});

describe('Visit on a full disk', () => {
  async function typeOnFullDisk() {
    const {phone} = await openVisit(server);
    phone.services.database.isDiskFull = true;
    await typeText('Notes', NOTE);
    await advanceTime(SAVE_DELAY_MS);
    return phone;
  }

  it('says that the note is not saved until Retry succeeds', async () => {
    const phone = await typeOnFullDisk();
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.queryByText('Saved on this phone')).not.toBeOnTheScreen();

    phone.services.database.isDiskFull = false;
    await tap('Retry');

    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
  });

  it('asks before Back loses the note', async () => {
    await typeOnFullDisk();

    await tap('Back');
    await tap('Keep editing');

    expect(await findField('Notes')).toHaveDisplayValue(NOTE);
  });
});

describe('Visit edited on two phones', () => {
  async function syncColleagueNoteOverTypedNote() {
    const {phone, head, visit} = await openVisit(server);
    const colleague = await startHeadlessPhone(
      await server.addMember(head.clinicId),
    );
    await typeText('Notes', NOTE);
    await advanceTime(2 * SAVE_DELAY_MS);
    await colleague.account.repositories.typedTexts.saveText(visit.id, {
      field: 'notes',
      text: COLLEAGUE_NOTE,
      baseText: '',
    });
    await colleague.syncNow();
    await phone.syncNow();
  }

  it('offers to append the colleague’s text that typing overwrote', async () => {
    await syncColleagueNoteOverTypedNote();

    await typeText('Notes', `${NOTE} No rash.`);
    await advanceTime(SAVE_DELAY_MS);
    await tap('Append');

    expect((await findField('Notes')).props.value).toBe(
      `${NOTE} No rash.\n${COLLEAGUE_NOTE}`,
    );
  });

  it('offers to append the replaced text in Sync status', async () => {
    await syncColleagueNoteOverTypedNote();
    await tap('Back');
    await tap('Back');

    await tap(/^Sync status/);
    await tap('Append');
    await tap('Back');
    await navigateToVisit();

    expect((await findField('Notes')).props.value).toBe(
      `${COLLEAGUE_NOTE}\n${NOTE}`,
    );
  });
});
