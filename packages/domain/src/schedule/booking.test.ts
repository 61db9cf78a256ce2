import {
  buildAppointmentAt,
  buildRange,
  DEFAULT_DATE,
  formatRange,
} from '../../../../test/factories';
import {
  findNextFreeRange,
  findOverlaps,
  suggestRangeInGap,
  suggestRangeOnDate,
} from './booking';

describe('suggestRangeInGap', () => {
  it.each([
    ['the start of a later gap', '10:00-11:00', '08:00', '10:00-10:30'],
    ['all of a short gap', '10:00-10:10', '08:00', '10:00-10:10'],
    ['the rest of a gap that has begun', '10:00-11:00', '10:37', '10:40-11:00'],
    [
      'the start of a gap that is nearly over',
      '10:00-11:00',
      '10:57',
      '10:00-10:30',
    ],
  ])('suggests %s', (_description, gapTimes, time, expected) => {
    const now = `${DEFAULT_DATE}T${time}:00.000Z`;

    expect(formatRange(suggestRangeInGap(buildRange(gapTimes), now))).toBe(
      expected,
    );
  });
});

describe('suggestRangeOnDate', () => {
  const now = '2027-02-10T14:02:00.000Z';

  it('suggests the next 5-minute mark today', () => {
    expect(suggestRangeOnDate('2027-02-10', now, 'UTC')).toEqual(
      buildRange('14:05-14:35'),
    );
  });

  it('suggests the morning of another date', () => {
    expect(suggestRangeOnDate('2027-02-11', now, 'UTC')).toEqual(
      buildRange('09:00-09:30', '2027-02-11'),
    );
  });
});

describe('findOverlaps', () => {
  const proposed = buildAppointmentAt('10:00-10:30');
  const {staff_id, patient_id} = proposed;

  it.each([
    ['the same clinician', {staff_id}],
    ['the same patient', {patient_id}],
  ])('finds an overlap with %s', (_description, overrides) => {
    const appointment = buildAppointmentAt('10:15-10:45', overrides);

    expect(findOverlaps(proposed, [appointment])).toEqual([appointment]);
  });

  it.each([
    ['another clinician and patient', buildAppointmentAt('10:00-10:30')],
    [
      'a cancelled appointment',
      buildAppointmentAt('10:00-10:30', {staff_id, status: 'cancelled'}),
    ],
    [
      'a back-to-back appointment',
      buildAppointmentAt('10:30-11:00', {staff_id}),
    ],
    ['the appointment that is being moved', proposed],
  ])('ignores %s', (_description, appointment) => {
    expect(findOverlaps(proposed, [appointment])).toEqual([]);
  });
});

describe('findNextFreeRange', () => {
  it('skips a gap that is too short', () => {
    const proposed = buildAppointmentAt('10:00-10:30');
    const appointments = ['09:50-10:10', '10:30-11:00', '11:30-12:00'].map(
      times => buildAppointmentAt(times, {staff_id: proposed.staff_id}),
    );

    expect(formatRange(findNextFreeRange(proposed, appointments))).toBe(
      '11:00-11:30',
    );
  });
});
