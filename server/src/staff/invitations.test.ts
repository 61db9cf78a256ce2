import {DAY_MS} from '@chartwren/domain';
import {
  describeReplies,
  describeReply,
  getLatestCode,
  setUpTestServer,
  type TestAccount,
  type TestMember,
} from '../../../test/support/server';

const server = setUpTestServer();
let head: TestMember;
let invitee: TestAccount;

beforeEach(async () => {
  server.mailer.error = null;
  ({head} = await server.createClinic());
  invitee = await server.createAccount('Dr. Lina Aziz');
});

const postStaff = (body: object, {client} = head) =>
  client.post('/staff', {role: 'doctor', ...body});
const acceptCode = (code: string, {client} = invitee) =>
  client.post('/invitations/accept', {code});

async function inviteByEmail(email = invitee.email) {
  const {body} = await postStaff({email});
  return {
    member: body.staff_member,
    code: getLatestCode(server.mailer.messages, email),
  };
}

describe('by account identifier', () => {
  it('makes the account an active member at once', async () => {
    const reply = await postStaff({
      account_id: ` ${invitee.accountId.toLowerCase()} `,
    });

    expect(reply.body.staff_member).toMatchObject({
      user_id: invitee.userId,
      display_name: 'Dr. Lina Aziz',
      role: 'doctor',
      status: 'active',
    });
  });

  it('refuses an unknown identifier', async () => {
    expect(describeReply(await postStaff({account_id: 'AAAA-AAAA'}))).toBe(
      '404 account_not_found',
    );
  });

  it('refuses an identifier together with an address', async () => {
    const reply = await postStaff({
      account_id: invitee.accountId,
      email: invitee.email,
    });

    expect(describeReply(reply)).toBe('400 invalid_request');
  });

  it('reuses the row of an e-mail invitation', async () => {
    const {member} = await inviteByEmail();

    const reply = await postStaff({account_id: invitee.accountId});

    expect(reply.body.staff_member.id).toBe(member.id);
  });

  it('admits the account to one of two clinics that add it concurrently', async () => {
    const {head: otherHead} = await server.createClinic();
    const body = {account_id: invitee.accountId};

    expect(
      await describeReplies([postStaff(body), postStaff(body, otherHead)]),
    ).toEqual(['201', '409 already_member']);
  });
});

describe('by e-mail', () => {
  it('adds an invited member without a user', async () => {
    const {member} = await inviteByEmail();

    expect(member).toMatchObject({
      status: 'invited',
      invited_email: invitee.email,
      user_id: null,
    });
  });

  it('refuses the address of an active member', async () => {
    expect(describeReply(await postStaff({email: head.email}))).toBe(
      '409 already_member',
    );
  });

  it('reports an SMTP failure', async () => {
    server.mailer.error = new Error('connection refused');

    expect(describeReply(await postStaff({email: invitee.email}))).toBe(
      '502 mail_failed',
    );
  });

  it('resends into the row that an SMTP failure left', async () => {
    server.mailer.error = new Error('connection refused');
    await postStaff({email: invitee.email});
    const {body} = await head.client.get('/staff');
    server.mailer.error = null;

    const {member} = await inviteByEmail();

    expect(body.staff_members).toContainEqual(
      expect.objectContaining({id: member.id}),
    );
  });

  it('returns a revoked member to the same row', async () => {
    const doctor = await server.addMember(head.clinicId);
    await head.client.post(`/staff/${doctor.staffId}/revoke`);
    const {code} = await inviteByEmail(doctor.email);

    const reply = await acceptCode(code, await server.addSession(doctor));

    expect(reply.body.staff_member).toMatchObject({
      id: doctor.staffId,
      status: 'active',
    });
  });
});

describe('code', () => {
  it('activates the member, in any letter case', async () => {
    const {member, code} = await inviteByEmail();

    const reply = await acceptCode(` ${code.toLowerCase()} `);

    expect(reply.body.staff_member).toMatchObject({
      id: member.id,
      user_id: invitee.userId,
      display_name: 'Dr. Lina Aziz',
      role: 'doctor',
      status: 'active',
    });
  });

  it('works only for the invited address', async () => {
    const {code} = await inviteByEmail();

    expect(
      describeReply(await acceptCode(code, await server.createAccount())),
    ).toBe('400 invalid_invitation');
  });

  it('serves one of two concurrent requests', async () => {
    const {code} = await inviteByEmail();

    expect(await describeReplies([acceptCode(code), acceptCode(code)])).toEqual(
      ['200', '400 invalid_invitation'],
    );
  });

  it.each([
    [7 * DAY_MS - 1, '200'],
    [7 * DAY_MS, '400 invalid_invitation'],
  ])('after %d ms answers %s', async (ageMs, expected) => {
    const {code} = await inviteByEmail();

    await server.clock.advance(ageMs);

    expect(
      describeReply(await acceptCode(code, await server.addSession(invitee))),
    ).toBe(expected);
  });

  it('is replaced by a resend', async () => {
    const {code} = await inviteByEmail();

    await inviteByEmail();

    expect(describeReply(await acceptCode(code))).toBe(
      '400 invalid_invitation',
    );
  });

  it('is invalidated by revoking the invitation', async () => {
    const {member, code} = await inviteByEmail();

    await head.client.post(`/staff/${member.id}/revoke`);

    expect(describeReply(await acceptCode(code))).toBe(
      '400 invalid_invitation',
    );
  });

  it('is refused after the account has joined another clinic', async () => {
    const {code} = await inviteByEmail();

    await postStaff(
      {account_id: invitee.accountId},
      (
        await server.createClinic()
      ).head,
    );

    expect(describeReply(await acceptCode(code))).toBe('409 already_member');
  });
});
