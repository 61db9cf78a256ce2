import {z} from 'zod';
import {MAX_APPOINTMENT_MINUTES, MIN_APPOINTMENT_MINUTES} from '../limits';
import {
  appointmentSchema,
  dateSchema,
  timestampSchema,
  type Appointment,
  type TimeRange,
} from '../rows';
import {parseInteger} from '../text';
import {fromClinicTime, toClinicDate, toClinicTime} from '../time';
import {createRange, getDurationMinutes} from './timeRange';

/** The fields that the user chooses once the patient is known. */
export type AppointmentDetails = TimeRange &
  Pick<Appointment, 'staff_id' | 'reason'>;

/** `date` and `time` are in the clinic's timezone. */
export const appointmentFormSchema = z.object({
  date: dateSchema,
  time: z.iso.time({precision: -1, error: 'required'}),
  minutes: z
    .string()
    .transform(parseInteger)
    .pipe(
      z
        .number('not_an_integer')
        .min(MIN_APPOINTMENT_MINUTES, 'invalid_duration')
        .max(MAX_APPOINTMENT_MINUTES, 'invalid_duration'),
    ),
  /** Identifies an unedited `time` that occurs twice when clocks go back. */
  initial_starts_at: timestampSchema,
  staff_id: appointmentSchema.shape.staff_id,
  reason: appointmentSchema.shape.reason.trim(),
});

export type AppointmentFormInput = z.input<typeof appointmentFormSchema>;
export type AppointmentFormOutput = z.output<typeof appointmentFormSchema>;

export function toAppointmentForm(
  details: AppointmentDetails,
  timezone: string,
): AppointmentFormInput {
  return {
    date: toClinicDate(details.starts_at, timezone),
    time: toClinicTime(details.starts_at, timezone),
    minutes: String(Math.round(getDurationMinutes(details))),
    initial_starts_at: details.starts_at,
    staff_id: details.staff_id,
    reason: details.reason,
  };
}

export function fromAppointmentForm(
  form: AppointmentFormOutput,
  timezone: string,
): AppointmentDetails {
  const {date, time, minutes, initial_starts_at, staff_id, reason} = form;
  const isStartUnedited =
    date === toClinicDate(initial_starts_at, timezone) &&
    time === toClinicTime(initial_starts_at, timezone);
  const startsAt = isStartUnedited
    ? initial_starts_at
    : fromClinicTime(date, time, timezone);
  return {...createRange(startsAt, minutes), staff_id, reason};
}
