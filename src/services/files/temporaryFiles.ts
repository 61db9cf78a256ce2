import {MINUTE_MS} from '@chartwren/domain';
import type {AppServices, FileSystemAdapter} from '../interfaces';

/** The system viewer does not report that it has closed. */
export const VIEWER_COPY_RETENTION_MS = 5 * MINUTE_MS;

/** Never rejects: a file that cannot be deleted now is deleted at the next app start. */
export function deleteTemporaryFile(
  system: FileSystemAdapter,
  path: string,
): Promise<void> {
  return system.deleteFile(path).catch(() => undefined);
}

/** Calls `operation` with an unused path, and deletes the file afterwards. */
export async function withTemporaryPath(
  system: FileSystemAdapter,
  operation: (path: string) => Promise<void>,
): Promise<void> {
  const path = await system.createTemporaryPath('transfer');
  try {
    await operation(path);
  } finally {
    await deleteTemporaryFile(system, path);
  }
}

/** Deletes `path` when the user returns from another app, or after the retention time. */
export function scheduleViewerCopyDeletion(
  {files, clock, appState}: Pick<AppServices, 'files' | 'clock' | 'appState'>,
  path: string,
): void {
  let wasInBackground = appState.getStatus() === 'background';
  const cancelTimer = clock.setTimeout(deleteCopy, VIEWER_COPY_RETENTION_MS);
  const unsubscribe = appState.subscribe(status => {
    wasInBackground ||= status === 'background';
    if (wasInBackground && status === 'active') {
      deleteCopy();
    }
  });

  function deleteCopy(): void {
    cancelTimer();
    unsubscribe();
    deleteTemporaryFile(files.system, path);
  }
}
