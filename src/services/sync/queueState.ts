import type {SqlReader} from '../database/Database';
import {CHANGE_STATUS_SQL} from '../database/queue/pendingChange';
import type {TableName} from '../database/tableName';
import type {SyncState} from './syncState';

/** The tables that `readQueueState` reads. */
export const QUEUE_STATE_TABLES: TableName[] = [
  'pending_changes',
  'conflicts',
  'attachments',
  'local_files',
];

type QueueState = Pick<
  SyncState,
  'pendingCount' | 'uploadCount' | 'failedCount' | 'conflictCount'
> & {
  /** A new value means that the user wrote something. */
  lastUnsentChangeId: string | null;
};

export async function readQueueState(reader: SqlReader): Promise<QueueState> {
  const [state] = await reader.query<QueueState>(
    `SELECT
       (SELECT count(*) FROM pending_changes) +
       (SELECT count(*) FROM uploads WHERE NOT is_row_queued) AS pendingCount,
       (SELECT count(*) FROM uploads) AS uploadCount,
       (SELECT count(*) FROM pending_changes
        WHERE ${CHANGE_STATUS_SQL} <> 'pending') +
       (SELECT count(*) FROM uploads
        WHERE NOT is_row_queued AND ${CHANGE_STATUS_SQL} <> 'pending') AS failedCount,
       (SELECT count(*) FROM conflicts) AS conflictCount,
       (SELECT id FROM pending_changes WHERE last_error IS NULL
        ORDER BY sequence DESC LIMIT 1) AS lastUnsentChangeId`,
  );
  return state;
}
