import {
  pickFields,
  VISIT_TEXT_FIELDS,
  type Change,
  type PushResult,
} from '@chartwren/domain';
import type {Transaction} from '../database/Database';
import {deleteChanges, rejectChange} from '../database/queue/changeQueue';
import {storePushedRows} from './storePushedRows';

/** Keeps the values that `change` lost. `typed_texts` keeps a visit's texts. */
async function recordConflict(
  transaction: Transaction,
  change: Change,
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
     SELECT id, table_name, row_id, patient_id, op, created_at, ?, ?
     FROM pending_changes WHERE id = ?`,
    [
      JSON.stringify(pickFields(change.payload, lostFields)),
      JSON.stringify(pickFields({...result.row}, lostFields)),
      change.id,
    ],
  );
}

/** Updates the queue and the rows. `results[index]` answers `changes[index]`. */
export async function storePushResults(
  transaction: Transaction,
  changes: Change[],
  results: PushResult[],
): Promise<void> {
  const acceptedIds: string[] = [];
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
  }
  // Delete first, so that only unanswered edits are applied on top of the rows.
  await deleteChanges(transaction, acceptedIds);
  await storePushedRows(transaction, changes, results);
}
