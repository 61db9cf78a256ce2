import {
  addDays,
  addMinutes,
  getDayBounds,
  MAX_APPOINTMENT_MINUTES,
  type CalendarDate,
  type Timestamp,
} from '@chartwren/domain';

const WINDOW_RADIUS_DAYS = 7;

/** Inclusive dates in the clinic timezone. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

/** The days whose appointments and charts the phone downloads. */
export interface DownloadScope {
  timezone: string;
  today: CalendarDate;
  selectedDate: CalendarDate;
}

export function getWindow(date: CalendarDate): DateRange {
  return {
    from: addDays(date, -WINDOW_RADIUS_DAYS),
    to: addDays(date, WINDOW_RADIUS_DAYS),
  };
}

/** The first comparison bounds the scan of the `starts_at` index. */
export const OVERLAP_CONDITION =
  'starts_at >= ? AND starts_at < ? AND ends_at > ?';

/** Returns the parameters that match the appointments overlapping `range`. */
export function getOverlapParameters(
  range: DateRange,
  timezone: string,
): Timestamp[] {
  const startsAt = getDayBounds(range.from, timezone).starts_at;
  const endsAt = getDayBounds(range.to, timezone).ends_at;
  return [addMinutes(startsAt, -MAX_APPOINTMENT_MINUTES), endsAt, startsAt];
}
