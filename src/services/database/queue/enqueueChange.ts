import {listChangedFields, VISIT_TEXT_FIELDS} from '@chartwren/domain';
import {v7 as generateUuid} from 'uuid';
import type {Transaction} from '../Database';
import type {NewChange} from './pendingChange';

/** Returns the field of an update that changes one visit text and nothing else. */
function findAutosaveField(change: NewChange): string | undefined {
  const fields = listChangedFields(change.payload);
  return change.table === 'visits' && fields.length === 1
    ? VISIT_TEXT_FIELDS.find(field => field === fields[0])
    : undefined;
}

/** A null `sequence` is the end of the queue. */
async function insertChange(
  transaction: Transaction,
  change: NewChange,
  sequence: number | null,
): Promise<void> {
  await transaction.execute(
    'pending_changes',
    `INSERT INTO pending_changes (sequence, id, table_name, row_id, patient_id,
       op, created_at, autosave_field, payload)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      sequence,
      generateUuid(),
      change.table,
      change.row_id,
      change.patient_id,
      change.op,
      change.created_at,
      findAutosaveField(change) ?? null,
      JSON.stringify(change.payload),
    ],
  );
}

/** Appends `change`. An autosave replaces its field's earlier autosaves. */
export async function enqueueChange(
  transaction: Transaction,
  change: NewChange,
): Promise<void> {
  const autosaveField = findAutosaveField(change);
  if (autosaveField) {
    await transaction.execute(
      'pending_changes',
      'DELETE FROM pending_changes WHERE row_id = ? AND autosave_field = ?',
      [change.row_id, autosaveField],
    );
  }
  await insertChange(transaction, change, null);
}

/** Inserts `changes`, in order, ahead of every queued change. */
export async function prependChanges(
  transaction: Transaction,
  changes: NewChange[],
): Promise<void> {
  const [{headSequence}] = await transaction.query<{headSequence: number}>(
    'SELECT coalesce(min(sequence), 0) AS headSequence FROM pending_changes',
  );
  for (const [index, change] of changes.entries()) {
    await insertChange(
      transaction,
      change,
      headSequence - changes.length + index,
    );
  }
}
