import {toTimestamp, type Timestamp} from '@chartwren/domain';
import type {Queryable} from '../database/pool';

function requireClinic<Row>(rows: Row[], clinicId: string): Row {
  if (rows.length === 0) {
    throw new Error(`clinic ${clinicId} does not exist`);
  }
  return rows[0];
}

/**
 * Blocks the clinic's other writers until the transaction ends. Call it before
 * reading rows that the transaction will change.
 */
export async function lockClinic(
  client: Queryable,
  clinicId: string,
): Promise<void> {
  const {rows} = await client.query({
    name: 'lock-clinic',
    text: 'SELECT id FROM clinics WHERE id = $1 FOR NO KEY UPDATE',
    values: [clinicId],
  });
  requireClinic(rows, clinicId);
}

/**
 * Returns `count` consecutive `synced_at` values. It holds the clinic's row
 * lock until commit, so `synced_at` order equals commit order.
 */
export async function allocateSyncTimestamps(
  client: Queryable,
  clinicId: string,
  count: number,
  nowMs: number,
): Promise<Timestamp[]> {
  if (count === 0) {
    return [];
  }
  const {rows} = await client.query<{last_synced_at: Timestamp}>({
    name: 'allocate-sync-timestamps',
    text: `
      UPDATE clinics
      SET last_synced_at = GREATEST($2, last_synced_at + interval '1 ms')
        + ($3::integer - 1) * interval '1 ms'
      WHERE id = $1
      RETURNING last_synced_at`,
    values: [clinicId, toTimestamp(nowMs), count],
  });
  const lastMs = Date.parse(requireClinic(rows, clinicId).last_synced_at);
  const firstMs = lastMs - count + 1;
  return Array.from({length: count}, (_, index) =>
    toTimestamp(firstMs + index),
  );
}

export async function allocateSyncTimestamp(
  client: Queryable,
  clinicId: string,
  nowMs: number,
): Promise<Timestamp> {
  const [syncedAt] = await allocateSyncTimestamps(client, clinicId, 1, nowMs);
  return syncedAt;
}
