import type {Attachment} from '@chartwren/domain';
import type {Queryable} from '../database/pool';
import {withTransaction} from '../database/transaction';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../errors';
import {allocateSyncTimestamp} from '../sync/syncTimestamps';
import type {TemporaryFile} from './FileStore';

export async function getAttachment(
  database: Queryable,
  clinicId: string,
  attachmentId: string,
): Promise<Attachment> {
  const {rows} = await database.query<Attachment>(
    'SELECT * FROM attachments WHERE clinic_id = $1 AND id = $2',
    [clinicId, attachmentId],
  );
  if (rows.length === 0) {
    throw new ApiError(
      404,
      'not_found',
      `attachment ${attachmentId} does not exist`,
    );
  }
  return rows[0];
}

export function checkFileSize(
  file: TemporaryFile,
  expectedBytes: number,
): void {
  if (file.sizeBytes !== expectedBytes) {
    throw new ApiError(
      400,
      'size_mismatch',
      `file has ${file.sizeBytes} bytes, but size_bytes is ${expectedBytes}`,
    );
  }
}

export function getStoragePath(attachment: Attachment): string {
  return attachment.storage_path ?? `${attachment.clinic_id}/${attachment.id}`;
}

export async function markUploaded(
  {pool, clock}: Pick<ServerDependencies, 'pool' | 'clock'>,
  attachment: Attachment,
): Promise<void> {
  if (attachment.upload_state === 'uploaded') {
    return;
  }
  const {id, clinic_id: clinicId} = attachment;
  await withTransaction(pool, async client => {
    const syncedAt = await allocateSyncTimestamp(client, clinicId, clock.now());
    await client.query(
      `UPDATE attachments
       SET storage_path = $3, upload_state = 'uploaded', synced_at = $4
       WHERE clinic_id = $1 AND id = $2`,
      [clinicId, id, getStoragePath(attachment), syncedAt],
    );
  });
}

/** Makes `file` durable, then marks the row uploaded. Returns its `storage_path`. */
export async function storeAttachmentFile(
  dependencies: Pick<ServerDependencies, 'pool' | 'clock'>,
  attachment: Attachment,
  file: TemporaryFile,
): Promise<string> {
  checkFileSize(file, attachment.size_bytes);
  const storagePath = getStoragePath(attachment);
  await file.persist(storagePath);
  await markUploaded(dependencies, attachment);
  return storagePath;
}
