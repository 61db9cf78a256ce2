import {z} from 'zod';
import {ApiError, NetworkError} from './errors';

const errorBodySchema = z.looseObject({code: z.string(), message: z.string()});

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

function parseJson(status: number, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new NetworkError('invalid_reply', status);
  }
}

/**
 * Returns the JSON of a successful reply, or undefined for status 204. Throws
 * `ApiError` for the API's error body and `NetworkError` for any other text.
 */
export function parseReply<Body>(status: number, text: string): Body {
  const body = status === 204 ? undefined : parseJson(status, text);
  if (isSuccessStatus(status)) {
    return body as Body;
  }
  const errorBody = errorBodySchema.safeParse(body);
  throw errorBody.success
    ? new ApiError(status, errorBody.data.code, errorBody.data)
    : new NetworkError('invalid_reply', status);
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
