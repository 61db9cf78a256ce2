import type {Change, PushErrorReason} from '@chartwren/domain';
import type {SqlValue} from '../../interfaces';
import type {SyncFailure} from '../../sync/syncState';
import type {SqlReader} from '../Database';

export const MAX_ATTEMPT_COUNT = 5;

/** `request_refused`: a push of this change alone got status 400 or 413. */
export type RejectionReason = PushErrorReason | 'request_refused';

export type NewChange = Omit<Change, 'id'> & {patient_id: string};

export interface PendingChange extends NewChange {
  id: string;
  attempts: number;
  last_error: RejectionReason | SyncFailure | null;
  /** A `failed` change is still sent by every sync; a `rejected` one is not. */
  status: 'pending' | 'failed' | 'rejected';
}

export const CHANGE_STATUS_SQL = `CASE
  WHEN is_rejected THEN 'rejected'
  WHEN attempts >= ${MAX_ATTEMPT_COUNT} THEN 'failed'
  ELSE 'pending' END`;

/** Returns the changes that match the SQL `condition`, in queue order. */
export async function selectChanges(
  reader: SqlReader,
  condition = 'true',
  parameters?: SqlValue[],
): Promise<PendingChange[]> {
  const rows = await reader.query<
    Omit<PendingChange, 'payload'> & {payload: string}
  >(
    `SELECT id, table_name AS "table", row_id, patient_id, op, payload,
       created_at, attempts, last_error, ${CHANGE_STATUS_SQL} AS status
     FROM pending_changes WHERE ${condition} ORDER BY sequence`,
    parameters,
  );
  return rows.map(row => ({...row, payload: JSON.parse(row.payload)}));
}
