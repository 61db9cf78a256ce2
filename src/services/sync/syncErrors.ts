import {
  ApiError,
  hasErrorCode,
  hasErrorStatus,
  NetworkError,
} from '../api/errors';
import {isStorageFullError} from '../database/storageErrors';
import type {SyncFailure} from './syncState';

export function isServerRestoredError(error: unknown): error is ApiError {
  return hasErrorCode(error, 'server_restored');
}

/** Returns true if `error` means that a request was sent and failed. */
export function isFailedRequest(error: unknown): boolean {
  const wasSent = error instanceof NetworkError || error instanceof ApiError;
  return wasSent && !isServerRestoredError(error);
}

/** Returns true if the API would refuse the same request again. */
export function isRefusedRequest(error: unknown): boolean {
  return hasErrorStatus(error, 400) || hasErrorStatus(error, 413);
}

export function toSyncFailure(error: unknown): SyncFailure {
  if (error instanceof NetworkError) {
    return error.reason;
  }
  if (error instanceof ApiError) {
    return 'server_error';
  }
  return isStorageFullError(error) ? 'storage_full' : 'unexpected';
}
