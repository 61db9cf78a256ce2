import {MINUTE_MS} from '@chartwren/domain';
import {screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {TimelineRow} from '../../src/components/schedule/timeline/TimelineRow';
import {
  buildAppointment,
  buildAppointmentAt,
  buildRange,
  buildVisit,
} from '../factories';
import {
  advanceTime,
  createSchedule,
  findControl,
  setUpAcceptanceTests,
  startPhone,
  tap,
  waitForIdle,
} from './support';

const server = setUpAcceptanceTests();

async function startEmptyDay(options?: {language: string}) {
  const {head} = await server.createClinic();
  return startPhone(head, options);
}

async function swipeTimeline(translationX: number) {
  fireGestureHandler(getByGestureTestId('day-swipe'), [
    {state: State.BEGAN},
    {state: State.ACTIVE},
    {state: State.END, translationX, velocityX: 0},
  ]);
  await waitForIdle();
}

/** Lays out an empty day at 100 points per hour. Returns the resulting scrolls. */
function layOutTimeline() {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  const {onLayout} = screen.UNSAFE_getByType(TimelineRow).props;
  onLayout({nativeEvent: {layout: {y: 0, height: 1000}}});
  return scrollTo.mock.calls.flat();
}

describe('the timeline', () => {
  it('[acceptance check 1: Empty day] shows "No appointments" and the add button in an empty clinic', async () => {
    await startEmptyDay();

    expect(screen.getByText('No appointments')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add appointment')).toBeOnTheScreen();
  });

  it('[acceptance check 2: Gap] labels a gap and the end of the day', async () => {
    const {head} = await createSchedule(server, {
      'Jonas Weber': buildAppointmentAt('09:00-09:30'),
      'Elena Rossi': buildAppointmentAt('10:10-10:40'),
    });

    await startPhone(head);

    expect(screen.getByText('Free 40 min')).toBeOnTheScreen();
    expect(screen.getByText('Ends at 10:40 · 1 gap')).toBeOnTheScreen();
  });

  it('[acceptance check 3: Stack] expands a stack into a tile for each appointment', async () => {
    const {head, patients} = await createSchedule(server, {
      'Lina Haddad': buildAppointmentAt('10:00-10:30'),
      'Priya Nair': buildAppointmentAt('10:15-10:45'),
      'Théo Côté': buildAppointmentAt('10:20-10:50'),
    });
    await startPhone(head);

    await tap('3 at 10:00');

    for (const {full_name} of patients) {
      expect(await findControl(full_name)).toBeOnTheScreen();
    }
  });

  async function showStackOfSeven() {
    const names = [...'ABCDEFG'].map(initial => `${initial}na Berg`);
    const {head} = await createSchedule(
      server,
      Object.fromEntries(
        names.map(name => [name, buildAppointmentAt('14:00-14:10')]),
      ),
    );
    await startPhone(head);
  }

  it('shows all seven tiles of a stack', async () => {
    await showStackOfSeven();

    expect(screen.getAllByText(/^[A-G]\. Berg$/)).toHaveLength(7);
  });

  it('opens the tapped tile of a stack', async () => {
    await showStackOfSeven();

    await tap('7 at 14:00');
    await tap('Gna Berg');

    expect(screen.getByText('Start visit')).toBeOnTheScreen();
    expect(screen.getByText(/na Berg/)).toHaveTextContent('Gna Berg');
  });

  it('opens a patient in 1 tap from a stack that is about to start', async () => {
    const {head} = await createSchedule(server, {
      'Lina Haddad': buildAppointmentAt('08:10-08:40'),
      'Priya Nair': buildAppointmentAt('08:15-08:45'),
    });
    await startPhone(head);

    await tap('Lina Haddad');

    expect(screen.getByText('Start visit')).toBeOnTheScreen();
  });

  it('shows the clinic time and the current appointment after clocks go forward', async () => {
    const timezone = 'America/New_York';
    const range = buildRange('10:00-10:30', '2027-03-14', timezone);
    server.clock.setTime('2027-03-14T14:15:00.000Z');
    const {head} = await createSchedule(
      server,
      {'Jonas Weber': buildAppointment(range)},
      timezone,
    );

    await startPhone(head);

    expect(screen.getByLabelText('Current time 10:15')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Jonas Weber · 10:00–10:30 · Now/),
    ).toBeOnTheScreen();
  });

  it('moves the now-line without rendering the current appointment again', async () => {
    const {head} = await createSchedule(server, {
      'Jonas Weber': buildAppointmentAt('08:00-08:30'),
    });
    await startPhone(head);
    const propsBeforeTick = screen.getByText('Now').props;

    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText('Current time 08:01')).toBeOnTheScreen();
    expect(screen.getByText('Now').props).toBe(propsBeforeTick);
  });

  it.each([
    ['keeps its scroll position', '08:14', []],
    ['scrolls to now', '13:00', [{y: 380, animated: false}]],
  ])('%s on a return to the foreground at %s', async (_, time, expected) => {
    const phone = await startEmptyDay();
    layOutTimeline();

    await phone.setAppState('background');
    server.clock.setTime(`2027-02-10T${time}:00.000Z`);
    phone.services.clock.setTime(server.clock.now());
    await phone.setAppState('active');

    expect(layOutTimeline()).toEqual(expected);
  });

  it('remembers the clinician filter after a restart', async () => {
    const {clinic} = await createSchedule(server, {
      'Jonas Weber': buildAppointmentAt('09:00-09:30'),
    });
    const phone = await startPhone(await server.addMember(clinic.id));
    expect(screen.getByText('Jonas Weber')).toBeOnTheScreen();

    await tap('Mine');
    await phone.launchApp();

    expect(screen.getByText('No appointments')).toBeOnTheScreen();
  });

  it('opens an unfinished visit from an earlier day', async () => {
    const {clinic, head, patients} = await createSchedule(server, {
      'Jonas Weber': buildAppointmentAt('09:00-09:30'),
    });
    const visit = buildVisit({
      patient_id: patients[0].id,
      staff_id: head.staffId,
      started_at: '2027-02-09T16:00:00.000Z',
      complaint: 'Cough',
    });
    await server.insertRows(clinic.id, {visits: [visit]});
    await startPhone(head);

    await tap('Unfinished visit · Tue 9 Feb');

    expect(screen.getByDisplayValue('Cough')).toBeOnTheScreen();
  });
});

