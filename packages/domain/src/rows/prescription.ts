import {z} from 'zod';
import {MAX_PRESCRIPTION_DAYS} from '../limits';
import {
  baseRowShape,
  dateSchema,
  idSchema,
  requiredTextSchema,
  type SyncedFields,
} from './fields';

export const prescriptionSchema = z.strictObject({
  ...baseRowShape,
  visit_id: idSchema,
  patient_id: idSchema,
  drug: requiredTextSchema,
  dose: requiredTextSchema,
  frequency: requiredTextSchema,
  duration_days: z
    .int('invalid_day_count')
    .min(1, 'invalid_day_count')
    .max(MAX_PRESCRIPTION_DAYS, 'invalid_day_count')
    .nullable()
    .default(null),
  start_date: dateSchema,
  status: z.enum(['active', 'ended']),
  /** The prescription that this one ended by repeating it. */
  prior_prescription_id: idSchema.nullable().default(null),
  entered_in_error: z.boolean().default(false),
});

export type Prescription = z.infer<typeof prescriptionSchema> &
  SyncedFields & {created_by: string | null};
