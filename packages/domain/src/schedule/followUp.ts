import type {TimeRange} from '../rows';
import {
  addDays,
  addMonths,
  fromClinicTime,
  toClinicTime,
  type CalendarDate,
  type Timestamp,
} from '../time';
import {createDefaultRange} from './booking';

export const FOLLOW_UP_INTERVALS = [
  {unit: 'week', count: 1},
  {unit: 'week', count: 2},
  {unit: 'month', count: 1},
  {unit: 'month', count: 3},
] as const;

type FollowUpInterval = (typeof FOLLOW_UP_INTERVALS)[number];

export function getFollowUpDate(
  date: CalendarDate,
  {unit, count}: FollowUpInterval,
): CalendarDate {
  return unit === 'week' ? addDays(date, 7 * count) : addMonths(date, count);
}

/** Suggests the shortest interval from `today`, at the visit's time of day. */
export function suggestFollowUpRange(
  visitStartedAt: Timestamp,
  today: CalendarDate,
  timezone: string,
): TimeRange {
  const date = getFollowUpDate(today, FOLLOW_UP_INTERVALS[0]);
  const time = toClinicTime(visitStartedAt, timezone);
  return createDefaultRange(fromClinicTime(date, time, timezone));
}