describe('the selected date', () => {
  it('moves to tomorrow on a swipe to the left', async () => {
    await startEmptyDay();

    await swipeTimeline(-120);

    expect(screen.getByText('Thu 11 Feb')).toBeOnTheScreen();
  });

  it('has no now-line unless it is today', async () => {
    await startEmptyDay();

    await swipeTimeline(-120);

    expect(screen.queryByLabelText(/Current time/)).toBeNull();
  });

  it('moves to tomorrow on a swipe to the right in Arabic', async () => {
    await startEmptyDay({language: 'ar'});

    await swipeTimeline(120);

    expect(screen.getByText('الخميس 11 فبراير')).toBeOnTheScreen();
  });

  it('moves on at midnight in the clinic', async () => {
    server.clock.setTime('2027-02-10T18:14:30.000Z');
    const {head} = await server.createClinic({timezone: 'Asia/Kathmandu'});
    await startPhone(head);

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Today, 11 Feb')).toBeOnTheScreen();
  });

  it('moves on when the app returns to the foreground after midnight', async () => {
    server.clock.setTime('2027-02-10T23:59:00.000Z');
    const phone = await startEmptyDay();

    await phone.setAppState('background');
    server.clock.setTime('2027-02-11T00:01:00.000Z');
    phone.services.clock.setTime('2027-02-11T00:01:00.000Z');
    await phone.setAppState('active');

    expect(screen.getByText('Today, 11 Feb')).toBeOnTheScreen();
  });

  it('does not call a day empty when it is not on the phone', async () => {
    const phone = await startEmptyDay();
    await phone.setAirplaneMode(true);

    await tap('Today, 10 Feb');
    await tap('Next month');
    await tap('Monday 15 March 2027');

    expect(screen.getByText('This day is not on this phone')).toBeOnTheScreen();
    expect(screen.queryByText('No appointments')).toBeNull();
  });
});
