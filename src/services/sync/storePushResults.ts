import {
  pickFields,
  VISIT_TEXT_FIELDS,
  WRITABLE_TABLES,
  type PushResult,
} from '@chartwren/domain';
import type {Transaction} from '../database/Database';
import {deleteChanges, rejectChange} from '../database/queue/changeQueue';
import type {PendingChange} from '../database/queue/pendingChange';
import {advanceSyncTimestamps} from '../database/upsertRows';
import {storeServerRows, type ServerRows} from './storeServerRows';

/** Keeps the values that `change` lost. `typed_texts` keeps a visit's texts. */
async function recordConflict(
  transaction: Transaction,
  change: PendingChange,
  result: PushResult,
): Promise<void> {
  const lostFields = (result.lost_fields ?? []).filter(
    field => !VISIT_TEXT_FIELDS.some(textField => textField === field),
  );
  if (lostFields.length === 0) {
    return;
  }
  await transaction.execute(
    'conflicts',
    `INSERT INTO conflicts (id, table_name, row_id, patient_id, op, created_at,
       lost_values, kept_values)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      change.id,
      change.table,
      change.row_id,
      change.patient_id,
      change.op,
      change.created_at,
      JSON.stringify(pickFields(change.payload, lostFields)),
      JSON.stringify(pickFields({...result.row}, lostFields)),
    ],
  );
}

/** Updates the queue and the rows. `results[index]` answers `changes[index]`. */
export async function storePushResults(
  transaction: Transaction,
  changes: PendingChange[],
  results: PushResult[],
): Promise<void> {
  const acceptedIds: string[] = [];
  const serverRows: ServerRows = {};
  for (const [index, change] of changes.entries()) {
    const result = results[index];
    if (result.status === 'error') {
      await rejectChange(
        transaction,
        change.id,
        result.reason ?? 'invalid_change',
      );
    } else {
      acceptedIds.push(change.id);
    }
    if (result.status === 'conflict') {
      await recordConflict(transaction, change, result);
    }
    if (result.row) {
      (serverRows[change.table] ??= []).push(result.row);
    }
  }
  // Delete first, so that only unanswered edits are applied on top of the rows.
  await deleteChanges(transaction, acceptedIds);
  // Most pushed rows come back with no other difference.
  for (const table of WRITABLE_TABLES) {
    await advanceSyncTimestamps(transaction, table, serverRows[table] ?? []);
  }
  await storeServerRows(transaction, serverRows);
}
