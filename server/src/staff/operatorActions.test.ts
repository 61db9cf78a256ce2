import {DAY_MS, INVITATION_LIFETIME_DAYS} from '@chartwren/domain';
import {buildClinic} from '../../../test/factories';
import {executeCommand, setUpTestServer} from '../../../test/support/server';
import {withTransaction} from '../database/transaction';
import {insertClinic} from './clinics';
import {createHeadInvitation} from './operatorActions';

const server = setUpTestServer();

async function createClinicWithoutHead() {
  return (await insertClinic(server.pool, buildClinic(), server.clock.now()))
    .id;
}

function inviteHead(
  clinicId: string,
  email: string,
  nowMs = server.clock.now(),
) {
  return withTransaction(server.pool, client =>
    createHeadInvitation(client, {clinicId, email}, nowMs),
  );
}

describe('clinic:invite-head', () => {
  it('replaces an expired code with one for the same clinic', async () => {
    // The command stamps the code's expiry from the system clock.
    server.clock.setTime(Date.now());
    const clinicId = await createClinicWithoutHead();
    const {client, email} = await server.createAccount();
    await inviteHead(
      clinicId,
      email,
      server.clock.now() - INVITATION_LIFETIME_DAYS * DAY_MS,
    );

    const {stdout} = await executeCommand(
      'inviteHead',
      ['--clinic-id', clinicId, '--head-email', email],
      {DATABASE_URL: server.database.url},
    );

    const code = stdout.replace('invitation_code: ', '');
    const {body} = await client.post('/invitations/accept', {code});
    expect(body.staff_member).toMatchObject({
      clinic_id: clinicId,
      role: 'head',
      status: 'active',
    });
  });

  it('revokes the code of a mistyped address', async () => {
    const clinicId = await createClinicWithoutHead();
    const {client, email} = await server.createAccount();
    const {code} = await inviteHead(clinicId, email);

    await inviteHead(clinicId, 'head@clinic.example');

    const {body} = await client.post('/invitations/accept', {code});
    expect(body.code).toBe('invalid_invitation');
  });

  it('keeps other invitations in a clinic with an active head', async () => {
    const {clinic} = await server.createClinic();
    const {client, email} = await server.createAccount();
    const {code} = await inviteHead(clinic.id, email);

    await inviteHead(clinic.id, 'head@clinic.example');

    expect((await client.post('/invitations/accept', {code})).status).toBe(200);
  });
});

describe('staff:revoke', () => {
  it('revokes even the last head', async () => {
    const {head} = await server.createClinic();

    await executeCommand(
      'revokeStaff',
      ['--clinic-id', head.clinicId, '--staff-id', head.staffId],
      {DATABASE_URL: server.database.url},
    );

    expect((await head.client.get('/sync')).body.code).toBe('revoked');
  });
});
