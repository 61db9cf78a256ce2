import {
  DAY_MS,
  idSchema,
  MINUTE_MS,
  toTimestamp,
  type TokenPair,
} from '@chartwren/domain';
import type {Pool} from 'pg';
import type {Queryable} from '../database/pool';
import {withTransaction} from '../database/transaction';
import {ApiError} from '../errors';
import {generateToken, hashSecret} from './secrets';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const REFRESH_TOKEN_LIFETIME_MS = 30 * DAY_MS;

export interface TokenState {
  session_id: string;
  session_status: 'active' | 'ended' | 'revoked';
  generation: number;
  /** Also true for a token that its session does not have. */
  is_expired: boolean;
}

/**
 * A token is `<session id>.<secret>`. A session outlives its deleted tokens, so a
 * revocation reaches a phone however long it was unused.
 */
export function parseSessionId(token: string): string | null {
  return idSchema.safeParse(token.split('.')[0]).data ?? null;
}

function assertNotRevoked(token: TokenState | undefined): void {
  if (token?.session_status === 'revoked') {
    throw new ApiError(403, 'revoked', 'token is revoked');
  }
}

/** Checks revocation before expiry, so that a lost phone erases however late it connects. */
export function assertTokenValid<Token extends TokenState>(
  token: Token | undefined,
): asserts token is Token {
  assertNotRevoked(token);
  if (token?.session_status !== 'active' || token.is_expired) {
    throw new ApiError(
      401,
      'invalid_token',
      'token is missing, unknown or expired',
    );
  }
}

async function insertTokenPair(
  database: Queryable,
  sessionId: string,
  generation: number,
  nowMs: number,
): Promise<TokenPair> {
  const pair = {
    access_token: generateToken(sessionId),
    refresh_token: generateToken(sessionId),
  };
  await database.query(
    `INSERT INTO tokens
       (access_token_hash, refresh_token_hash, session_id, generation, access_expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [
      hashSecret(pair.access_token),
      hashSecret(pair.refresh_token),
      sessionId,
      generation,
      toTimestamp(nowMs + ACCESS_TOKEN_LIFETIME_MS),
    ],
  );
  return pair;
}

export async function createSession(
  database: Queryable,
  userId: string,
  nowMs: number,
): Promise<TokenPair> {
  const {rows} = await database.query<{id: string}>(
    'INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id',
    [userId, toTimestamp(nowMs + REFRESH_TOKEN_LIFETIME_MS)],
  );
  return insertTokenPair(database, rows[0].id, 0, nowMs);
}

async function lockRefreshToken(
  database: Queryable,
  refreshToken: string,
  nowMs: number,
): Promise<TokenState | undefined> {
  const {rows} = await database.query<TokenState>(
    `SELECT sessions.id AS session_id, status AS session_status, generation,
            coalesce(expires_at <= $2 OR generation < used_generation, true) AS is_expired
     FROM sessions
     LEFT JOIN tokens ON session_id = sessions.id AND refresh_token_hash = $1
     WHERE sessions.id = $3
     FOR UPDATE OF sessions`,
    [
      hashSecret(refreshToken),
      toTimestamp(nowMs),
      parseSessionId(refreshToken),
    ],
  );
  return rows[0];
}

/** Records that the phone has `token`'s pair, which expires earlier refresh tokens. */
export async function markTokenUsed(
  database: Queryable,
  token: TokenState,
): Promise<void> {
  await database.query(
    'UPDATE sessions SET used_generation = $2 WHERE id = $1 AND used_generation < $2',
    [token.session_id, token.generation],
  );
}

export function refreshSession(
  pool: Pool,
  refreshToken: string,
  nowMs: number,
): Promise<TokenPair> {
  return withTransaction(pool, async client => {
    const token = await lockRefreshToken(client, refreshToken, nowMs);
    assertTokenValid(token);
    await markTokenUsed(client, token);
    await client.query('UPDATE sessions SET expires_at = $2 WHERE id = $1', [
      token.session_id,
      toTimestamp(nowMs + REFRESH_TOKEN_LIFETIME_MS),
    ]);
    return insertTokenPair(
      client,
      token.session_id,
      token.generation + 1,
      nowMs,
    );
  });
}

/** Ignores an unknown or expired `refreshToken`, so that a logout can be repeated. */
export function deleteSession(
  pool: Pool,
  refreshToken: string,
  nowMs: number,
): Promise<void> {
  return withTransaction(pool, async client => {
    const token = await lockRefreshToken(client, refreshToken, nowMs);
    assertNotRevoked(token);
    if (token && !token.is_expired) {
      await client.query('DELETE FROM sessions WHERE id = $1', [
        token.session_id,
      ]);
    }
  });
}

/** Makes the user's tokens answer 401. Revoked tokens keep answering 403. */
export async function endSessions(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.query(
    "UPDATE sessions SET status = 'ended' WHERE user_id = $1 AND status = 'active'",
    [userId],
  );
}

/** Does what `endSessions` does for every user, and returns the session count. */
export async function endAllSessions(database: Queryable): Promise<number> {
  const {rowCount} = await database.query(
    "UPDATE sessions SET status = 'ended' WHERE status = 'active'",
  );
  return rowCount ?? 0;
}

/** Makes the user's tokens answer 403 `revoked` permanently. */
export async function revokeSessions(
  database: Queryable,
  userId: string,
  excludedSessionId: string | null = null,
): Promise<void> {
  await database.query(
    `UPDATE sessions SET status = 'revoked'
     WHERE user_id = $1 AND status <> 'revoked' AND id IS DISTINCT FROM $2`,
    [userId, excludedSessionId],
  );
}
