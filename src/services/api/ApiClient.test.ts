import type {AxiosAdapter} from 'axios';
import {
  createFakeServices,
  createNetworkError,
  flushPromises,
  respondWithStatus,
} from '../../../dev/fakes';
import {ApiClient} from './ApiClient';
import {RequestAbortedError} from './errors';
import {HttpClient, REQUEST_TIMEOUT_MS} from './HttpClient';

const OLD_TOKENS = {access_token: 'old-access', refresh_token: 'old-refresh'};
const NEW_TOKENS = {access_token: 'new-access', refresh_token: 'new-refresh'};
const PORTAL_PAGE = '<html><body>Sign in to Clinic Guest Wi-Fi</body></html>';

function buildErrorBody(code: string) {
  return JSON.stringify({code, message: code});
}

function createResponder(status: number, text: string): AxiosAdapter {
  return request => respondWithStatus(request, status, text);
}

const failRequest: AxiosAdapter = request =>
  Promise.reject(createNetworkError(request));

const waitForAbort: AxiosAdapter = request =>
  new Promise((_resolve, reject) =>
    request.signal?.addEventListener?.('abort', reject),
  );

/** Returns a transport that accepts only NEW_TOKENS. */
function requireRefresh(
  refresh = createResponder(200, JSON.stringify(NEW_TOKENS)),
): AxiosAdapter {
  return request => {
    if (request.url === '/auth/refresh') {
      return refresh(request);
    }
    return request.headers.Authorization === 'Bearer new-access'
      ? respondWithStatus(request, 200, '{"ok":true}')
      : respondWithStatus(request, 401, buildErrorBody('invalid_token'));
  };
}

function createClient(transport: AxiosAdapter) {
  const services = createFakeServices({
    transport,
    apiUrl: 'https://api.example',
  });
  const controller = new AbortController();
  const credentials = {
    tokens: OLD_TOKENS,
    saveTokens: jest.fn(),
    onSessionEnd: jest.fn(),
  };
  const client = new ApiClient(
    new HttpClient(services, controller.signal),
    credentials,
  );
  return {client, controller, ...services, ...credentials};
}

describe('a request', () => {
  it('rejects with the status and code of an API error', async () => {
    const {client} = createClient(
      createResponder(409, buildErrorBody('last_head')),
    );

    await expect(client.get('/staff')).rejects.toMatchObject({
      name: 'ApiError',
      status: 409,
      code: 'last_head',
    });
  });

  it('times out after 15 seconds', async () => {
    const {client, clock} = createClient(waitForAbort);
    const onError = jest.fn();
    client.get('/sync').catch(onError);

    await clock.advance(REQUEST_TIMEOUT_MS - 1);
    expect(onError).not.toHaveBeenCalled();
    await clock.advance(1);

    expect(onError.mock.calls).toMatchObject([[{reason: 'timeout'}]]);
  });

  it("is aborted by the account's signal", async () => {
    const {client, controller} = createClient(waitForAbort);
    const reply = client.get('/sync');
    await flushPromises();

    controller.abort();

    await expect(reply).rejects.toThrow(RequestAbortedError);
  });

  it.each([
    [200, PORTAL_PAGE],
    [200, ''],
    [401, PORTAL_PAGE],
    [403, PORTAL_PAGE],
    [511, PORTAL_PAGE],
    [401, '{"error":"unauthorized"}'],
  ])(
    'treats status %i with body "%s" as a network failure',
    async (status, text) => {
      const {client, onSessionEnd} = createClient(
        createResponder(status, text),
      );

      await expect(client.get('/sync')).rejects.toMatchObject({
        reason: 'invalid_reply',
      });
      expect(onSessionEnd).not.toHaveBeenCalled();
    },
  );

  it.each(['revoked', 'no_membership'])(
    'ends the session on 403 %s',
    async code => {
      const {client, onSessionEnd} = createClient(
        createResponder(403, buildErrorBody(code)),
      );

      await expect(client.get('/sync')).rejects.toThrow(RequestAbortedError);
      expect(onSessionEnd.mock.calls).toEqual([[code]]);
    },
  );
});

describe('token refresh', () => {
  it('runs once for concurrent 401 replies', async () => {
    const {client, saveTokens} = createClient(requireRefresh());

    const replies = await Promise.all([
      client.get('/sync'),
      client.get('/staff'),
    ]);

    expect(replies).toEqual([{ok: true}, {ok: true}]);
    expect(saveTokens.mock.calls).toEqual([[NEW_TOKENS]]);
  });

  it('is not repeated for a 401 that arrives after it', async () => {
    const {client, network, saveTokens} = createClient(requireRefresh());
    const removeInterceptor = network.addInterceptor(async (_request, send) => {
      removeInterceptor();
      await client.get('/staff');
      return send();
    });

    await client.get('/sync');

    expect(saveTokens).toHaveBeenCalledTimes(1);
  });

  it('does not use tokens that could not be stored', async () => {
    const {client, network, saveTokens} = createClient(requireRefresh());
    saveTokens.mockRejectedValue(new Error('keychain is locked'));

    await expect(client.get('/sync')).rejects.toThrow('keychain is locked');
    expect(network.requestLog).toEqual(['GET /sync', 'POST /auth/refresh']);
  });

  it.each([
    [401, 'invalid_token', 'expired'],
    [403, 'revoked', 'revoked'],
  ])(
    'ends the session when refused with %i %s',
    async (status, code, reason) => {
      const {client, onSessionEnd} = createClient(
        requireRefresh(createResponder(status, buildErrorBody(code))),
      );

      await expect(client.get('/sync')).rejects.toThrow(RequestAbortedError);
      expect(onSessionEnd.mock.calls).toEqual([[reason]]);
    },
  );

  it.each([
    ['a network failure', failRequest],
    ['a server error', createResponder(500, buildErrorBody('internal_error'))],
    ["a captive portal's 401", createResponder(401, PORTAL_PAGE)],
    ['JSON without tokens', createResponder(200, '{"captive":true}')],
  ])('keeps the session and its tokens after %s', async (_name, refresh) => {
    const {client, onSessionEnd, saveTokens} = createClient(
      requireRefresh(refresh),
    );

    await expect(client.get('/sync')).rejects.toThrow();
    expect(onSessionEnd).not.toHaveBeenCalled();
    expect(saveTokens).not.toHaveBeenCalled();
  });
});

describe('a file transfer', () => {
  it('runs again with the new token after a 401', async () => {
    const {client} = createClient(requireRefresh());
    const transfer = jest
      .fn()
      .mockResolvedValueOnce({
        status: 401,
        body: buildErrorBody('invalid_token'),
      })
      .mockResolvedValueOnce({status: 200, body: ''});

    await client.runTransfer('/attachments', transfer);

    expect(transfer).toHaveBeenLastCalledWith({
      url: 'https://api.example/attachments',
      headers: {Authorization: 'Bearer new-access'},
    });
  });

  it('ends the session on 403 revoked', async () => {
    const {client, onSessionEnd} = createClient(failRequest);
    const transfer = async () => ({
      status: 403,
      body: buildErrorBody('revoked'),
    });

    await expect(client.runTransfer('/attachments', transfer)).rejects.toThrow(
      RequestAbortedError,
    );
    expect(onSessionEnd).toHaveBeenCalledWith('revoked');
  });
});
