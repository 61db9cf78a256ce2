import type {SqlReader} from '../database/Database';
import {CHANGE_STATUS_SQL} from '../database/queue/pendingChange';
import type {TableName} from '../database/tableName';
import type {SyncState} from './syncState';

/** The tables that `readStoredSyncState` reads. */
export const SYNC_STATE_TABLES: TableName[] = [
  'pending_changes',
  'conflicts',
  'attachments',
  'local_files',
  'sync_checkpoint',
];

type StoredSyncState = Pick<
  SyncState,
  | 'lastSyncedAt'
  | 'clockOffsetMs'
  | 'pendingCount'
  | 'uploadCount'
  | 'failedCount'
  | 'conflictCount'
> & {
  /** A new value means that the user wrote something. */
  lastUnsentChangeId: string | null;
};

export async function readStoredSyncState(
  reader: SqlReader,
): Promise<StoredSyncState> {
  const [state] = await reader.query<StoredSyncState>(
    `SELECT
       last_pulled_at AS lastSyncedAt,
       clock_offset_ms AS clockOffsetMs,
       (SELECT count(*) FROM pending_changes) +
       (SELECT count(*) FROM uploads WHERE NOT is_row_queued) AS pendingCount,
       (SELECT count(*) FROM uploads) AS uploadCount,
       (SELECT count(*) FROM pending_changes
        WHERE ${CHANGE_STATUS_SQL} <> 'pending') +
       (SELECT count(*) FROM uploads
        WHERE NOT is_row_queued AND ${CHANGE_STATUS_SQL} <> 'pending') AS failedCount,
       (SELECT count(*) FROM conflicts) AS conflictCount,
       (SELECT id FROM pending_changes WHERE last_error IS NULL
        ORDER BY sequence DESC LIMIT 1) AS lastUnsentChangeId
     FROM sync_checkpoint`,
  );
  return state;
}
