import type {TimeRange} from '../rows';
import {
  addMinutes,
  countMinutesBetween,
  toTimestamp,
  type Instant,
  type Timestamp,
} from '../time';

// A range includes `starts_at` and excludes `ends_at`.

export function createRange(startsAt: Timestamp, minutes: number): TimeRange {
  return {starts_at: startsAt, ends_at: addMinutes(startsAt, minutes)};
}

export function getDurationMinutes(range: TimeRange): number {
  return countMinutesBetween(range.starts_at, range.ends_at);
}

export function doRangesOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.starts_at < second.ends_at && second.starts_at < first.ends_at;
}

export function containsInstant(range: TimeRange, instant: Instant): boolean {
  const timestamp = toTimestamp(instant);
  return range.starts_at <= timestamp && timestamp < range.ends_at;
}

/** Returns the part of `range` inside `bounds`. The two must overlap. */
export function clipRange(range: TimeRange, bounds: TimeRange): TimeRange {
  return {
    starts_at:
      range.starts_at > bounds.starts_at ? range.starts_at : bounds.starts_at,
    ends_at: range.ends_at < bounds.ends_at ? range.ends_at : bounds.ends_at,
  };
}

/** Returns the position of `instant` in `range`: 0 at its start, 1 at its end. */
export function getElapsedFraction(range: TimeRange, instant: Instant): number {
  return (
    countMinutesBetween(range.starts_at, toTimestamp(instant)) /
    getDurationMinutes(range)
  );
}
