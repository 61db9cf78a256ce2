import {z} from 'zod';
import type {
  FileTransferAdapter,
  TransferRequest,
  TransferResponse,
} from '../interfaces';
import type {ApiClient} from './ApiClient';
import {parseReply, validateReply} from './parseReply';

const uploadReplySchema = z.object({storage_path: z.string()});

type FileTransfer = Pick<TransferRequest, 'path' | 'onProgress'>;

type TransferControls = Pick<TransferRequest, 'signal' | 'onProgress'>;

/** Transfers an attachment's bytes between a file and the server. */
export class AttachmentApi {
  constructor(
    private readonly client: ApiClient,
    private readonly adapter: FileTransferAdapter,
  ) {}

  async uploadFile(
    attachmentId: string,
    {path, onProgress}: FileTransfer,
  ): Promise<void> {
    const fields = {attachment_id: attachmentId};
    const {status, body} = await this.client.runTransfer(
      '/attachments',
      target =>
        this.runWithIdleTimeout(onProgress, controls =>
          this.adapter.upload({...target, ...controls, path, fields}),
        ),
    );
    // A captive portal also answers with status 200.
    validateReply(uploadReplySchema, parseReply(status, body));
  }

  async downloadFile(
    attachmentId: string,
    {path, onProgress}: FileTransfer,
  ): Promise<void> {
    await this.client.runTransfer(`/attachments/${attachmentId}`, target =>
      this.runWithIdleTimeout(onProgress, controls =>
        this.adapter.download({...target, ...controls, path}),
      ),
    );
  }

  /** Aborts `transfer` after REQUEST_TIMEOUT_MS without a further byte. */
  private runWithIdleTimeout(
    onProgress: FileTransfer['onProgress'],
    transfer: (controls: TransferControls) => Promise<TransferResponse>,
  ): Promise<TransferResponse> {
    let lastByteCount = 0;
    return this.client.http.runWithTimeout((signal, restartTimer) =>
      transfer({
        signal,
        onProgress(byteCount) {
          if (byteCount !== lastByteCount) {
            lastByteCount = byteCount;
            restartTimer();
            onProgress(byteCount);
          }
        },
      }),
    );
  }
}
