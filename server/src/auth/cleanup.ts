import {HOUR_MS, toTimestamp} from '@chartwren/domain';
import type {Pool} from 'pg';
import type {ServerDependencies} from '../dependencies';

export const CLEANUP_INTERVAL_MS = HOUR_MS;

// Sessions stay, so that a deleted token of a revoked one still answers 403 `revoked`.
const DELETE_STATEMENTS = [
  'DELETE FROM verification_codes WHERE expires_at <= $1',
  'DELETE FROM invitations WHERE expires_at <= $1',
  `DELETE FROM tokens USING sessions
   WHERE sessions.id = tokens.session_id
     AND (expires_at <= $1 OR (generation < used_generation AND access_expires_at <= $1))`,
  'DELETE FROM rate_limits WHERE to_timestamp(expire / 1000.0) <= $1',
];

/** Deletes expired codes, tokens and rate-limit counters, and returns their count. */
export async function deleteExpiredRows(
  pool: Pool,
  nowMs: number,
): Promise<number> {
  let deletedCount = 0;
  for (const statement of DELETE_STATEMENTS) {
    const {rowCount} = await pool.query(statement, [toTimestamp(nowMs)]);
    deletedCount += rowCount ?? 0;
  }
  return deletedCount;
}

/** Runs `deleteExpiredRows` now and every hour. The returned function stops it. */
export function startCleanup({
  pool,
  clock,
  logger,
}: Pick<ServerDependencies, 'pool' | 'clock' | 'logger'>): () => Promise<void> {
  async function runCleanup(): Promise<void> {
    try {
      const deletedCount = await deleteExpiredRows(pool, clock.now());
      logger.info(
        {deleted_count: deletedCount},
        'deleted expired codes and tokens',
      );
    } catch (error) {
      logger.error({err: error}, 'failed to delete expired codes and tokens');
    }
  }

  let latestRun = runCleanup();
  const timer = setInterval(() => {
    latestRun = runCleanup();
  }, CLEANUP_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    return latestRun;
  };
}
