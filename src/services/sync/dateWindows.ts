import {
  addDays,
  getDayBounds,
  type CalendarDate,
  type TimeRange,
} from '@chartwren/domain';

const WINDOW_RADIUS_DAYS = 7;

export const WINDOW_DAY_COUNT = 2 * WINDOW_RADIUS_DAYS + 1;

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

/** Returns the first instant of `range` and the first instant after it. */
export function toTimeRange(range: DateRange, timezone: string): TimeRange {
  return {
    starts_at: getDayBounds(range.from, timezone).starts_at,
    ends_at: getDayBounds(range.to, timezone).ends_at,
  };
}
