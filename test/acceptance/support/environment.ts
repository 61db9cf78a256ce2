import initSqlJs from 'sql.js';
import {createFakeServices, FakeClock} from '../../../dev/fakes';
import {FakeDatePicker} from '../../../dev/fakes/FakeDatePicker';
import {setUpTestServer, type TestServer} from '../../support/server';
import {AcceptancePhone} from './AcceptancePhone';
import {ActivityMonitor} from './ActivityMonitor';

/** The morning of the factories' default day. */
const TEST_START_TIME = '2027-02-10T08:00:00.000Z';

interface PhoneOptions {
  language?: string;
}

interface Credentials {
  email: string;
  password: string;
}

// Module state, like Testing Library's `screen`. Jest gives each test file its own.
const monitor = new ActivityMonitor();
const phones: AcceptancePhone[] = [];
let server: TestServer;

export const {waitForIdle} = monitor;

/** Starts the real server for this test file, and closes every phone after each test. */
export function setUpAcceptanceTests() {
  server = setUpTestServer();
  // `waitForIdle` does not see WebAssembly compilation, so it happens first.
  beforeAll(() => initSqlJs());
  beforeEach(() => {
    server.clock.setTime(TEST_START_TIME);
    // Real I/O updates the app at any time, so React schedules as on a phone.
    Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  });
  afterEach(async () => {
    for (const phone of phones.splice(0)) {
      await phone.closeApp();
    }
  });
  return server;
}

/** Returns a new phone, set to the server's time, on which the app has not started. */
export function createPhone({language}: PhoneOptions = {}) {
  const services = createFakeServices({
    apiUrl: server.url,
    clock: new FakeClock(server.clock.now()),
    transport: monitor.transport,
    language,
    DatePicker: FakeDatePicker,
  });
  const phone = new AcceptancePhone(services, monitor);
  phones.push(phone);
  return phone;
}

/** Returns a signed-in, synced phone without screens. Act through `phone.account`. */
export async function startHeadlessPhone(
  {email, password}: Credentials,
  options?: PhoneOptions,
) {
  const phone = createPhone(options);
  await phone.launchHeadless();
  await phone.runtime.auth.signIn({email, password});
  await waitForIdle();
  return phone;
}

/** Returns a signed-in, synced phone that shows Today. */
export async function startPhone(
  credentials: Credentials,
  options?: PhoneOptions,
) {
  const phone = await startHeadlessPhone(credentials, options);
  await phone.launchApp();
  return phone;
}

/** Advances the server's clock and every phone's. Real requests take no fake time. */
export async function advanceTime(durationMs: number) {
  const clocks = [server.clock, ...phones.map(phone => phone.services.clock)];
  let remainingMs = durationMs;
  await waitForIdle();
  while (remainingMs > 0) {
    const stepMs = Math.min(
      remainingMs,
      ...clocks.map(clock => clock.getNextTimerDelay()),
    );
    await Promise.all(clocks.map(clock => clock.advance(stepMs)));
    await waitForIdle();
    remainingMs -= stepMs;
  }
}
