import {
  AxiosError,
  getAdapter,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {NetworkAdapter, Unsubscribe} from '../../src/services/interfaces';
import {Listeners} from '../../src/shared/utils/Listeners';

/** Middleware around one request. `send` passes the request on to the server. */
export type RequestInterceptor = (
  request: InternalAxiosRequestConfig,
  send: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

/** Returns the error that axios raises for a request without a response. */
export function createNetworkError(
  request: InternalAxiosRequestConfig,
): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
}

/** Settles as an axios adapter does for a response with `status` and `data`. */
export async function respondWithStatus(
  request: InternalAxiosRequestConfig,
  status: number,
  data: unknown = '',
): Promise<AxiosResponse> {
  const response = {status, statusText: '', data, headers: {}, config: request};
  if (request.validateStatus?.(status) === false) {
    throw new AxiosError(
      `Request failed with status code ${status}`,
      status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE,
      request,
      undefined,
      response,
    );
  }
  return response;
}

/** One phone's connection. `transport` is real HTTP unless a test replaces it. */
export class FakeNetwork implements NetworkAdapter {
  /** Every request sent while online, as `POST /sync/push`. */
  readonly requestLog: string[] = [];
  private isAirplaneModeOn = false;
  private interceptors: RequestInterceptor[] = [];
  private readonly listeners = new Listeners<boolean>();

  constructor(private readonly transport: AxiosAdapter = getAdapter('fetch')) {}

  readonly httpAdapter: AxiosAdapter = async request => {
    this.assertOnline(request);
    this.requestLog.push(`${request.method?.toUpperCase()} ${request.url}`);
    try {
      return await this.sendRequest(request, this.interceptors);
    } finally {
      // A response that arrives in airplane mode is lost.
      this.assertOnline(request);
    }
  };

  async isConnected(): Promise<boolean> {
    return !this.isAirplaneModeOn;
  }

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  setAirplaneMode(isOn: boolean): void {
    if (isOn !== this.isAirplaneModeOn) {
      this.isAirplaneModeOn = isOn;
      this.listeners.emit(!isOn);
    }
  }

  /** Returns a function that removes `interceptor`. */
  addInterceptor(interceptor: RequestInterceptor): Unsubscribe {
    this.interceptors = [...this.interceptors, interceptor];
    return () => {
      this.interceptors = this.interceptors.filter(
        other => other !== interceptor,
      );
    };
  }

  private sendRequest(
    request: InternalAxiosRequestConfig,
    [interceptor, ...remaining]: RequestInterceptor[],
  ): Promise<AxiosResponse> {
    return interceptor
      ? interceptor(request, () => this.sendRequest(request, remaining))
      : this.transport(request);
  }

  private assertOnline(request: InternalAxiosRequestConfig): void {
    if (this.isAirplaneModeOn) {
      throw createNetworkError(request);
    }
  }
}
