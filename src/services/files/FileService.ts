import {
  getViewerFileName,
  MAX_ATTACHMENT_BYTES,
  normalizeFileMetadata,
  type Attachment,
} from '@chartwren/domain';
import {Mutex} from 'async-mutex';
import {v7 as generateUuid} from 'uuid';
import type {ApiClient} from '../api/ApiClient';
import {AttachmentApi} from '../api/AttachmentApi';
import {deleteIncompleteFiles} from '../database/files/fileChunks';
import {markFileUsed} from '../database/files/localFiles';
import type {AttachmentRepository} from '../database/repositories/AttachmentRepository';
import type {PickedFile} from '../interfaces';
import {ChunkStore} from './ChunkStore';
import {evictFiles} from './fileCache';
import type {FileContext} from './fileContext';
import {FileDownloader} from './FileDownloader';
import {FileOpenError, FileSizeError} from './fileErrors';
import {
  deleteTemporaryFile,
  scheduleViewerCopyDeletion,
} from './temporaryFiles';
import {TransferProgress} from './TransferProgress';
import {uploadFiles} from './uploadFiles';

interface FileServiceOptions
  extends Pick<FileContext, 'services' | 'database' | 'clinicId'> {
  client: ApiClient;
  attachments: AttachmentRepository;
}

/**
 * Attaches, transfers and opens one account's files. Its work stops when the
 * account's API client is aborted and its database is closed.
 */
export class FileService {
  readonly progress = new TransferProgress();
  private readonly context: FileContext;
  private readonly attachments: AttachmentRepository;
  private readonly downloader: FileDownloader;
  private readonly transferMutex = new Mutex();
  private queuedRun: Promise<void> | null = null;

  constructor({
    client,
    attachments,
    services,
    database,
    clinicId,
  }: FileServiceOptions) {
    this.attachments = attachments;
    this.context = {
      services,
      database,
      clinicId,
      api: new AttachmentApi(client, services.files.transfer),
      store: new ChunkStore(database, services.files.system),
      progress: this.progress,
    };
    this.downloader = new FileDownloader(this.context);
  }

  /** Deletes what an interrupted copy left. On failure, the next start tries again. */
  async start(): Promise<void> {
    await deleteIncompleteFiles(this.context.database).catch(() => undefined);
  }

  /**
   * Stores `file` on a visit, and deletes the picker's copy whatever the outcome.
   * `defaultStem` names a file without a name. Rejects with `FileSizeError`.
   */
  async attachFile(
    visitId: string,
    file: PickedFile,
    defaultStem: string,
  ): Promise<Attachment> {
    const {system} = this.context.services.files;
    try {
      const sizeBytes = await system.getSize(file.path);
      if (sizeBytes === 0 || sizeBytes > MAX_ATTACHMENT_BYTES) {
        throw new FileSizeError(sizeBytes);
      }
      const values = {
        ...normalizeFileMetadata(file, defaultStem),
        id: generateUuid(),
        visit_id: visitId,
        size_bytes: sizeBytes,
      };
      return await this.context.store.importFile(values, file.path, () =>
        this.attachments.create(values),
      );
    } finally {
      await deleteTemporaryFile(system, file.path);
    }
  }

  /**
   * Uploads waiting files, then prefetches. Resolves after a run that starts
   * later, which waiting callers share. Never rejects: the next call retries.
   */
  transferFiles(): Promise<void> {
    this.queuedRun ??= this.transferMutex.runExclusive(async () => {
      this.queuedRun = null;
      await this.runTransfers().catch(() => undefined);
    });
    return this.queuedRun;
  }

  /** A `data:` URI reaches neither the file system nor an image disk cache. */
  async readDataUri(attachment: Attachment): Promise<string> {
    await this.prepareFile(attachment);
    const base64 = await this.context.store.readBase64(attachment);
    return `data:${attachment.mime};base64,${base64}`;
  }

  /** `shouldOpen` is checked when the file is ready, which can be much later. */
  async openInSystemViewer(
    attachment: Attachment,
    shouldOpen: () => boolean = () => true,
  ): Promise<void> {
    const {services, store} = this.context;
    const {system, viewer} = services.files;
    await this.prepareFile(attachment);
    const path = await system.createTemporaryPath(
      getViewerFileName(attachment),
    );
    try {
      await store.exportFile(attachment, path);
      if (!shouldOpen()) {
        return await deleteTemporaryFile(system, path);
      }
      if (!(await viewer.openFile(path, attachment.mime))) {
        throw new FileOpenError('no_viewer');
      }
      scheduleViewerCopyDeletion(services, path);
    } catch (error) {
      await deleteTemporaryFile(system, path);
      throw error;
    }
  }

  private async prepareFile(attachment: Attachment): Promise<void> {
    await this.downloader.ensureDownloaded(attachment);
    // A full disk must not keep a stored file from opening.
    await markFileUsed(this.context.database, attachment.id).catch(
      () => undefined,
    );
  }

  private async runTransfers(): Promise<void> {
    if (await this.context.services.network.isConnected()) {
      await uploadFiles(this.context);
      await evictFiles(this.context);
      // The queued run continues the prefetch, after any new uploads.
      await this.downloader.prefetchFiles(() => this.queuedRun !== null);
    }
  }
}
