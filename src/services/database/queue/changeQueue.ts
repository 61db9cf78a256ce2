import {MAX_PUSH_CHANGE_COUNT, type Change} from '@chartwren/domain';
import type {SyncFailure} from '../../sync/syncState';
import type {SqlReader, Transaction} from '../Database';
import {LIMIT_CLAUSE} from '../readRows';
import type {RejectionReason} from './pendingChange';

/** The JSON size of a change without its payload, rounded up. */
const CHANGE_ENVELOPE_BYTES = 200;

const SENDABLE_CHANGES_SQL = `
  FROM pending_changes WHERE NOT is_rejected ORDER BY sequence ${LIMIT_CLAUSE}`;

/**
 * Returns the oldest changes that are not rejected, up to and including the one
 * that reaches `targetBytes`. A Retry between its two reads can enlarge the batch.
 */
export async function readNextBatch(
  reader: SqlReader,
  targetBytes: number,
): Promise<Change[]> {
  const candidates = await reader.query<{size: number}>(
    `SELECT octet_length(payload) AS size ${SENDABLE_CHANGES_SQL}`,
    [MAX_PUSH_CHANGE_COUNT],
  );
  let changeCount = 0;
  let byteCount = 0;
  while (changeCount < candidates.length && byteCount < targetBytes) {
    byteCount += candidates[changeCount].size + CHANGE_ENVELOPE_BYTES;
    changeCount += 1;
  }
  if (changeCount === 0) {
    return [];
  }
  const rows = await reader.query<Omit<Change, 'payload'> & {payload: string}>(
    `SELECT id, table_name AS "table", row_id, op, payload, created_at ${SENDABLE_CHANGES_SQL}`,
    [changeCount],
  );
  return rows.map(row => ({...row, payload: JSON.parse(row.payload)}));
}

export async function deleteChanges(
  transaction: Transaction,
  changeIds: string[],
): Promise<void> {
  await transaction.execute(
    'pending_changes',
    'DELETE FROM pending_changes WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(changeIds)],
  );
}

export async function recordFailedAttempt(
  transaction: Transaction,
  changeIds: string[],
  failure: SyncFailure,
): Promise<void> {
  await transaction.execute(
    'pending_changes',
    `UPDATE pending_changes SET attempts = attempts + 1, last_error = ?
     WHERE id IN (SELECT value FROM json_each(?))`,
    [failure, JSON.stringify(changeIds)],
  );
}

export async function rejectChange(
  transaction: Transaction,
  changeId: string,
  reason: RejectionReason,
): Promise<void> {
  await transaction.execute(
    'pending_changes',
    'UPDATE pending_changes SET is_rejected = 1, last_error = ? WHERE id = ?',
    [reason, changeId],
  );
}
