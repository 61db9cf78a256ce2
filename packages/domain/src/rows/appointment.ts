import {z} from 'zod';
import {
  MAX_APPOINTMENT_MINUTES,
  MAX_REASON_LENGTH,
  MIN_APPOINTMENT_MINUTES,
} from '../limits';
import {countMinutesBetween, type Timestamp} from '../time';
import {
  baseRowShape,
  createTextSchema,
  idSchema,
  timestampSchema,
  type SyncedFields,
} from './fields';

export const appointmentStatusSchema = z.enum([
  'scheduled',
  'in_progress',
  'done',
  'cancelled',
  'no_show',
]);

export interface TimeRange {
  starts_at: Timestamp;
  ends_at: Timestamp;
}

function hasValidDuration(range: TimeRange): boolean {
  const minutes = countMinutesBetween(range.starts_at, range.ends_at);
  return (
    minutes >= MIN_APPOINTMENT_MINUTES && minutes <= MAX_APPOINTMENT_MINUTES
  );
}

export const appointmentSchema = z
  .strictObject({
    ...baseRowShape,
    patient_id: idSchema,
    staff_id: idSchema,
    starts_at: timestampSchema,
    ends_at: timestampSchema,
    reason: createTextSchema(MAX_REASON_LENGTH),
    status: appointmentStatusSchema,
  })
  .refine(hasValidDuration, {path: ['ends_at'], error: 'invalid_duration'});

export type AppointmentStatus = z.infer<typeof appointmentStatusSchema>;
export type Appointment = z.infer<typeof appointmentSchema> & SyncedFields;

/** The fields of an appointment that a schedule needs. */
export type AppointmentSummary = Omit<
  Appointment,
  'clinic_id' | 'updated_at' | 'synced_at'
>;
