import fc from 'fast-check';
import {buildAppointment} from '../../../../test/factories';
import {appointmentStatusSchema, type Appointment} from '../rows';
import {addMinutes, getDayBounds, toClinicDate} from '../time';
import {listHourStarts, listSegments} from './segments';
import {buildDayTimeline, type DayTimeline} from './timeline';
import {containsInstant, createRange, doRangesOverlap} from './timeRange';

const clinicDays = fc.constantFrom(
  {date: '2027-02-10', timezone: 'Asia/Kathmandu'},
  {date: '2027-03-14', timezone: 'America/New_York'},
  {date: '2027-10-31', timezone: 'Europe/Berlin'},
);

/** Mostly multiples of 5, so that equal starts and ends are common. */
function generateMinutes(min: number, max: number) {
  return fc.oneof(
    {
      weight: 3,
      arbitrary: fc
        .integer({min: min / 5, max: max / 5})
        .map(count => count * 5),
    },
    {weight: 1, arbitrary: fc.integer({min, max})},
  );
}

const schedules = clinicDays.chain(({date, timezone}) => {
  const dayStart = getDayBounds(date, timezone).starts_at;
  const appointment = fc
    .record({
      id: fc.uuid(),
      offsetMinutes: generateMinutes(-300, 1600),
      minutes: fc.oneof(generateMinutes(5, 60), generateMinutes(5, 480)),
      status: fc.constantFrom(...appointmentStatusSchema.options),
    })
    .map(({id, offsetMinutes, minutes, status}) =>
      buildAppointment({
        id,
        status,
        ...createRange(addMinutes(dayStart, offsetMinutes), minutes),
      }),
    );
  return fc
    .uniqueArray(appointment, {
      selector: ({id}) => id,
      maxLength: 20,
      size: 'max',
    })
    .map(appointments => ({appointments, date, timezone}));
});

type Schedule = {appointments: Appointment[]; date: string; timezone: string};

function assertForEveryTimeline(
  assertion: (timeline: DayTimeline, schedule: Schedule) => void,
) {
  fc.assert(
    fc.property(schedules, schedule => {
      const {appointments, date, timezone} = schedule;
      assertion(buildDayTimeline(appointments, date, timezone), schedule);
    }),
    {seed: 20270108, numRuns: 100},
  );
}

function listSortedIds(appointments: Appointment[]) {
  return appointments.map(({id}) => id).sort();
}

describe('every timeline', () => {
  it('shows each non-cancelled appointment of the day once', () => {
    assertForEveryTimeline(({blocks}, {appointments, date, timezone}) => {
      const expected = appointments.filter(
        ({status, starts_at, ends_at}) =>
          status !== 'cancelled' &&
          [starts_at, addMinutes(ends_at, -1)].some(
            instant => toClinicDate(instant, timezone) === date,
          ),
      );

      expect(
        listSortedIds(blocks.flatMap(block => block.appointments)),
      ).toEqual(listSortedIds(expected));
    });
  });

  it('has no block that covers an appointment of another block', () => {
    assertForEveryTimeline(({blocks}) => {
      for (const appointment of blocks.flatMap(block => block.appointments)) {
        expect(
          blocks.filter(block => doRangesOverlap(block, appointment)),
        ).toHaveLength(1);
      }
    });
  });

  it('stacks an appointment only if it overlaps an earlier one', () => {
    assertForEveryTimeline(({blocks}) => {
      for (const {appointments} of blocks) {
        const unconnected = appointments.filter(
          (appointment, index) =>
            !appointments
              .slice(0, index)
              .some(earlier => doRangesOverlap(earlier, appointment)),
        );

        expect(unconnected).toEqual([appointments[0]]);
      }
    });
  });

  it('does not depend on the order of its input', () => {
    assertForEveryTimeline((timeline, {appointments, date, timezone}) => {
      expect(
        buildDayTimeline([...appointments].reverse(), date, timezone),
      ).toEqual(timeline);
    });
  });

  it('has segments that fill the visible span without covering each other', () => {
    assertForEveryTimeline(timeline => {
      const segments = listSegments(timeline);
      const starts = segments.map(segment => segment.starts_at);
      const ends = segments.map(segment => segment.ends_at);

      expect([...starts, timeline.visibleSpan.ends_at]).toEqual([
        timeline.visibleSpan.starts_at,
        ...ends,
      ]);
    });
  });

  it('has one segment for each block and each gap', () => {
    assertForEveryTimeline(timeline => {
      const kinds = listSegments(timeline).map(({kind}) => kind);

      expect(kinds.filter(kind => kind === 'block')).toHaveLength(
        timeline.blocks.length,
      );
      expect(kinds.filter(kind => kind === 'gap')).toHaveLength(
        timeline.gaps.length,
      );
    });
  });

  it('puts each hour mark in exactly one segment', () => {
    assertForEveryTimeline(timeline => {
      const segments = listSegments(timeline);

      for (const hourStart of listHourStarts(timeline.visibleSpan)) {
        expect(
          segments.filter(segment => containsInstant(segment, hourStart)),
        ).toHaveLength(1);
      }
    });
  });
});
