import {MIN_APPOINTMENT_MINUTES} from '../limits';
import type {AppointmentSummary, TimeRange} from '../rows';
import {
  countMinutesBetween,
  fromClinicTime,
  MINUTE_MS,
  toClinicDate,
  toTimestamp,
  type CalendarDate,
  type Instant,
  type WallTime,
} from '../time';
import {groupIntoBlocks} from './timeline';
import {
  clipRange,
  createRange,
  doRangesOverlap,
  getDurationMinutes,
} from './timeRange';

const DEFAULT_APPOINTMENT_MINUTES = 30;

const DEFAULT_START_TIME: WallTime = '09:00';
const START_STEP_MS = 5 * MINUTE_MS;

/** A time that is being booked or moved. `id` is set only for a move. */
export type ProposedAppointment = TimeRange &
  Pick<AppointmentSummary, 'staff_id'> &
  Partial<Pick<AppointmentSummary, 'id' | 'patient_id'>>;

/** Returns a range of the default length from the next 5-minute mark. */
export function createDefaultRange(earliestStart: Instant): TimeRange {
  const stepCount = Math.ceil(
    new Date(earliestStart).getTime() / START_STEP_MS,
  );
  return createRange(
    toTimestamp(stepCount * START_STEP_MS),
    DEFAULT_APPOINTMENT_MINUTES,
  );
}

/** Suggests the morning of `date`, or the current time if `date` is today. */
export function suggestRangeOnDate(
  date: CalendarDate,
  now: Instant,
  timezone: string,
): TimeRange {
  const isToday = toClinicDate(now, timezone) === date;
  return createDefaultRange(
    isToday ? now : fromClinicTime(date, DEFAULT_START_TIME, timezone),
  );
}

/** Suggests the start of `gap`, or what remains of it if it has begun. */
export function suggestRangeInGap(gap: TimeRange, now: Instant): TimeRange {
  const rangeFromNow = createDefaultRange(now);
  const canStartNow =
    rangeFromNow.starts_at > gap.starts_at &&
    countMinutesBetween(rangeFromNow.starts_at, gap.ends_at) >=
      MIN_APPOINTMENT_MINUTES;
  return clipRange(
    canStartNow
      ? rangeFromNow
      : createRange(gap.starts_at, DEFAULT_APPOINTMENT_MINUTES),
    gap,
  );
}

/** Returns whether `appointment` occupies the clinician or patient of `proposed`. */
function sharesParticipant(
  appointment: AppointmentSummary,
  proposed: ProposedAppointment,
): boolean {
  return (
    appointment.id !== proposed.id &&
    appointment.status !== 'cancelled' &&
    (appointment.staff_id === proposed.staff_id ||
      appointment.patient_id === proposed.patient_id)
  );
}

export function findOverlaps<Row extends AppointmentSummary>(
  proposed: ProposedAppointment,
  appointments: Row[],
): Row[] {
  return appointments.filter(
    appointment =>
      sharesParticipant(appointment, proposed) &&
      doRangesOverlap(appointment, proposed),
  );
}

/** Returns the earliest range, from `proposed` on and as long, with no overlap. */
export function findNextFreeRange(
  proposed: ProposedAppointment,
  appointments: AppointmentSummary[],
): TimeRange {
  const minutes = getDurationMinutes(proposed);
  const blocks = groupIntoBlocks(
    appointments.filter(appointment =>
      sharesParticipant(appointment, proposed),
    ),
  );
  let range = createRange(proposed.starts_at, minutes);
  for (const block of blocks) {
    if (doRangesOverlap(range, block)) {
      range = createRange(block.ends_at, minutes);
    }
  }
  return range;
}
