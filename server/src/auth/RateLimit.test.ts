import {randomUUID} from 'node:crypto';
import {MINUTE_MS} from '@chartwren/domain';
import {
  describeReplies,
  describeReply,
  generateCredentials,
  setUpTestServer,
  TestClient,
} from '../../../test/support/server';
import {createApp} from '../app';
import {startHttpServer} from '../httpServer';
import {RATE_LIMITS} from './RateLimit';

const server = setUpTestServer();

afterEach(async () => {
  jest.restoreAllMocks();
  await server.pool.query('DELETE FROM rate_limits');
});

const postLogin = ({email, password}: {email: string; password: string}) =>
  server.client.post('/auth/login', {email, password});
const requestCode = (email: string) =>
  server.client.post('/auth/verification-code', {email});

function failLogins(email: string, attemptCount: number) {
  return describeReplies(
    Array.from({length: attemptCount}, () =>
      postLogin({email, password: randomUUID()}),
    ),
  );
}

/** rate-limiter-flexible reads Date.now() and takes no clock. */
function setSystemTime(epochMs: number) {
  jest.spyOn(Date, 'now').mockReturnValue(epochMs);
}

function exhaustLimit(name: keyof typeof RATE_LIMITS) {
  return server.pool.query(
    'UPDATE rate_limits SET points = $2 WHERE starts_with(key, $1)',
    [name, RATE_LIMITS[name]],
  );
}

describe('login', () => {
  it('evaluates only 10 of 12 concurrent incorrect passwords', async () => {
    const {email} = await server.createAccount();

    expect(await failLogins(email, 12)).toEqual([
      ...Array(10).fill('401 invalid_credentials'),
      ...Array(2).fill('429 rate_limited'),
    ]);
  });

  it('does not count a success', async () => {
    const account = await server.createAccount();
    await failLogins(account.email, 9);

    await postLogin(account);

    expect(describeReply(await postLogin(account))).toBe('200');
  });

  it('says when to retry', async () => {
    const account = await server.createAccount();
    setSystemTime(Date.now());
    await failLogins(account.email, 10);

    expect((await postLogin(account)).headers.get('Retry-After')).toBe('900');
  });

  it('is allowed again after 15 minutes', async () => {
    const account = await server.createAccount();
    await failLogins(account.email, 10);

    setSystemTime(Date.now() + 15 * MINUTE_MS);

    expect(describeReply(await postLogin(account))).toBe('200');
  });

  it('does not limit a colleague at the same IP address', async () => {
    await failLogins((await server.createAccount()).email, 11);

    expect(describeReply(await postLogin(await server.createAccount()))).toBe(
      '200',
    );
  });

  it('limits an IP address across accounts', async () => {
    await failLogins((await server.createAccount()).email, 1);

    await exhaustLimit('login_per_ip');

    expect(describeReply(await postLogin(await server.createAccount()))).toBe(
      '429 rate_limited',
    );
  });
});

describe('verification code', () => {
  it('sends at most 5 e-mails to one address', async () => {
    const {email} = generateCredentials();

    await Promise.all(Array.from({length: 6}, () => requestCode(email)));

    expect(server.mailer.messages.filter(({to}) => to === email)).toHaveLength(
      5,
    );
  });

  it('limits an IP address across e-mail addresses', async () => {
    await requestCode(generateCredentials().email);

    await exhaustLimit('code_per_ip');

    expect(describeReply(await requestCode(generateCredentials().email))).toBe(
      '429 rate_limited',
    );
  });
});

it('shares its counters with a second app on the same database', async () => {
  const {email, password} = await server.createAccount();
  await failLogins(email, 10);
  const secondServer = await startHttpServer(createApp(server.dependencies), {
    port: 0,
    host: '127.0.0.1',
  });

  const reply = await new TestClient(`http://127.0.0.1:${secondServer.port}`)
    .post('/auth/login', {email, password})
    .finally(() => secondServer.stop());

  expect(describeReply(reply)).toBe('429 rate_limited');
});
