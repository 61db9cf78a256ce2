import {
  isEqualValue,
  WRITABLE_TABLES,
  type Change,
  type FieldValues,
  type PushResult,
} from '@chartwren/domain';
import type {Transaction} from '../database/Database';
import {markRowsSynced} from '../database/upsertRows';
import {storeServerRows, type ServerRows} from './storeServerRows';

/** Leaves out attachments, whose upload state is not part of `payload`. */
function isUnchangedInsert(
  {op, table, payload}: Change,
  result: PushResult,
): boolean {
  const row: FieldValues = {...result.row};
  return (
    op === 'insert' &&
    table !== 'attachments' &&
    result.status === 'ok' &&
    Object.keys(payload).every(field =>
      isEqualValue(payload[field], row[field]),
    )
  );
}

/** Stores the rows of `results`. A row that returns as inserted needs only `synced_at`. */
export async function storePushedRows(
  transaction: Transaction,
  changes: Change[],
  results: PushResult[],
): Promise<void> {
  const changedRows: ServerRows = {};
  const unchangedRows: ServerRows = {};
  for (const [index, change] of changes.entries()) {
    const result = results[index];
    if (result.row) {
      const rows = isUnchangedInsert(change, result)
        ? unchangedRows
        : changedRows;
      (rows[change.table] ??= []).push(result.row);
    }
  }
  for (const table of WRITABLE_TABLES) {
    const rows = unchangedRows[table] ?? [];
    // If one has changed on the phone since its insert, all take the full upsert.
    if ((await markRowsSynced(transaction, table, rows)) < rows.length) {
      (changedRows[table] ??= []).push(...rows);
    }
  }
  await storeServerRows(transaction, changedRows);
}
