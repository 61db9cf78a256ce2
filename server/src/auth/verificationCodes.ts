import {
  MINUTE_MS,
  toTimestamp,
  VERIFICATION_CODE_LIFETIME_MINUTES,
} from '@chartwren/domain';
import type {Pool, PoolClient} from 'pg';
import {ApiError} from '../errors';
import {generateVerificationCode, hashSecret} from './secrets';

const MAX_CODE_ATTEMPTS = 5;

interface SubmittedCode {
  email: string;
  code: string;
}

function createInvalidCodeError(): ApiError {
  return new ApiError(
    400,
    'invalid_code',
    'code is incorrect, used or expired',
  );
}

/** Returns a new code for `email`, which replaces any earlier one. */
export async function createVerificationCode(
  pool: Pool,
  email: string,
  nowMs: number,
): Promise<string> {
  const code = generateVerificationCode();
  const expiresAtMs = nowMs + VERIFICATION_CODE_LIFETIME_MINUTES * MINUTE_MS;
  await pool.query(
    `INSERT INTO verification_codes (email, code_hash, expires_at)
     VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE
     SET code_hash = $2, expires_at = $3, failure_count = 0`,
    [email, hashSecret(code), toTimestamp(expiresAtMs)],
  );
  return code;
}

/** Takes the pool and not a transaction, so that no rollback undoes a counted failure. */
export async function checkVerificationCode(
  pool: Pool,
  {email, code}: SubmittedCode,
  nowMs: number,
): Promise<void> {
  const {rows} = await pool.query<{is_correct: boolean}>(
    `UPDATE verification_codes
     SET failure_count = failure_count + (code_hash <> $2)::integer
     WHERE email = $1 AND expires_at > $3 AND failure_count < $4
     RETURNING code_hash = $2 AS is_correct`,
    [email, hashSecret(code), toTimestamp(nowMs), MAX_CODE_ATTEMPTS],
  );
  if (!rows.at(0)?.is_correct) {
    throw createInvalidCodeError();
  }
}

/** Deletes a checked code. Of concurrent transactions, all but one throw. */
export async function consumeVerificationCode(
  client: PoolClient,
  {email, code}: SubmittedCode,
): Promise<void> {
  const {rowCount} = await client.query(
    'DELETE FROM verification_codes WHERE email = $1 AND code_hash = $2',
    [email, hashSecret(code)],
  );
  if (rowCount === 0) {
    throw createInvalidCodeError();
  }
}
