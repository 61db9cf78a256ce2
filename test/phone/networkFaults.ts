import type {InternalAxiosRequestConfig} from 'axios';
import {
  createNetworkError,
  respondWithStatus,
  type RequestInterceptor,
} from '../../dev/fakes';
import {REQUEST_TIMEOUT_MS} from '../../src/services/api/HttpClient';
import type {TestPhone} from './TestPhone';

export function respondWithApiError(
  request: InternalAxiosRequestConfig,
  status: number,
) {
  const body = {code: 'injected_fault', message: `status ${status}`};
  return respondWithStatus(request, status, JSON.stringify(body));
}

/** Advances the phone's clock until `request` times out. */
export async function exceedTimeout(
  phone: TestPhone,
  request: InternalAxiosRequestConfig,
): Promise<never> {
  await phone.clock.advance(REQUEST_TIMEOUT_MS);
  throw createNetworkError(request);
}

/** Intercepts the next `requestCount` requests to `path`. Returns a function that stops it. */
export function interceptRequests(
  phone: TestPhone,
  path: string,
  interceptor: RequestInterceptor,
  requestCount = Infinity,
) {
  let remainingCount = requestCount;
  return phone.services.network.addInterceptor((request, send) =>
    request.url === path && remainingCount-- > 0
      ? interceptor(request, send)
      : send(),
  );
}

export function interceptNextRequest(
  phone: TestPhone,
  path: string,
  interceptor: RequestInterceptor,
) {
  interceptRequests(phone, path, interceptor, 1);
}
