import {z} from 'zod';
import {MAX_APPOINTMENT_MINUTES, MIN_APPOINTMENT_MINUTES} from '../limits';
import {
  appointmentSchema,
  dateSchema,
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
    staff_id: details.staff_id,
    reason: details.reason,
  };
}

export function fromAppointmentForm(
  {date, time, minutes, staff_id, reason}: AppointmentFormOutput,
  timezone: string,
): AppointmentDetails {
  const range = createRange(fromClinicTime(date, time, timezone), minutes);
  return {...range, staff_id, reason};
}
