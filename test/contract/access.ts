import {randomUUID} from 'node:crypto';
import {MINUTE_MS} from '@chartwren/domain';
import {TestClient} from '../support/server';
import type {ContractServer} from './support';

const ROW_ID = '00000000-0000-4000-8000-000000000002';

const CLINIC_ROUTES = [
  ['GET', '/sync'],
  ['POST', '/sync/push'],
  ['GET', '/charts'],
  ['GET', `/patients/${ROW_ID}/history`],
  ['POST', '/attachments'],
  ['GET', `/attachments/${ROW_ID}`],
  ['GET', '/staff'],
];

export function defineAccessTests(server: ContractServer) {
  describe.each(CLINIC_ROUTES)('%s %s', (method, path) => {
    it('answers 401 without a token', async () => {
      expect(await server.client.send(path, {method})).toMatchObject({
        status: 401,
        body: {code: 'invalid_token'},
      });
    });

    it('answers 403 without a membership', async () => {
      const {client} = await server.createAccount();

      expect(await client.send(path, {method})).toMatchObject({
        status: 403,
        body: {code: 'no_membership'},
      });
    });

    it('answers 403 to a revoked member', async () => {
      const {clinic, head} = await server.createClinic();
      const doctor = await server.addMember(clinic.id);

      await head.client.post(`/staff/${doctor.staffId}/revoke`);

      expect(await doctor.client.send(path, {method})).toMatchObject({
        status: 403,
        body: {code: 'revoked'},
      });
    });
  });

  it('refuses a wrong password', async () => {
    const {email} = await server.createAccount();

    const reply = await server.client.post('/auth/login', {
      email,
      password: randomUUID(),
    });

    expect(reply.status).toBe(401);
  });

  it('returns the membership of a signed-in member', async () => {
    const {clinic, head} = await server.createClinic();
    const client = new TestClient(server.url);

    await client.signIn(head);

    expect((await client.get('/me')).body).toMatchObject({
      account_id: head.accountId,
      staff_member: head.staffMember,
      clinic,
    });
  });

  it('gives an account without a membership its identifier', async () => {
    const {client, accountId} = await server.createAccount();

    expect(await client.get('/me')).toMatchObject({
      status: 404,
      body: {code: 'no_membership', account_id: accountId},
    });
  });

  it('expires an access token after 15 minutes', async () => {
    const {head} = await server.createClinic();

    await server.clock.advance(15 * MINUTE_MS);

    expect((await head.client.get('/sync')).status).toBe(401);
  });

  it('exchanges a refresh token for a working access token', async () => {
    const {head} = await server.createClinic();
    await server.clock.advance(15 * MINUTE_MS);

    const {body} = await server.client.post('/auth/refresh', head.tokens);

    const client = new TestClient(server.url, body.access_token);
    expect((await client.get('/sync')).status).toBe(200);
  });

  it('refuses the access token after a logout', async () => {
    const {head} = await server.createClinic();

    await server.client.post('/auth/logout', head.tokens);

    expect((await head.client.get('/sync')).status).toBe(401);
  });

  it.each(['/health', '/sync', '/unknown'])(
    'forbids caching the reply of %s',
    async path => {
      const {headers} = await server.client.get(path);

      expect(headers.get('Cache-Control')).toBe('no-store');
    },
  );
}
