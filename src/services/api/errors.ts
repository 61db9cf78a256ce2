import type {ApiErrorCode} from '@chartwren/domain';

/** `invalid_reply`: something other than the API answered, such as a captive portal. */
type NetworkFailureReason = 'unreachable' | 'timeout' | 'invalid_reply';

/** No reply came from the API. The server may still have applied the request. */
export class NetworkError extends Error {
  name = 'NetworkError';

  constructor(
    readonly reason: NetworkFailureReason,
    /** The HTTP status of an invalid reply. */
    readonly status?: number,
  ) {
    super(`API request failed with reason ${reason}`);
  }
}

/** The API answered with its own error body. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    readonly body: Record<string, unknown> = {},
  ) {
    super(`API replied with status ${status} and code ${code}`);
  }
}

/** The account was closed, or its sign-in ended, before the request completed. */
export class RequestAbortedError extends Error {
  name = 'RequestAbortedError';

  constructor() {
    super('API request aborted because the session ended');
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
