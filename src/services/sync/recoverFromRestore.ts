import {
  sortPriorsFirst,
  SYNCED_TABLES,
  toTimestamp,
  WRITABLE_TABLES,
  type ServerRestoredError,
  type Timestamp,
  type WritableTable,
} from '@chartwren/domain';
import type {Transaction} from '../database/Database';
import {requeueUnconfirmedUploads} from '../database/files/uploadQueue';
import {prependChanges} from '../database/queue/enqueueChange';
import type {NewChange} from '../database/queue/pendingChange';
import {selectRows} from '../database/readRows';
import {getPatientId, type WritableRow} from '../database/rowFields';
import {readCheckpoint, updateCheckpoint} from '../database/syncCheckpoint';
import type {SyncContext} from './syncContext';

/** Returns the rows that the backup may lack, each after those it references. */
async function selectLostRows(
  transaction: Transaction,
  table: WritableTable,
  restoredThrough: Timestamp,
): Promise<WritableRow[]> {
  const clause = 'WHERE synced_at > ?';
  const parameters = [restoredThrough];
  return table === 'prescriptions'
    ? sortPriorsFirst(await selectRows(transaction, table, clause, parameters))
    : selectRows(transaction, table, clause, parameters);
}

/** Queues the rows that the backup may lack ahead of the changes that need them. */
async function enqueueLostRows(
  transaction: Transaction,
  restoredThrough: Timestamp,
): Promise<void> {
  const changes: NewChange[] = [];
  for (const table of WRITABLE_TABLES) {
    const rows = await selectLostRows(transaction, table, restoredThrough);
    for (const row of rows) {
      changes.push({
        table,
        row_id: row.id,
        patient_id: getPatientId(row),
        op: 'restore',
        payload: {...row},
        created_at: row.updated_at,
      });
    }
  }
  await prependChanges(transaction, changes);
}

/** Lets the restored server's older rows replace the phone's. */
async function clearLostVersions(
  transaction: Transaction,
  restoredThrough: Timestamp,
  staffId: string,
): Promise<void> {
  await transaction.execute(
    'staff_members',
    'DELETE FROM staff_members WHERE synced_at > ? AND id <> ?',
    [restoredThrough, staffId],
  );
  for (const table of SYNCED_TABLES) {
    await transaction.execute(
      table,
      `UPDATE ${table} SET synced_at = NULL WHERE synced_at > ?`,
      [restoredThrough],
    );
  }
}

/**
 * Makes the next pull bring every member and patient, and every chart row that
 * changed after the last point on which the phone and the backup agree.
 */
async function restartPull(
  transaction: Transaction,
  restore: ServerRestoredError,
): Promise<void> {
  const {cursor} = await readCheckpoint(transaction);
  const isBehindBackup = cursor !== null && cursor < restore.restored_through;
  await updateCheckpoint(transaction, {
    cursor: toTimestamp(0),
    baseline_cursor: isBehindBackup ? cursor : restore.restored_through,
    sync_generation: restore.sync_generation,
  });
  await transaction.execute('downloaded_days', 'DELETE FROM downloaded_days');
  await transaction.execute(
    'downloaded_charts',
    'DELETE FROM downloaded_charts',
  );
}

/** Prepares the phone to sync with a server that was restored from a backup. */
export function recoverFromRestore(
  {database, staffId}: SyncContext,
  restore: ServerRestoredError,
): Promise<void> {
  return database.transaction(async transaction => {
    await enqueueLostRows(transaction, restore.restored_through);
    await clearLostVersions(transaction, restore.restored_through, staffId);
    await requeueUnconfirmedUploads(transaction);
    await restartPull(transaction, restore);
  });
}
