import {DAY_MS, MINUTE_MS} from '@chartwren/domain';
import {
  describeReply,
  generateCredentials,
  setUpTestServer,
  type TestMember,
} from '../../../test/support/server';
import {CLEANUP_INTERVAL_MS, deleteExpiredRows, startCleanup} from './cleanup';
import {revokeSessions} from './sessions';

const server = setUpTestServer();
let head: TestMember;

beforeEach(async () => {
  await server.pool.query(
    'DELETE FROM sessions; DELETE FROM verification_codes; DELETE FROM invitations',
  );
  ({head} = await server.createClinic());
});

async function countRows(table: string) {
  return (await server.pool.query(`SELECT FROM ${table}`)).rowCount;
}

async function runCleanupAfter(durationMs: number) {
  await server.clock.advance(durationMs);
  await deleteExpiredRows(server.pool, server.clock.now());
}

it.each([
  ['verification_codes', 15 * MINUTE_MS],
  ['invitations', 7 * DAY_MS],
  ['tokens', 30 * DAY_MS],
])('deletes a row of %s exactly when it expires', async (table, lifetimeMs) => {
  const {email} = generateCredentials();
  await head.client.post('/auth/verification-code', {email});
  await head.client.post('/staff', {email, role: 'doctor'});

  await runCleanupAfter(lifetimeMs - 1);
  expect(await countRows(table)).toBe(1);

  await runCleanupAfter(1);
  expect(await countRows(table)).toBe(0);
});

it('keeps only the pairs that a session can still use', async () => {
  const {body: secondPair} = await server.client.post(
    '/auth/refresh',
    head.tokens,
  );
  await server.client.post('/auth/refresh', secondPair);

  await runCleanupAfter(15 * MINUTE_MS);

  const {rows} = await server.pool.query(
    'SELECT generation FROM tokens ORDER BY generation',
  );
  expect(rows).toEqual([{generation: 1}, {generation: 2}]);
});

it('keeps answering 403 to an expired token that was revoked', async () => {
  await revokeSessions(server.pool, head.userId);

  await runCleanupAfter(365 * DAY_MS);

  expect(describeReply(await head.client.get('/sync'))).toBe('403 revoked');
});

describe.each([
  ['access', () => head.client.get('/me')],
  ['refresh', () => server.client.post('/auth/refresh', head.tokens)],
])('a deleted %s token', (_kind, sendToken) => {
  it('gets 403 if its session is revoked a year later', async () => {
    await runCleanupAfter(365 * DAY_MS);

    await revokeSessions(server.pool, head.userId);

    expect(describeReply(await sendToken())).toBe('403 revoked');
  });

  it('gets 401 although it names an active session', async () => {
    await server.pool.query('DELETE FROM tokens');

    expect(describeReply(await sendToken())).toBe('401 invalid_token');
  });
});

it('deletes expired rate-limit counters', async () => {
  await server.client.post('/auth/verification-code', generateCredentials());

  await deleteExpiredRows(server.pool, Date.now() + 16 * MINUTE_MS);

  expect(await countRows('rate_limits')).toBe(0);
});

describe('startCleanup', () => {
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  it('runs again an hour after a failure', async () => {
    const query = jest
      .spyOn(server.pool, 'query')
      .mockImplementation(() => Promise.reject(new Error('connection lost')));
    jest.useFakeTimers();

    const stopCleanup = startCleanup(server.dependencies);
    await jest.advanceTimersByTimeAsync(CLEANUP_INTERVAL_MS);
    await stopCleanup();

    expect(query).toHaveBeenCalledTimes(2);
  });
});
