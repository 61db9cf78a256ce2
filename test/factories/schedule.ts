import {
  addDays,
  fromClinicTime,
  toClinicTime,
  type Appointment,
  type TimeRange,
  type WallTime,
} from '@chartwren/domain';
import {buildAppointment} from './rows';

export const DEFAULT_DATE = '2027-02-10';

export function buildTimestamp(time: WallTime) {
  return `${DEFAULT_DATE}T${time}:00.000Z`;
}

/** Parses `times`, such as `09:00-09:30`. An end before the start is on the next day. */
export function buildRange(
  times: string,
  date = DEFAULT_DATE,
  timezone = 'UTC',
): TimeRange {
  const [startTime, endTime] = times.split('-');
  const endDate = endTime > startTime ? date : addDays(date, 1);
  return {
    starts_at: fromClinicTime(date, startTime, timezone),
    ends_at: fromClinicTime(endDate, endTime, timezone),
  };
}

export function formatRange({starts_at, ends_at}: TimeRange): string {
  return `${toClinicTime(starts_at, 'UTC')}-${toClinicTime(ends_at, 'UTC')}`;
}

export function buildAppointmentAt(
  times: string,
  overrides: Partial<Appointment> = {},
): Appointment {
  return buildAppointment({...buildRange(times), ...overrides});
}
