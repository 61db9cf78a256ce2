import type {TokenPair} from '@chartwren/domain';
import type {TransferResponse} from '../interfaces';
import {AuthApi} from './AuthApi';
import {hasErrorCode, hasErrorStatus, RequestAbortedError} from './errors';
import {
  createAuthorizationHeaders,
  type HttpClient,
  type HttpRequest,
} from './HttpClient';
import {assertSuccessStatus} from './parseReply';

/** `expired`: the API refused the refresh token. */
export type SessionEndReason = 'expired' | 'revoked' | 'no_membership';

export interface ApiCredentials {
  tokens: TokenPair;
  /** Runs before the new pair is used, because its first use ends the old pair. */
  saveTokens: (tokens: TokenPair) => Promise<void>;
  onSessionEnd: (reason: SessionEndReason) => void;
}

interface TransferTarget {
  url: string;
  headers: Record<string, string>;
}

/** Sends one account's requests, and handles token refresh and revocation. */
export class ApiClient {
  private tokens: TokenPair;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    readonly http: HttpClient,
    private readonly credentials: ApiCredentials,
  ) {
    this.tokens = credentials.tokens;
  }

  get<Body>(path: string, params?: object): Promise<Body> {
    return this.send({method: 'GET', path, params});
  }

  /** Like `get`, but leaves parsing the reply to the caller. */
  getText(path: string, params?: object): Promise<string> {
    return this.runAuthorized(accessToken =>
      this.http.fetchText({method: 'GET', path, params, accessToken}),
    );
  }

  post<Body>(path: string, body?: object): Promise<Body> {
    return this.send({method: 'POST', path, body});
  }

  patch<Body>(path: string, body: object): Promise<Body> {
    return this.send({method: 'PATCH', path, body});
  }

  /**
   * Runs a file transfer to `path`, and again after a token refresh. `transfer`
   * owns its timeout and its rejections. An error reply rejects as in `get`.
   */
  runTransfer(
    path: string,
    transfer: (target: TransferTarget) => Promise<TransferResponse>,
  ): Promise<TransferResponse> {
    return this.runAuthorized(async accessToken => {
      const response = await transfer({
        url: this.http.baseUrl + path,
        headers: createAuthorizationHeaders(accessToken),
      });
      assertSuccessStatus(response.status, response.body);
      return response;
    });
  }

  /**
   * Calls `request` with the access token. If the reply ends the session, it
   * calls `onSessionEnd` and rejects with `RequestAbortedError`.
   */
  async runAuthorized<Result>(
    request: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    this.http.throwIfAborted();
    try {
      return await this.runWithRefresh(request);
    } catch (error) {
      if (hasErrorCode(error, 'revoked')) {
        this.endSession('revoked');
      }
      if (hasErrorCode(error, 'no_membership')) {
        this.endSession('no_membership');
      }
      throw error;
    }
  }

  private send<Body>(request: HttpRequest): Promise<Body> {
    return this.runAuthorized(accessToken =>
      this.http.send({...request, accessToken}),
    );
  }

  private async runWithRefresh<Result>(
    request: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const sentTokens = this.tokens;
    try {
      return await request(sentTokens.access_token);
    } catch (error) {
      if (!hasErrorStatus(error, 401)) {
        throw error;
      }
    }
    if (this.tokens === sentTokens) {
      this.pendingRefresh ??= this.refreshTokens();
      await this.pendingRefresh;
    }
    return request(this.tokens.access_token);
  }

  private async refreshTokens(): Promise<void> {
    try {
      const tokens = await new AuthApi(this.http).refreshTokens(this.tokens);
      this.http.throwIfAborted();
      await this.credentials.saveTokens(tokens);
      this.tokens = tokens;
    } catch (error) {
      if (hasErrorStatus(error, 401)) {
        this.endSession('expired');
      }
      throw error;
    } finally {
      this.pendingRefresh = null;
    }
  }

  private endSession(reason: SessionEndReason): never {
    this.credentials.onSessionEnd(reason);
    throw new RequestAbortedError();
  }
}
