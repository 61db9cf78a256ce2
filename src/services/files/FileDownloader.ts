import {MINUTE_MS} from '@chartwren/domain';
import {NetworkError} from '../api/errors';
import {
  hasLocalFile,
  insertLocalFile,
  type FileReference,
} from '../database/files/localFiles';
import {evictFiles, listPrefetchFiles} from './fileCache';
import type {FileContext} from './fileContext';
import {affectsAllTransfers, FileOpenError} from './fileErrors';
import {withTemporaryPath} from './temporaryFiles';

/** Keeps a file that fails on its own from being downloaded at every sync. */
export const PREFETCH_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Downloads files into the cache. */
export class FileDownloader {
  private readonly downloadsById = new Map<string, Promise<void>>();
  private readonly retryTimesById = new Map<string, number>();

  constructor(private readonly context: FileContext) {}

  /** Resolves when `file` is on the phone. Concurrent callers share one download. */
  ensureDownloaded(file: FileReference): Promise<void> {
    const download =
      this.downloadsById.get(file.id) ??
      this.downloadIfMissing(file).finally(() =>
        this.downloadsById.delete(file.id),
      );
    this.downloadsById.set(file.id, download);
    return download;
  }

  /** Downloads the missing prefetch files, and checks `shouldStop` after each. */
  async prefetchFiles(shouldStop: () => boolean): Promise<void> {
    const nowMs = this.context.services.clock.getMonotonicTime();
    const files = await listPrefetchFiles(this.context);
    const dueFiles = files.filter(
      file =>
        !file.is_local && (this.retryTimesById.get(file.id) ?? 0) <= nowMs,
    );
    for (const file of dueFiles) {
      await this.prefetchFile(file);
      if (shouldStop()) {
        return;
      }
    }
  }

  private async prefetchFile(file: FileReference): Promise<void> {
    try {
      await this.ensureDownloaded(file);
    } catch (error) {
      if (affectsAllTransfers(error) || error instanceof FileOpenError) {
        throw error;
      }
      const nowMs = this.context.services.clock.getMonotonicTime();
      this.retryTimesById.set(file.id, nowMs + PREFETCH_RETRY_DELAY_MS);
    }
  }

  private async downloadIfMissing(file: FileReference): Promise<void> {
    const {services, database, api, store, progress} = this.context;
    const {system} = services.files;
    if (await hasLocalFile(database, file.id)) {
      return;
    }
    if (!(await services.network.isConnected())) {
      throw new FileOpenError('offline');
    }
    await progress.trackTransfer(file, onProgress =>
      withTemporaryPath(system, async path => {
        await api.downloadFile(file.id, {path, onProgress});
        if ((await system.getSize(path)) !== file.size_bytes) {
          throw new NetworkError('invalid_reply');
        }
        await evictFiles(this.context, file.size_bytes);
        await store.importFile(file, path, () =>
          insertLocalFile(database, file.id),
        );
      }),
    );
  }
}
