import {MAX_ATTACHMENT_BYTES} from '@chartwren/domain';
import {NetworkError, RequestAbortedError} from '../api/errors';

/** The picked file is empty or exceeds MAX_ATTACHMENT_BYTES. */
export class FileSizeError extends Error {
  name = 'FileSizeError';

  constructor(readonly sizeBytes: number) {
    super(
      `sizeBytes ${sizeBytes} is not between 1 and ${MAX_ATTACHMENT_BYTES}`,
    );
  }
}

/** `no_viewer`: no installed app opens the file's type. */
export class FileOpenError extends Error {
  name = 'FileOpenError';

  constructor(readonly reason: 'offline' | 'no_viewer') {
    super(`Opening the file failed with reason ${reason}`);
  }
}

/** Returns true if `error` concerns the connection or the session, not one file. */
export function affectsAllTransfers(error: unknown): boolean {
  return (
    error instanceof RequestAbortedError ||
    (error instanceof NetworkError && error.reason !== 'invalid_reply')
  );
}
