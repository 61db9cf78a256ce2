import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import {HOUR_MS, SECOND_MS} from '@chartwren/domain';

/** Longer than a phone's sync interval and a reverse proxy's usual 60 s. */
const IDLE_TIMEOUT_MS = 75 * SECOND_MS;

/** Allows for the largest attachment on a very slow connection. */
const REQUEST_TIMEOUT_MS = HOUR_MS;

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

export interface HttpServer {
  port: number;
  /** Stops listening, and gives open requests `timeoutMs` to finish. */
  stop(timeoutMs?: number): Promise<void>;
}

export async function startHttpServer(
  app: RequestListener,
  address: {port: number; host?: string},
): Promise<HttpServer> {
  const server = createServer(
    {keepAliveTimeout: IDLE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS},
    app,
  );
  server.setTimeout(IDLE_TIMEOUT_MS);
  // close() ends only the connections that are idle when it is called.
  server.on('request', (_request, response) => {
    response.on('close', () => {
      if (!server.listening) {
        server.closeIdleConnections();
      }
    });
  });
  await once(server.listen(address), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop(timeoutMs = SHUTDOWN_TIMEOUT_MS) {
      const timer = setTimeout(() => server.closeAllConnections(), timeoutMs);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
