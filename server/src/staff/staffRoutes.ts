import {
  acceptInvitationRequestSchema,
  idSchema,
  inviteRequestSchema,
  updateStaffRequestSchema,
  type Language,
  type StaffMember,
  type StaffRole,
} from '@chartwren/domain';
import {Router, type NextFunction, type Request, type Response} from 'express';
import {
  getMembership,
  getSession,
  requireMembership,
  requireSession,
  type Membership,
} from '../auth/middleware';
import {RateLimit} from '../auth/RateLimit';
import {getUser} from '../auth/users';
import {withTransaction} from '../database/transaction';
import type {ServerDependencies} from '../dependencies';
import {parseRequest} from '../errors';
import {buildInvitationMessage} from '../mail/messages';
import {sendMail} from '../mail/sendMail';
import {getClinic} from './clinics';
import {
  addAccount,
  changeRole,
  createHeadOnlyError,
  revokeMember,
  withHeadTransaction,
} from './headActions';
import {acceptInvitation, createInvitation} from './invitations';
import {listMembers} from './staffMembers';

function requireHead(
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (getMembership(response).role !== 'head') {
    throw createHeadOnlyError();
  }
  next();
}

/** Sends after the commit: SMTP holds no lock, and a failure leaves a row to resend. */
async function inviteByEmail(
  dependencies: ServerDependencies,
  head: Membership,
  invitee: {email: string; role: StaffRole; language: Language},
): Promise<StaffMember> {
  const {pool, clock} = dependencies;
  const {member, code} = await withHeadTransaction(
    pool,
    head,
    (client, clinicId) =>
      createInvitation(client, {...invitee, clinicId}, clock.now()),
  );
  const {name: clinicName} = await getClinic(pool, head.clinicId);
  await sendMail(
    dependencies,
    buildInvitationMessage({...invitee, code, clinicName}),
  );
  return member;
}

export function createStaffRouter(dependencies: ServerDependencies): Router {
  const {pool, clock} = dependencies;
  const invitationsPerClinic = new RateLimit(pool, 'invitation_per_clinic');
  const router = Router();

  router.post(
    '/invitations/accept',
    requireSession(dependencies),
    async ({body}, response) => {
      const {code} = parseRequest(acceptInvitationRequestSchema, body);
      const user = await getUser(pool, getSession(response).userId);
      const member = await withTransaction(pool, client =>
        acceptInvitation(client, {user, code}, clock.now()),
      );
      response.json({staff_member: member});
    },
  );

  router.use('/staff', requireMembership(dependencies), requireHead);

  router.get('/staff', async (_request, response) => {
    const members = await listMembers(pool, getMembership(response).clinicId);
    response.json({staff_members: members});
  });

  router.post('/staff', async ({body}, response) => {
    const head = getMembership(response);
    const invitee = parseRequest(inviteRequestSchema, body);
    await invitationsPerClinic.consumeAttempt(head.clinicId, response);
    const member =
      invitee.account_id === undefined
        ? await inviteByEmail(dependencies, head, invitee)
        : await withHeadTransaction(pool, head, (client, clinicId) =>
            addAccount(
              client,
              {clinicId, accountId: invitee.account_id, role: invitee.role},
              clock.now(),
            ),
          );
    response.status(201).json({staff_member: member});
  });

  router.patch('/staff/:id', async ({body, params, log}, response) => {
    const head = getMembership(response);
    const staffId = parseRequest(idSchema, params.id);
    const {role} = parseRequest(updateStaffRequestSchema, body);
    const member = await withHeadTransaction(pool, head, (client, clinicId) =>
      changeRole(client, {clinicId, staffId, role}, clock.now()),
    );
    log.info(
      {clinic_id: head.clinicId, staff_id: staffId, role},
      'role changed',
    );
    response.json({staff_member: member});
  });

  router.post('/staff/:id/revoke', async ({params, log}, response) => {
    const head = getMembership(response);
    const staffId = parseRequest(idSchema, params.id);
    const member = await withHeadTransaction(pool, head, (client, clinicId) =>
      revokeMember(client, {clinicId, staffId}, clock.now()),
    );
    // An operator repeats revocations from these lines after a restore.
    log.info({clinic_id: head.clinicId, staff_id: staffId}, 'member revoked');
    response.json({staff_member: member});
  });

  return router;
}
