import {
  buildAppointment,
  buildAppointmentAt,
  buildRange,
  DEFAULT_DATE,
  formatRange,
} from '../../../../test/factories';
import {getDayBounds, toClinicTime} from '../time';
import {
  findInitialPosition,
  getSegmentHeight,
  listHourStarts,
  listSegments,
} from './segments';
import {buildDayTimeline} from './timeline';

function buildSegments(...timeRanges: string[]) {
  const appointments = timeRanges.map(times => buildAppointmentAt(times));
  return listSegments(buildDayTimeline(appointments, DEFAULT_DATE, 'UTC'));
}

describe('listSegments', () => {
  it('makes a gap only of 5 minutes or more between two blocks', () => {
    const segments = buildSegments('09:00-09:30', '09:33-10:00', '10:40-11:00');

    expect(
      segments.map(segment => `${segment.kind} ${formatRange(segment)}`),
    ).toEqual([
      'empty 08:00-09:00',
      'block 09:00-09:30',
      'empty 09:30-09:33',
      'block 09:33-10:00',
      'gap 10:00-10:40',
      'block 10:40-11:00',
      'empty 11:00-18:00',
    ]);
  });
});

describe('getSegmentHeight', () => {
  const scale = {
    heightPerMinute: 2,
    minimumHeights: {block: 50, gap: 40, empty: 0},
  };

  it('is proportional to time, but never below the minimum', () => {
    const segments = buildSegments('08:10-08:15', '08:20-09:20');

    expect(segments.map(segment => getSegmentHeight(segment, scale))).toEqual([
      20, 50, 40, 120, 1040,
    ]);
  });
});

describe('listHourStarts', () => {
  it.each([
    ['Asia/Kathmandu', '2027-02-10', ['01:00', '02:00', '03:00']],
    ['America/New_York', '2027-03-14', ['01:00', '03:00']],
    ['Europe/Berlin', '2027-10-31', ['01:00', '02:00', '02:00', '03:00']],
  ])('follows the clocks of %s on %s', (timezone, date, expected) => {
    const hourStarts = listHourStarts(
      buildRange('01:00-04:00', date, timezone),
    );

    expect(hourStarts.map(start => toClinicTime(start, timezone))).toEqual(
      expected,
    );
  });
});

describe('findInitialPosition', () => {
  it.each([
    ['at now', '2027-02-10T10:45:00.000Z', 1, 0.75],
    ['at the top before the span', '2027-02-10T06:00:00.000Z', 0, 0],
    ['at the bottom after the span', '2027-02-10T21:00:00.000Z', 2, 1],
    ['at the first block on another day', '2027-02-09T15:00:00.000Z', 1, 0],
  ])('opens %s', (_description, now, segmentIndex, fraction) => {
    const dayBounds = getDayBounds(DEFAULT_DATE, 'UTC');

    expect(
      findInitialPosition(buildSegments('10:00-11:00'), dayBounds, now),
    ).toEqual({segmentIndex, fraction});
  });

  it('puts 14:15Z halfway through 10:00-10:30 on the day that New York clocks go forward', () => {
    const timezone = 'America/New_York';
    const appointment = buildAppointment(
      buildRange('10:00-10:30', '2027-03-14', timezone),
    );
    const timeline = buildDayTimeline([appointment], '2027-03-14', timezone);

    const position = findInitialPosition(
      listSegments(timeline),
      timeline.dayBounds,
      '2027-03-14T14:15:00.000Z',
    );

    expect(position).toEqual({segmentIndex: 1, fraction: 0.5});
  });
});
