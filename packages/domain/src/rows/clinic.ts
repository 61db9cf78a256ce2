import {tzOffset} from '@date-fns/tz';
import {z} from 'zod';
import {
  baseRowShape,
  requiredTextSchema,
  timestampSchema,
  type SyncedFields,
} from './fields';

export const timezoneSchema = requiredTextSchema.refine(
  timezone => !Number.isNaN(tzOffset(timezone, new Date(0))),
  'invalid_timezone',
);

export const clinicSchema = z.object({
  ...baseRowShape,
  name: requiredTextSchema,
  timezone: timezoneSchema,
  created_at: timestampSchema,
});

export type Clinic = z.infer<typeof clinicSchema> & SyncedFields;
