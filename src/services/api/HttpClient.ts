import {SECOND_MS} from '@chartwren/domain';
import axios, {type AxiosInstance, type AxiosResponse} from 'axios';
import type {AppServices, Clock} from '../interfaces';
import {NetworkError, RequestAbortedError} from './errors';
import {assertSuccessStatus, parseReply} from './parseReply';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export type HttpServices = Pick<
  AppServices,
  'configuration' | 'clock' | 'network'
>;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PATCH';
  path: string;
  /** Query parameters. An undefined value is left out. */
  params?: object;
  body?: object;
  accessToken?: string;
}

export function createAuthorizationHeaders(
  accessToken?: string,
): Record<string, string> {
  return accessToken ? {Authorization: `Bearer ${accessToken}`} : {};
}

/** Sends JSON requests to the API. It stores and refreshes no token. */
export class HttpClient {
  readonly baseUrl: string;
  private readonly clock: Clock;
  private readonly instance: AxiosInstance;

  /** `signal` aborts every current and later request. */
  constructor(services: HttpServices, readonly signal: AbortSignal) {
    this.baseUrl = services.configuration.apiUrl;
    this.clock = services.clock;
    this.instance = axios.create({
      baseURL: this.baseUrl,
      adapter: services.network.httpAdapter,
      // parseReply reads the status and the text of every reply.
      responseType: 'text',
      transformResponse: [],
      validateStatus: null,
    });
  }

  async send<Body>(request: HttpRequest): Promise<Body> {
    const {status, data} = await this.fetchResponse(request);
    return parseReply(status, data);
  }

  /** Like `send`, but returns the text of a successful reply without parsing it. */
  async fetchText(request: HttpRequest): Promise<string> {
    const {status, data} = await this.fetchResponse(request);
    assertSuccessStatus(status, data);
    return data;
  }

  /**
   * Aborts `request` REQUEST_TIMEOUT_MS after its start or its last `restartTimer`
   * call. Rejects with `NetworkError` or `RequestAbortedError`.
   */
  async runWithTimeout<Result>(
    request: (signal: AbortSignal, restartTimer: () => void) => Promise<Result>,
  ): Promise<Result> {
    this.throwIfAborted();
    const {clock} = this;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let cancelTimer = clock.setTimeout(abortRequest, REQUEST_TIMEOUT_MS);

    function restartTimer(): void {
      cancelTimer();
      cancelTimer = clock.setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    }

    this.signal.addEventListener('abort', abortRequest);
    try {
      return await request(controller.signal, restartTimer);
    } catch {
      this.throwIfAborted();
      throw new NetworkError(
        controller.signal.aborted ? 'timeout' : 'unreachable',
      );
    } finally {
      cancelTimer();
      this.signal.removeEventListener('abort', abortRequest);
    }
  }

  throwIfAborted(): void {
    if (this.signal.aborted) {
      throw new RequestAbortedError();
    }
  }

  private fetchResponse(request: HttpRequest): Promise<AxiosResponse<string>> {
    return this.runWithTimeout(signal =>
      this.instance.request({
        method: request.method,
        url: request.path,
        params: request.params,
        data: request.body,
        headers: createAuthorizationHeaders(request.accessToken),
        signal,
      }),
    );
  }
}
