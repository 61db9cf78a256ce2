import {
  addMinutes,
  MAX_APPOINTMENT_MINUTES,
  type TimeRange,
  type Timestamp,
} from '@chartwren/domain';

/** The first comparison bounds the scan of the `starts_at` index. */
export const OVERLAP_CONDITION =
  'starts_at >= ? AND starts_at < ? AND ends_at > ?';

/** Returns the parameters that match the appointments overlapping `range`. */
export function getOverlapParameters({
  starts_at,
  ends_at,
}: TimeRange): Timestamp[] {
  return [addMinutes(starts_at, -MAX_APPOINTMENT_MINUTES), ends_at, starts_at];
}
