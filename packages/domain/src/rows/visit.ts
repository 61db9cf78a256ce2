import {z} from 'zod';
import {MAX_NOTE_LENGTH} from '../limits';
import {
  baseRowShape,
  createTextSchema,
  idSchema,
  timestampSchema,
  type SyncedFields,
} from './fields';

const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const visitSchema = z.strictObject({
  ...baseRowShape,
  appointment_id: idSchema.nullable().default(null),
  patient_id: idSchema,
  staff_id: idSchema,
  started_at: timestampSchema,
  ended_at: timestampSchema.nullable().default(null),
  complaint: noteSchema,
  notes: noteSchema,
  diagnosis: noteSchema,
  entered_in_error: z.boolean().default(false),
});

export const VISIT_TEXT_FIELDS = ['complaint', 'notes', 'diagnosis'] as const;

export type VisitTextField = (typeof VISIT_TEXT_FIELDS)[number];
export type Visit = z.infer<typeof visitSchema> & SyncedFields;
