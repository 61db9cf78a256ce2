import {TestServer, type TestServerOptions} from './TestServer';

interface Startable {
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** Runs `server` for the tests of the enclosing file or `describe` block. */
export function setUpServer<Server extends Startable>(server: Server): Server {
  beforeAll(() => server.start());
  afterAll(() => server.stop());
  return server;
}

export function setUpTestServer(options?: TestServerOptions): TestServer {
  return setUpServer(new TestServer(options));
}
