import type {SqlReader, SqlWriter} from '../Database';
import {CHANGE_STATUS_SQL, type PendingChange} from '../queue/pendingChange';
import type {FileReference} from './localFiles';

/** A file that the server lacks. It has a change's fields and retry rules. */
export type Upload = Omit<PendingChange, 'op' | 'payload'> &
  FileReference & {op: 'upload'};

const CLEAR_FAILURE_SQL =
  'UPDATE local_files SET attempts = 0, last_error = NULL, is_rejected = 0';

/**
 * Returns the uploads whose row has been pushed. Those with the fewest attempts
 * come first, so that one failing file does not block the others.
 */
export function listUploads(reader: SqlReader): Promise<Upload[]> {
  return reader.query(
    `SELECT id, 'attachments' AS "table", id AS row_id, patient_id,
       'upload' AS op, updated_at AS created_at, size_bytes, attempts,
       last_error, ${CHANGE_STATUS_SQL} AS status
     FROM uploads WHERE NOT is_row_queued ORDER BY attempts, use_sequence`,
  );
}

/** Leaves `storage_path` null until a pull brings the server's row. */
export async function markUploaded(
  transaction: SqlWriter,
  attachmentId: string,
): Promise<void> {
  await transaction.execute(
    'attachments',
    "UPDATE attachments SET upload_state = 'uploaded' WHERE id = ?",
    [attachmentId],
  );
  await transaction.execute(
    'local_files',
    `${CLEAR_FAILURE_SQL} WHERE attachment_id = ?`,
    [attachmentId],
  );
}

/** Queues again the uploads that no pull has confirmed. */
export async function requeueUnconfirmedUploads(
  writer: SqlWriter,
): Promise<void> {
  await writer.execute(
    'attachments',
    "UPDATE attachments SET upload_state = 'pending' WHERE storage_path IS NULL",
  );
}

export async function recordUploadFailure(
  writer: SqlWriter,
  attachmentId: string,
  reason: Upload['last_error'],
): Promise<void> {
  await writer.execute(
    'local_files',
    `UPDATE local_files
     SET attempts = attempts + 1, last_error = ?, is_rejected = ?
     WHERE attachment_id = ?`,
    [reason, Number(reason === 'request_refused'), attachmentId],
  );
}

export async function retryFailedUploads(writer: SqlWriter): Promise<void> {
  await writer.execute(
    'local_files',
    `${CLEAR_FAILURE_SQL} WHERE ${CHANGE_STATUS_SQL} <> 'pending'`,
  );
}
