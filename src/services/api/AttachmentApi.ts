import {z} from 'zod';
import type {
  AppServices,
  TransferRequest,
  TransferResponse,
} from '../interfaces';
import type {ApiClient} from './ApiClient';
import {NetworkError} from './errors';
import {REQUEST_TIMEOUT_MS} from './HttpClient';
import {parseReply, validateReply} from './parseReply';

const uploadReplySchema = z.object({storage_path: z.string()});

type FileTransfer = Pick<TransferRequest, 'path' | 'onProgress'>;

type TransferControls = Pick<TransferRequest, 'signal' | 'onProgress'>;

/** Transfers an attachment's bytes between a file and the server. */
export class AttachmentApi {
  constructor(
    private readonly client: ApiClient,
    private readonly services: Pick<AppServices, 'clock' | 'files'>,
  ) {}

  async uploadFile(
    attachmentId: string,
    {path, onProgress}: FileTransfer,
  ): Promise<void> {
    const {transfer} = this.services.files;
    const fields = {attachment_id: attachmentId};
    const {status, body} = await this.client.runTransfer(
      '/attachments',
      target =>
        this.runWithIdleTimeout(onProgress, controls =>
          transfer.upload({...target, ...controls, path, fields}),
        ),
    );
    // A captive portal also answers with status 200.
    validateReply(uploadReplySchema, parseReply(status, body));
  }

  async downloadFile(
    attachmentId: string,
    {path, onProgress}: FileTransfer,
  ): Promise<void> {
    const {transfer} = this.services.files;
    await this.client.runTransfer(`/attachments/${attachmentId}`, target =>
      this.runWithIdleTimeout(onProgress, controls =>
        transfer.download({...target, ...controls, path}),
      ),
    );
  }

  /** Aborts `transfer` after REQUEST_TIMEOUT_MS without a further byte. */
  private async runWithIdleTimeout(
    onProgress: FileTransfer['onProgress'],
    transfer: (controls: TransferControls) => Promise<TransferResponse>,
  ): Promise<TransferResponse> {
    const {clock} = this.services;
    const {http} = this.client;
    http.throwIfAborted();
    const controller = new AbortController();
    const abortTransfer = (): void => controller.abort();
    let cancelTimer = clock.setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
    let lastByteCount = 0;

    function handleProgress(byteCount: number): void {
      if (byteCount !== lastByteCount) {
        lastByteCount = byteCount;
        cancelTimer();
        cancelTimer = clock.setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
        onProgress(byteCount);
      }
    }

    http.signal.addEventListener('abort', abortTransfer);
    try {
      return await transfer({
        signal: controller.signal,
        onProgress: handleProgress,
      });
    } catch {
      http.throwIfAborted();
      throw new NetworkError(
        controller.signal.aborted ? 'timeout' : 'unreachable',
      );
    } finally {
      cancelTimer();
      http.signal.removeEventListener('abort', abortTransfer);
    }
  }
}
