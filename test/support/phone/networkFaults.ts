import type {InternalAxiosRequestConfig} from 'axios';
import {
  createNetworkError,
  respondWithStatus,
  type FakeServices,
  type RequestInterceptor,
} from '../../../dev/fakes';
import {REQUEST_TIMEOUT_MS} from '../../../src/services/api/HttpClient';
import type {TransferRequest} from '../../../src/services/interfaces';

interface Phone {
  services: FakeServices;
}

export function respondWithApiError(
  request: InternalAxiosRequestConfig,
  status: number,
) {
  const body = {code: 'injected_fault', message: `status ${status}`};
  return respondWithStatus(request, status, JSON.stringify(body));
}

/** Makes a pull take one request for every two rows. */
export const limitPageSize: RequestInterceptor = (request, send) => {
  request.params.limit = 2;
  return send();
};

/** Advances the phone's clock until `request` times out. */
export async function exceedTimeout(
  phone: Phone,
  request: InternalAxiosRequestConfig,
): Promise<never> {
  await phone.services.clock.advance(REQUEST_TIMEOUT_MS);
  throw createNetworkError(request);
}

/** Intercepts the next `requestCount` requests to `path`. Returns a function that stops it. */
export function interceptRequests(
  phone: Phone,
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
  phone: Phone,
  path: string,
  interceptor: RequestInterceptor,
) {
  interceptRequests(phone, path, interceptor, 1);
}

/** Answers every request to `path` with 503. Returns a function that stops it. */
export function failRequests(phone: Phone, path: string) {
  return interceptRequests(phone, path, request =>
    respondWithApiError(request, 503),
  );
}

/** Returns a function that removes `interceptor`. */
export function interceptTransfers(
  phone: Phone,
  interceptor: RequestInterceptor,
) {
  return phone.services.network.addInterceptor((request, send) =>
    request.url?.includes('/attachments') ? interceptor(request, send) : send(),
  );
}

/** Makes the next transfer run until it is aborted. Resolves when it starts. */
export function stallNextTransfer(
  {services}: Phone,
  direction: 'upload' | 'download',
) {
  return new Promise<TransferRequest>(resolve => {
    jest.spyOn(services.files.transfer, direction).mockImplementationOnce(
      request =>
        new Promise((_resolve, reject) => {
          request.signal.addEventListener('abort', reject);
          resolve(request);
        }),
    );
  });
}
