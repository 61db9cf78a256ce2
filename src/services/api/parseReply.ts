import {z} from 'zod';
import {ApiError, NetworkError} from './errors';

const errorBodySchema = z.looseObject({code: z.string(), message: z.string()});

function parseJson(status: number, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new NetworkError('invalid_reply', status);
  }
}

/**
 * Unless `status` is 2xx, throws `ApiError` for the API's error body and
 * `NetworkError` for any other `text`.
 */
export function assertSuccessStatus(status: number, text: string): void {
  if (status >= 200 && status < 300) {
    return;
  }
  const errorBody = errorBodySchema.safeParse(parseJson(status, text));
  throw errorBody.success
    ? new ApiError(status, errorBody.data.code, errorBody.data)
    : new NetworkError('invalid_reply', status);
}

/** Returns the JSON of a successful reply, or undefined for status 204. */
export function parseReply<Body>(status: number, text: string): Body {
  assertSuccessStatus(status, text);
  return (status === 204 ? undefined : parseJson(status, text)) as Body;
}

/** Returns `body` parsed by `schema`. Throws `NetworkError` for another shape. */
export function validateReply<Body>(
  schema: z.ZodType<Body>,
  body: unknown,
): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new NetworkError('invalid_reply');
  }
  return result.data;
}
