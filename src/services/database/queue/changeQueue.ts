import {MAX_PUSH_CHANGE_COUNT} from '@chartwren/domain';
import type {SyncFailure} from '../../sync/syncState';
import type {SqlReader, Transaction} from '../Database';
import {
  selectChanges,
  type PendingChange,
  type RejectionReason,
} from './pendingChange';

/** The JSON size of a change without its payload, rounded up. */
const CHANGE_ENVELOPE_BYTES = 200;

/**
 * Returns the oldest changes that are not rejected, up to and including the one
 * that reaches `targetBytes`.
 */
export async function readNextBatch(
  reader: SqlReader,
  targetBytes: number,
): Promise<PendingChange[]> {
  // The queue is usually empty, and the query below is slow to compile.
  const rows = await reader.query('SELECT 1 FROM pending_changes LIMIT 1');
  if (rows.length === 0) {
    return [];
  }
  return selectChanges(
    reader,
    `sequence IN (
       WITH candidates AS (
         SELECT sequence, octet_length(payload) + ? AS size FROM pending_changes
         WHERE NOT is_rejected ORDER BY sequence LIMIT ?
       ), offsets AS (
         SELECT sequence, sum(size) OVER (ORDER BY sequence) - size AS byte_offset
         FROM candidates
       )
       SELECT sequence FROM offsets WHERE byte_offset < ?
     )`,
    [CHANGE_ENVELOPE_BYTES, MAX_PUSH_CHANGE_COUNT, targetBytes],
  );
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
