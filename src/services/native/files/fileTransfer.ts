import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import type {
  FileTransferAdapter,
  TransferRequest,
  TransferResponse,
  UploadRequest,
} from '../../interfaces';
import {deleteFile, withTemporaryFile} from './fileSystem';

const {fs} = BlobUtil;

const HTTP_OK = 200;

/** A compressed reply has no Content-Length, and Android then reports no progress. */
const DOWNLOAD_HEADERS = {'Accept-Encoding': 'identity'};

/** Starts a request, cancels it when `signal` aborts, and resolves its HTTP status. */
async function runRequest(
  signal: AbortSignal,
  startRequest: () => StatefulPromise<FetchBlobResponse>,
): Promise<number> {
  if (signal.aborted) {
    throw new Error('signal was aborted before the transfer started');
  }
  const task = startRequest();
  const cancelTask = (): void => {
    task.cancel();
  };
  signal.addEventListener('abort', cancelTask);
  try {
    return (await task).info().status;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

async function uploadFile(request: UploadRequest): Promise<TransferResponse> {
  const {url, headers, path, fields, signal, onProgress} = request;
  // Android would send a missing file as an empty part.
  if (!(await fs.exists(path))) {
    throw new Error('request.path of the upload does not exist');
  }
  const parts = [
    ...Object.entries(fields).map(([name, data]) => ({name, data})),
    // blob-util does not escape `filename`, so it is never the user's text.
    {name: 'file', filename: 'upload', data: BlobUtil.wrap(path)},
  ];
  // For a reply kept in memory, Android sends the status in a separate event,
  // which can arrive after the result. A reply written to a file includes it.
  return withTemporaryFile(async replyPath => {
    const status = await runRequest(signal, () =>
      BlobUtil.config({path: replyPath})
        .fetch('POST', url, headers, parts)
        .uploadProgress(sentBytes => onProgress(sentBytes)),
    );
    return {status, body: await fs.readFile(replyPath, 'utf8')};
  });
}

/** Only a complete, successful reply reaches `request.path`. */
function downloadFile(request: TransferRequest): Promise<TransferResponse> {
  const {url, headers, path, signal, onProgress} = request;
  return withTemporaryFile(async replyPath => {
    const status = await runRequest(signal, () =>
      BlobUtil.config({path: replyPath})
        .fetch('GET', url, {...headers, ...DOWNLOAD_HEADERS})
        .progress(receivedBytes => onProgress(receivedBytes)),
    );
    if (status !== HTTP_OK) {
      return {status, body: await fs.readFile(replyPath, 'utf8')};
    }
    await deleteFile(path);
    await fs.mv(replyPath, path);
    return {status, body: ''};
  });
}

export const fileTransfer: FileTransferAdapter = {
  upload: uploadFile,
  download: downloadFile,
};
