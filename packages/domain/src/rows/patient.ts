import {z} from 'zod';
import {
  baseRowShape,
  dateSchema,
  requiredTextSchema,
  shortTextSchema,
  textListSchema,
  type SyncedFields,
} from './fields';

export const sexSchema = z.enum(['f', 'm', 'other', 'unknown']);

export const patientSchema = z.strictObject({
  ...baseRowShape,
  full_name: requiredTextSchema,
  birth_date: dateSchema,
  sex: sexSchema,
  phone: shortTextSchema.nullable().default(null),
  record_number: shortTextSchema.nullable().default(null),
  allergies: textListSchema,
  no_known_allergies: z.boolean().default(false),
  conditions: textListSchema,
  deleted: z.boolean().default(false),
});

export type Sex = z.infer<typeof sexSchema>;
export type Patient = z.infer<typeof patientSchema> &
  SyncedFields & {created_by: string | null};
