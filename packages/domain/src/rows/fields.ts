import {z} from 'zod';
import {MAX_LIST_ITEM_COUNT, MAX_SHORT_TEXT_LENGTH} from '../limits';
import {toTimestamp, type Timestamp} from '../time';

// Every custom issue message in the row schemas is a code that the app translates.

/** PostgreSQL stores neither a NUL character nor a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, 'too_long')
    .refine(isStorableText, 'invalid_character');
}

export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);

export const requiredTextSchema = shortTextSchema.regex(/\S/, 'required');

export const textListSchema = z
  .array(requiredTextSchema)
  .max(MAX_LIST_ITEM_COUNT, 'too_many_items');

/** Gives lowercase, so that ids compare equal as text. */
export const idSchema = z.guid('invalid_id').toLowerCase();

function isInSupportedYears(value: string): boolean {
  return value >= '1850' && value < '2200';
}

export const dateSchema = z.iso
  .date('invalid_date')
  .refine(isInSupportedYears, 'invalid_date');

/** `isoText` must be valid. Formatting is slow, and phones already send this form. */
function normalizeTimestamp(isoText: string): Timestamp {
  return /\.\d{3}Z$/.test(isoText) ? isoText : toTimestamp(isoText);
}

/** Gives UTC with milliseconds, so that timestamps sort as text. */
export const timestampSchema = z.iso
  .datetime({offset: true, abort: true, error: 'invalid_timestamp'})
  .overwrite(normalizeTimestamp)
  .refine(isInSupportedYears, 'invalid_timestamp');

export const baseRowShape = {
  id: idSchema,
  clinic_id: idSchema,
  updated_at: timestampSchema,
};

/** The server's write order. Null on the phone until the server has the row. */
export interface SyncedFields {
  synced_at: Timestamp | null;
}
