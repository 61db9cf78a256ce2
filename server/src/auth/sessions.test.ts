import {DAY_MS, MINUTE_MS, type TokenPair} from '@chartwren/domain';
import {
  describeReplies,
  describeReply,
  setUpTestServer,
  TestClient,
  type TestMember,
} from '../../../test/support/server';
import {endSessions} from './sessions';

const server = setUpTestServer();
let member: TestMember;

beforeEach(async () => {
  member = (await server.createClinic()).head;
});

const postRefresh = (tokens: TokenPair) =>
  server.client.post('/auth/refresh', tokens);
const postLogout = (tokens: TokenPair) =>
  server.client.post('/auth/logout', tokens);
const getMe = (tokens: TokenPair) =>
  new TestClient(server.url, tokens.access_token).get('/me');

describe('access token', () => {
  it('identifies the account, the member and the clinic', async () => {
    expect((await getMe(member.tokens)).body).toEqual({
      account_id: member.accountId,
      user_id: member.userId,
      email: member.email,
      staff_member: member.staffMember,
      clinic: (await member.client.pullRows()).clinics[0],
    });
  });

  it.each([
    [15 * MINUTE_MS - 1, '200'],
    [15 * MINUTE_MS, '401 invalid_token'],
  ])('after %d ms answers %s', async (ageMs, expected) => {
    await server.clock.advance(ageMs);

    expect(describeReply(await getMe(member.tokens))).toBe(expected);
  });

  it('is stored as a SHA-256 digest, like the refresh token', async () => {
    const {rowCount} = await server.pool.query(
      'SELECT FROM tokens WHERE access_token_hash = sha256($1) AND refresh_token_hash = sha256($2)',
      [member.tokens.access_token, member.tokens.refresh_token],
    );

    expect(rowCount).toBe(1);
  });
});

describe('refresh', () => {
  it('accepts the old token again after a lost reply', async () => {
    await postRefresh(member.tokens);

    const {body: newTokens} = await postRefresh(member.tokens);

    expect(describeReply(await getMe(newTokens))).toBe('200');
  });

  it.each([
    ['access', getMe],
    ['refresh', postRefresh],
  ])(
    'refuses the old token once the new %s token is used',
    async (_kind, sendRequest) => {
      await sendRequest((await postRefresh(member.tokens)).body);

      expect(describeReply(await postRefresh(member.tokens))).toBe(
        '401 invalid_token',
      );
    },
  );

  it('gives each of two concurrent requests a working pair', async () => {
    const replies = await Promise.all([
      postRefresh(member.tokens),
      postRefresh(member.tokens),
    ]);

    expect(
      await describeReplies(replies.map(({body}) => postRefresh(body))),
    ).toEqual(['200', '200']);
  });

  it('counts its 30 days from the last use', async () => {
    await server.clock.advance(29 * DAY_MS);
    const {body: newTokens} = await postRefresh(member.tokens);

    await server.clock.advance(29 * DAY_MS);

    expect(describeReply(await postRefresh(newTokens))).toBe('200');
  });
});

describe('logout', () => {
  it('invalidates every pair of the session', async () => {
    const {body: newTokens} = await postRefresh(member.tokens);

    await postLogout(member.tokens);

    expect(describeReply(await getMe(member.tokens))).toBe('401 invalid_token');
    expect(describeReply(await postRefresh(newTokens))).toBe(
      '401 invalid_token',
    );
  });

  it('leaves another phone signed in', async () => {
    const otherPhone = await server.addSession(member);

    await postLogout(member.tokens);

    expect(describeReply(await getMe(otherPhone.tokens))).toBe('200');
  });
});

describe('revoking other devices', () => {
  async function revokeFromNewPhone() {
    const newPhone = await server.addSession(member);
    await newPhone.client.post('/auth/revoke-other-devices');
    return newPhone;
  }

  it('keeps the calling phone signed in', async () => {
    const {tokens} = await revokeFromNewPhone();

    expect(describeReply(await postRefresh(tokens))).toBe('200');
  });

  it('marks tokens as revoked beyond their expiry', async () => {
    await revokeFromNewPhone();

    await server.clock.advance(365 * DAY_MS);

    expect(describeReply(await getMe(member.tokens))).toBe('403 revoked');
    expect(describeReply(await postRefresh(member.tokens))).toBe('403 revoked');
  });

  it('reaches a phone that a password reset has signed out', async () => {
    await endSessions(server.pool, member.userId);

    await revokeFromNewPhone();

    expect(describeReply(await getMe(member.tokens))).toBe('403 revoked');
  });

  it('is not undone by a password reset', async () => {
    await revokeFromNewPhone();

    await endSessions(server.pool, member.userId);

    expect(describeReply(await getMe(member.tokens))).toBe('403 revoked');
  });
});
