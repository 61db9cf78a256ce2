import type {PushResult, UnvalidatedChange} from '@chartwren/domain';
import type {ServerDependencies} from '../dependencies';
import {getAttachment, getStoragePath, markUploaded} from './attachments';

/**
 * A restored database can be older than the file store, and the uploading phone may
 * no longer have the file. Marks each restored attachment uploaded if its file is stored.
 */
export async function relinkRestoredFiles(
  dependencies: Pick<ServerDependencies, 'pool' | 'clock' | 'fileStore'>,
  changes: UnvalidatedChange[],
  results: PushResult[],
): Promise<void> {
  const {pool, fileStore} = dependencies;
  const restoredRows = changes.flatMap(({table, op}, index) =>
    table === 'attachments' && op === 'restore' ? results[index].row ?? [] : [],
  );
  for (const row of restoredRows) {
    const attachment = await getAttachment(pool, row.clinic_id, row.id);
    const storedBytes = await fileStore.getFileSize(getStoragePath(attachment));
    if (storedBytes === attachment.size_bytes) {
      await markUploaded(dependencies, attachment);
    }
  }
}
