import {
  applyPendingUpdate,
  SYNCED_TABLES,
  type ServerRow,
  type SyncedTable,
  type UpdatePayload,
} from '@chartwren/domain';
import type {Transaction} from '../database/Database';
import {
  selectChanges,
  type PendingChange,
} from '../database/queue/pendingChange';
import type {WritableRow} from '../database/rowFields';
import {upsertRows} from '../database/upsertRows';

export type ServerRows = Partial<Record<SyncedTable, ServerRow[]>>;

const PENDING_EDIT_CONDITION = "op IN ('update', 'delete') AND NOT is_rejected";

function reapplyChange(row: WritableRow, change: PendingChange): WritableRow {
  const payload = change.payload as UpdatePayload;
  return applyPendingUpdate(
    change.table,
    row,
    change.op === 'delete' ? {...payload, deleted: true} : payload,
  );
}

/** Returns the queued edits of `rows`, except rejected ones, by row id. */
async function readPendingEdits(
  transaction: Transaction,
  rows: ServerRow[],
): Promise<Map<string, PendingChange[]>> {
  // The plus makes SQLite scan the queue, which is usually empty, instead of `rows`.
  const changes = await selectChanges(
    transaction,
    `${PENDING_EDIT_CONDITION}
     AND +row_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rows.map(row => row.id))],
  );
  const editsByRowId = new Map<string, PendingChange[]>();
  for (const change of changes) {
    const earlierEdits = editsByRowId.get(change.row_id) ?? [];
    editsByRowId.set(change.row_id, [...earlierEdits, change]);
  }
  return editsByRowId;
}

/** Returns true if `storeServerRows` could edit a row of one of `patientIds`. */
export async function hasPendingEdits(
  transaction: Transaction,
  patientIds: string[],
): Promise<boolean> {
  const rows = await transaction.query(
    `SELECT 1 FROM pending_changes WHERE ${PENDING_EDIT_CONDITION}
     AND patient_id IN (SELECT value FROM json_each(?)) LIMIT 1`,
    [JSON.stringify(patientIds)],
  );
  return rows.length > 0;
}

export function listServerRows(serverRows: ServerRows): ServerRow[] {
  return SYNCED_TABLES.flatMap(table => serverRows[table] ?? []);
}

/** Stores `serverRows` with the phone's queued edits applied on top. */
export async function storeServerRows(
  transaction: Transaction,
  serverRows: ServerRows,
): Promise<void> {
  const allRows = listServerRows(serverRows);
  if (allRows.length === 0) {
    return;
  }
  const editsByRowId = await readPendingEdits(transaction, allRows);
  for (const table of SYNCED_TABLES) {
    const rows = (serverRows[table] ?? []).map(row => {
      const edits = editsByRowId.get(row.id);
      return edits ? edits.reduce(reapplyChange, row as WritableRow) : row;
    });
    await upsertRows(transaction, table, rows);
  }
}
