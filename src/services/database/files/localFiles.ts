import type {Attachment} from '@chartwren/domain';
import type {SqlReader, SqlWriter} from '../Database';

/** What storing or transferring an attachment's bytes needs to know. */
export type FileReference = Pick<Attachment, 'id' | 'size_bytes'>;

/** A counter, because the user can change the clock. */
const NEXT_USE_SEQUENCE_SQL =
  '(SELECT coalesce(max(use_sequence), 0) + 1 FROM local_files)';

export async function hasLocalFile(
  reader: SqlReader,
  attachmentId: string,
): Promise<boolean> {
  const rows = await reader.query(
    'SELECT 1 FROM local_files WHERE attachment_id = ?',
    [attachmentId],
  );
  return rows.length > 0;
}

/** Records that every chunk of `attachmentId` is stored. */
export async function insertLocalFile(
  writer: SqlWriter,
  attachmentId: string,
): Promise<void> {
  await writer.execute(
    'local_files',
    `INSERT INTO local_files (attachment_id, use_sequence)
     VALUES (?, ${NEXT_USE_SEQUENCE_SQL})`,
    [attachmentId],
  );
}

export async function markFileUsed(
  writer: SqlWriter,
  attachmentId: string,
): Promise<void> {
  await writer.execute(
    'local_files',
    `UPDATE local_files SET use_sequence = ${NEXT_USE_SEQUENCE_SQL}
     WHERE attachment_id = ?`,
    [attachmentId],
  );
}

/** A trigger deletes the chunks. */
export async function deleteLocalFile(
  writer: SqlWriter,
  attachmentId: string,
): Promise<void> {
  await writer.execute(
    'local_files',
    'DELETE FROM local_files WHERE attachment_id = ?',
    [attachmentId],
  );
}

/**
 * Returns the local files that the server's row confirms, least recently used first.
 * After a server restore, `synced_at` is null until that row arrives again.
 */
export function listCachedFiles(reader: SqlReader): Promise<FileReference[]> {
  return reader.query(
    `SELECT id, size_bytes
     FROM local_files CROSS JOIN attachments ON id = attachment_id
     WHERE storage_path IS NOT NULL AND synced_at IS NOT NULL
     ORDER BY use_sequence`,
  );
}
