import type {ApiErrorCode} from '@chartwren/domain';
import type {ErrorRequestHandler} from 'express';
import type {z} from 'zod';
import {isConnectionError} from './database/pool';

/** An error that the client receives as `{code, message, ...details}`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ApiErrorCode;
  readonly details: object;

  constructor(
    status: number,
    code: ApiErrorCode,
    message: string,
    details: object = {},
  ) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** Returns the parsed `value`, or throws a 400 that names the first invalid field. */
export function parseRequest<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    const location = path.join('.') || 'request';
    throw new ApiError(400, 'invalid_request', `${location}: ${message}`);
  }
  return result.data;
}

function toApiError(
  error: Error & {status?: number; limit?: number},
): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parser put the HTTP status on their errors.
  if (error.status === 413) {
    return new ApiError(
      413,
      'payload_too_large',
      `The body exceeds ${error.limit} bytes`,
    );
  }
  if (error.status !== undefined && error.status < 500) {
    return new ApiError(400, 'invalid_request', 'The URL or body is malformed');
  }
  return isConnectionError(error)
    ? new ApiError(503, 'unavailable', 'The database is unavailable')
    : new ApiError(500, 'internal_error', 'The request failed unexpectedly');
}

export const handleError: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const {status, code, message, details} = toApiError(error);
  if (status >= 500) {
    // The request logger adds it to the request's log line.
    response.err = error;
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }
  response
    .status(status)
    .type('json')
    .json({code, message, ...details});
};
