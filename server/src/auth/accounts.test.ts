import {randomUUID} from 'node:crypto';
import {MINUTE_MS} from '@chartwren/domain';
import {
  describeReplies,
  describeReply,
  generateCredentials,
  getLatestCode,
  setUpTestServer,
  TestClient,
} from '../../../test/support/server';

const server = setUpTestServer();

/** Requests a code, and returns a body that registers or resets with it. */
async function requestCode(email = generateCredentials().email) {
  await server.client.post('/auth/verification-code', {email});
  const code = getLatestCode(server.mailer.messages, email);
  return {email, code, password: randomUUID(), display_name: 'Lina Aziz'};
}

const postRegister = (body: object) =>
  server.client.post('/auth/register', body);
const postReset = (body: object) =>
  server.client.post('/auth/reset-password', body);
const postLogin = (body: object) => server.client.post('/auth/login', body);

function submitIncorrectCodes(body: {code: string}, attemptCount: number) {
  const code = body.code === '00000000' ? '11111111' : '00000000';
  return Promise.all(
    Array.from({length: attemptCount}, () => postRegister({...body, code})),
  );
}

describe('registration', () => {
  it('signs the new account in, without a membership', async () => {
    const body = await requestCode();

    const {body: tokens} = await postRegister(body);

    const reply = await new TestClient(server.url, tokens.access_token).get(
      '/me',
    );
    expect(reply.body).toMatchObject({
      code: 'no_membership',
      email: body.email,
      account_id: expect.stringMatching(/^[A-Z2-9]{4}-[A-Z2-9]{4}$/),
    });
  });

  it('refuses an address that has an account', async () => {
    const body = await requestCode((await server.createAccount()).email);

    expect(describeReply(await postRegister(body))).toBe('409 email_taken');
  });

  it('refuses a password of nine characters', async () => {
    const body = {...(await requestCode()), password: randomUUID().slice(0, 9)};

    expect(describeReply(await postRegister(body))).toBe('400 invalid_request');
  });
});

describe('verification code', () => {
  it.each([
    [4, '201'],
    [5, '400 invalid_code'],
  ])(
    'after %d incorrect attempts answers %s',
    async (attemptCount, expected) => {
      const body = await requestCode();

      await submitIncorrectCodes(body, attemptCount);

      expect(describeReply(await postRegister(body))).toBe(expected);
    },
  );

  it('expires after 15 minutes', async () => {
    const body = await requestCode();

    await server.clock.advance(15 * MINUTE_MS);

    expect(describeReply(await postRegister(body))).toBe('400 invalid_code');
  });

  it('is replaced by a newer code', async () => {
    const body = await requestCode();

    await requestCode(body.email);

    expect(describeReply(await postRegister(body))).toBe('400 invalid_code');
  });

  it('works only for its own address', async () => {
    const {code} = await requestCode();

    const reply = await postRegister({...(await requestCode()), code});

    expect(describeReply(reply)).toBe('400 invalid_code');
  });

  it('serves one of two concurrent requests', async () => {
    const body = await requestCode((await server.createAccount()).email);

    expect(await describeReplies([postReset(body), postReset(body)])).toEqual([
      '204',
      '400 invalid_code',
    ]);
  });
});

describe('password reset', () => {
  it('replaces the password', async () => {
    const {email, password} = await server.createAccount();
    const body = await requestCode(email);

    await postReset(body);

    expect(describeReply(await postLogin({email, password}))).toBe(
      '401 invalid_credentials',
    );
    expect(describeReply(await postLogin(body))).toBe('200');
  });

  it('invalidates existing tokens', async () => {
    const {client, email, tokens} = await server.createAccount();

    await postReset(await requestCode(email));

    expect(describeReply(await client.get('/me'))).toBe('401 invalid_token');
    expect(describeReply(await client.post('/auth/refresh', tokens))).toBe(
      '401 invalid_token',
    );
  });

  it('clears the limit on failed logins', async () => {
    const body = await requestCode((await server.createAccount()).email);
    await Promise.all(Array.from({length: 10}, () => postLogin(body)));

    await postReset(body);

    expect(describeReply(await postLogin(body))).toBe('200');
  });

  it('tells the owner of an address that it has no account', async () => {
    expect(describeReply(await postReset(await requestCode()))).toBe(
      '404 account_not_found',
    );
  });
});

describe('login', () => {
  it('ignores the letter case of the address and spaces around it', async () => {
    const {email, password} = await server.createAccount();

    const reply = await postLogin({
      email: ` ${email.toUpperCase()} `,
      password,
    });

    expect(reply.status).toBe(200);
  });

  it('answers an unknown address and an incorrect password alike', async () => {
    const {email} = await server.createAccount();

    const unknownAddressReply = await postLogin(generateCredentials());
    const incorrectPasswordReply = await postLogin({
      email,
      password: randomUUID(),
    });

    expect(unknownAddressReply.body).toEqual(incorrectPasswordReply.body);
  });

  it.each([
    [[]],
    [{}],
    [{email: 1, password: {}}],
    [{email: 'a@b.example', password: '\0'}],
  ])('refuses the body %j', async body => {
    expect(describeReply(await postLogin(body))).toBe('400 invalid_request');
  });
});
