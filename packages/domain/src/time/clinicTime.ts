import {tzOffset} from '@date-fns/tz';
import {addDays, type CalendarDate} from './calendarDate';
import {MINUTE_MS} from './durations';

/** An ISO 8601 instant in UTC with milliseconds. Timestamps sort as text. */
export type Timestamp = string;

/** A `Timestamp` or epoch milliseconds. */
export type Instant = Timestamp | number;

/** A wall-clock time, as `HH:mm`. */
export type WallTime = string;

export function toTimestamp(instant: Instant): Timestamp {
  return new Date(instant).toISOString();
}

export function getLaterTimestamp(
  first: Timestamp,
  second: Timestamp,
): Timestamp {
  return first > second ? first : second;
}

export function addMinutes(timestamp: Timestamp, minutes: number): Timestamp {
  return toTimestamp(Date.parse(timestamp) + minutes * MINUTE_MS);
}

export function countMinutesBetween(from: Timestamp, to: Timestamp): number {
  return (Date.parse(to) - Date.parse(from)) / MINUTE_MS;
}

const MAX_CACHED_OFFSET_COUNT = 5_000;

const cachedOffsets = new Map<string, number>();

/** Memoized, because on Hermes each `tzOffset` calls the platform's date formatter. */
function getOffsetMs(epochMs: number, timezone: string): number {
  if (cachedOffsets.size >= MAX_CACHED_OFFSET_COUNT) {
    cachedOffsets.clear();
  }
  const key = `${timezone} ${epochMs}`;
  const offsetMs =
    cachedOffsets.get(key) ??
    Math.round(tzOffset(timezone, new Date(epochMs)) * MINUTE_MS);
  cachedOffsets.set(key, offsetMs);
  return offsetMs;
}

/** Returns an ISO string whose fields show the wall clock in `timezone`. */
function toWallClock(instant: Instant, timezone: string): string {
  const epochMs = new Date(instant).getTime();
  return toTimestamp(epochMs + getOffsetMs(epochMs, timezone));
}

export function toClinicDate(instant: Instant, timezone: string): CalendarDate {
  return toWallClock(instant, timezone).slice(0, 10);
}

export function toClinicTime(instant: Instant, timezone: string): WallTime {
  return toWallClock(instant, timezone).slice(11, 16);
}

/**
 * Returns the instant at which clocks in `timezone` show `date` and `time`.
 * A time that a daylight-saving change skips moves forward by the change.
 */
export function fromClinicTime(
  date: CalendarDate,
  time: WallTime,
  timezone: string,
): Timestamp {
  const wallClockMs = Date.parse(`${date}T${time}:00.000Z`);
  // The second pass corrects an offset read on the other side of a change.
  const firstPassMs = wallClockMs - getOffsetMs(wallClockMs, timezone);
  const secondPassMs = wallClockMs - getOffsetMs(firstPassMs, timezone);
  const isSkipped =
    secondPassMs + getOffsetMs(secondPassMs, timezone) !== wallClockMs;
  return toTimestamp(
    isSkipped ? Math.max(firstPassMs, secondPassMs) : secondPassMs,
  );
}

/** Returns the first instant of `date` and the first instant of the next day. */
export function getDayBounds(
  date: CalendarDate,
  timezone: string,
): {starts_at: Timestamp; ends_at: Timestamp} {
  return {
    starts_at: fromClinicTime(date, '00:00', timezone),
    ends_at: fromClinicTime(addDays(date, 1), '00:00', timezone),
  };
}
