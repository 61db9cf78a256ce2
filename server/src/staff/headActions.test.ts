import {
  describeReplies,
  describeReply,
  setUpTestServer,
  type TestMember,
} from '../../../test/support/server';

const server = setUpTestServer();
let head: TestMember;
let doctor: TestMember;

beforeEach(async () => {
  ({head} = await server.createClinic());
  doctor = await server.addMember(head.clinicId);
});

const postRevoke = ({staffId}: TestMember, {client} = head) =>
  client.post(`/staff/${staffId}/revoke`);
const patchRole = ({staffId}: TestMember, role: string, {client} = head) =>
  client.patch(`/staff/${staffId}`, {role});
const addDoctor = ({client}: TestMember) =>
  client.post('/staff', {account_id: doctor.accountId, role: 'doctor'});

describe('changing a role', () => {
  it('applies to existing tokens', async () => {
    await patchRole(doctor, 'head');

    expect(describeReply(await doctor.client.get('/staff'))).toBe('200');
  });

  it('reaches phones in the next pull', async () => {
    const {cursor} = await doctor.client.pullRows();

    const {body} = await patchRole(doctor, 'staff');

    const {staff_members} = await doctor.client.pullRows({since: cursor});
    expect(staff_members).toEqual([{...body.staff_member, role: 'staff'}]);
  });
});

describe('the last active head', () => {
  it('cannot be demoted', async () => {
    expect(describeReply(await patchRole(head, 'doctor'))).toBe(
      '409 last_head',
    );
  });

  it('cannot be revoked while another head is only invited', async () => {
    await head.client.post('/staff', {
      email: 'lina@clinic.example',
      role: 'head',
    });

    expect(describeReply(await postRevoke(head))).toBe('409 last_head');
  });

  it('remains when two heads demote themselves concurrently', async () => {
    await patchRole(doctor, 'head');

    const outcomes = await describeReplies([
      patchRole(head, 'staff'),
      patchRole(doctor, 'staff', doctor),
    ]);

    expect(outcomes).toEqual(['200', '409 last_head']);
  });

  it('remains when two heads revoke each other concurrently', async () => {
    await patchRole(doctor, 'head');

    const outcomes = await describeReplies([
      postRevoke(doctor),
      postRevoke(head, doctor),
    ]);

    expect(outcomes).toEqual(['200', expect.stringMatching(/^403/)]);
  });
});

describe('revoking a member', () => {
  beforeEach(() => postRevoke(doctor));

  it('shows the status to a new login', async () => {
    const {client} = await server.addSession(doctor);

    expect((await client.get('/me')).body.staff_member.status).toBe('revoked');
  });

  it('keeps old tokens revoked after a new invitation', async () => {
    await addDoctor(head);

    expect(describeReply(await doctor.client.get('/sync'))).toBe('403 revoked');
  });

  it('admits a new login after a new invitation', async () => {
    const {client} = await server.addSession(doctor);

    await addDoctor(head);

    expect(describeReply(await client.get('/sync'))).toBe('200');
  });

  it('does not affect their next clinic when repeated', async () => {
    const nextClinic = await server.createClinic();
    await addDoctor(nextClinic.head);
    const {client} = await server.addSession(doctor);

    await postRevoke(doctor);

    expect((await client.get('/me')).body.clinic).toEqual(nextClinic.clinic);
  });
});
