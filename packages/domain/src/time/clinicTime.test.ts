import fc from 'fast-check';
import {runInDeviceTimezone} from '../../../../test/support/deviceTimezone';
import {addDays, listWeekDates} from './calendarDate';
import {
  countMinutesBetween,
  fromClinicTime,
  getDayBounds,
  toClinicDate,
  toClinicTime,
  toTimestamp,
} from './clinicTime';
import {MINUTE_MS} from './durations';

/** A date on which each timezone changes its offset. */
const OFFSET_CHANGES = [
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Europe/Berlin', '2027-03-28'],
  ['Europe/Berlin', '2027-10-31'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Pacific/Auckland', '2027-09-26'],
  ['Africa/Cairo', '2027-04-30'],
  ['Africa/Cairo', '2027-10-29'],
  ['America/Havana', '2027-11-07'],
  ['Atlantic/Azores', '2027-10-31'],
];

const instantsNearOffsetChanges = fc
  .tuple(fc.constantFrom(...OFFSET_CHANGES), fc.integer({min: -96, max: 96}))
  .map(([[timezone, date], quarterHours]) => ({
    timezone,
    timestamp: toTimestamp(Date.parse(date) + quarterHours * 15 * MINUTE_MS),
  }));

const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 1_000};

describe('fromClinicTime', () => {
  it('moves a skipped time forward', () => {
    expect(fromClinicTime('2027-03-14', '02:30', 'America/New_York')).toBe(
      '2027-03-14T07:30:00.000Z',
    );
  });

  it('returns an instant that shows the same date and time', () => {
    fc.assert(
      fc.property(instantsNearOffsetChanges, ({timestamp, timezone}) => {
        const date = toClinicDate(timestamp, timezone);
        const time = toClinicTime(timestamp, timezone);

        const result = fromClinicTime(date, time, timezone);

        expect([
          toClinicDate(result, timezone),
          toClinicTime(result, timezone),
        ]).toEqual([date, time]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getDayBounds', () => {
  it.each([
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('gives %s in Berlin %i hours', (date, hours) => {
    const {starts_at, ends_at} = getDayBounds(date, 'Europe/Berlin');

    expect(countMinutesBetween(starts_at, ends_at)).toBe(hours * 60);
  });

  it('contains every instant of the date', () => {
    fc.assert(
      fc.property(instantsNearOffsetChanges, ({timestamp, timezone}) => {
        const {starts_at, ends_at} = getDayBounds(
          toClinicDate(timestamp, timezone),
          timezone,
        );

        expect(starts_at <= timestamp && timestamp < ends_at).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it.each(['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Tongatapu'])(
  'depends only on the clinic timezone on a phone in %s',
  phoneTimezone =>
    runInDeviceTimezone(phoneTimezone, () => {
      const storedStart = fromClinicTime(
        '2027-02-10',
        '09:00',
        'Asia/Kathmandu',
      );

      expect({
        storedStart,
        shownDate: toClinicDate(storedStart, 'Asia/Kathmandu'),
        shownTime: toClinicTime(storedStart, 'Asia/Kathmandu'),
        startAfterOffsetChange: fromClinicTime(
          '2027-10-31',
          '02:30',
          'Europe/London',
        ),
        nextDate: addDays('2027-03-14', 1),
        weekStart: listWeekDates('2027-01-04', 1)[0],
      }).toEqual({
        storedStart: '2027-02-10T03:15:00.000Z',
        shownDate: '2027-02-10',
        shownTime: '09:00',
        startAfterOffsetChange: '2027-10-31T02:30:00.000Z',
        nextDate: '2027-03-15',
        weekStart: '2027-01-04',
      });
    }),
);
