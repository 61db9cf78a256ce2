import {z} from 'zod';
import {createTextSchema, shortTextSchema} from '../rows';
import {toAsciiDigits} from '../text';
import {removeFormatCharacters} from '../text/whitespace';

export const MIN_PASSWORD_LENGTH = 10;
export const VERIFICATION_CODE_LENGTH = 8;
export const VERIFICATION_CODE_LIFETIME_MINUTES = 15;
export const INVITATION_LIFETIME_DAYS = 7;

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 1_024;

/** Returns `code` in upper case, with ASCII digits and without separators. */
function compactCode(code: string): string {
  return toAsciiDigits(removeFormatCharacters(code))
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();
}

/** Returns the canonical spelling of an account identifier or invitation code. */
export function formatCode(code: string): string {
  return compactCode(code).replace(/(.{4})(?=.)/gu, '$1-');
}

export const emailSchema = z
  .string()
  .overwrite(removeFormatCharacters)
  .trim()
  .toLowerCase()
  .min(1, {error: 'required', abort: true})
  .max(MAX_EMAIL_LENGTH, {error: 'too_long', abort: true})
  .regex(z.regexes.html5Email, {error: 'invalid_email', abort: true})
  .regex(/@.+\./, 'invalid_email');

export const passwordSchema = createTextSchema(MAX_PASSWORD_LENGTH).min(
  1,
  'required',
);

export const newPasswordSchema = passwordSchema.refine(
  password => [...password].length >= MIN_PASSWORD_LENGTH,
  'password_too_short',
);

export const verificationCodeSchema = shortTextSchema
  .overwrite(compactCode)
  .regex(new RegExp(`^\\d{${VERIFICATION_CODE_LENGTH}}$`), 'invalid_code');

/** An account identifier or an invitation code, as a person types it. */
export const groupedCodeSchema = shortTextSchema
  .overwrite(formatCode)
  .min(1, 'required');
