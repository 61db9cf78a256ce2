import {DAY_MS} from '@chartwren/domain';
import type {TestAccount, TestMember, TestServer} from '../support/server';

type CallerFactory = (
  server: TestServer,
  head: TestMember,
) => Promise<TestAccount>;

const createRevokedHead: CallerFactory = async (server, head) => {
  const member = await server.addMember(head.clinicId, 'head');
  await head.client.post(`/staff/${member.staffId}/revoke`);
  return member;
};

/** Each kind of caller, relative to the clinic of `head`. */
export const CALLER_FACTORIES = {
  async noToken(server) {
    const tokens = {access_token: '', refresh_token: 'unknown'};
    return {...(await server.createAccount()), tokens, client: server.client};
  },
  async expired(server, head) {
    return server.addSession(
      await server.addMember(head.clinicId, 'head'),
      30 * DAY_MS,
    );
  },
  noMembership: server => server.createAccount(),
  async invited(server, head) {
    const account = await server.createAccount();
    await head.client.post('/staff', {email: account.email, role: 'head'});
    return account;
  },
  revokedToken: createRevokedHead,
  async revokedNewLogin(server, head) {
    return server.addSession(await createRevokedHead(server, head));
  },
  otherClinic: async server => (await server.createClinic()).head,
  staff: (server, head) => server.addMember(head.clinicId, 'staff'),
  doctor: (server, head) => server.addMember(head.clinicId, 'doctor'),
  head: (server, head) => server.addMember(head.clinicId, 'head'),
} satisfies Record<string, CallerFactory>;

export type CallerName = keyof typeof CALLER_FACTORIES;
