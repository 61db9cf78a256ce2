import {NetworkError, RequestAbortedError} from '../api/errors';
import {
  listUploads,
  markUploaded,
  recordUploadFailure,
  type Upload,
} from '../database/files/uploadQueue';
import {isRefusedRequest, toSyncFailure} from '../sync/syncErrors';
import type {FileContext} from './fileContext';
import {affectsAllTransfers} from './fileErrors';
import {withTemporaryPath} from './temporaryFiles';

/** Status 404 is no refusal: a restored server gets the row at the next sync. */
function isRefusal(error: unknown): boolean {
  const isProxySizeLimit =
    error instanceof NetworkError && error.status === 413;
  return isProxySizeLimit || isRefusedRequest(error);
}

function uploadFile(
  {services, database, api, store, progress}: FileContext,
  upload: Upload,
): Promise<void> {
  return progress.trackTransfer(upload, async onProgress => {
    await withTemporaryPath(services.files.system, async path => {
      await store.exportFile(upload, path);
      await api.uploadFile(upload.id, {path, onProgress});
    });
    await database.transaction(transaction =>
      markUploaded(transaction, upload.id),
    );
  });
}

/** Attempts each upload once, except rejected ones. Stops if the connection fails. */
export async function uploadFiles(context: FileContext): Promise<void> {
  const uploads = await listUploads(context.database);
  for (const upload of uploads.filter(({status}) => status !== 'rejected')) {
    try {
      await uploadFile(context, upload);
    } catch (error) {
      if (!(error instanceof RequestAbortedError)) {
        const reason = isRefusal(error)
          ? 'request_refused'
          : toSyncFailure(error);
        await recordUploadFailure(context.database, upload.id, reason);
      }
      if (affectsAllTransfers(error)) {
        return;
      }
    }
  }
}
