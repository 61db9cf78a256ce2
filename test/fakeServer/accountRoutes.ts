import {loginRequestSchema, refreshRequestSchema} from '@chartwren/domain';
import {Router, type Request} from 'express';
import {ApiError, parseRequest} from '../../server/src/errors';
import type {FakeClinic} from './FakeClinic';
import type {FakeStore} from './FakeStore';

function requireHeadClinic(store: FakeStore, request: Request): FakeClinic {
  const {clinic, member} = store.requireMembership(request);
  if (member.role !== 'head') {
    throw new ApiError(403, 'head_only', 'role is not head');
  }
  return clinic;
}

function revokeMember(store: FakeStore, clinic: FakeClinic, staffId: string) {
  const member = clinic.members.get(staffId);
  if (!member) {
    throw new ApiError(404, 'not_found', `no staff member ${staffId}`);
  }
  const hasOtherHead = [...clinic.members.values()].some(
    ({id, role, status}) =>
      id !== staffId && role === 'head' && status === 'active',
  );
  if (!hasOtherHead) {
    throw new ApiError(409, 'last_head', 'member is the last active head');
  }
  store.accounts.revokeSessions(member.user_id);
  return clinic.writeMember({...member, status: 'revoked'});
}

export function createAccountRouter(store: FakeStore): Router {
  const {accounts} = store;
  const router = Router();

  router.post('/auth/login', ({body}, response) => {
    response.json(accounts.logIn(parseRequest(loginRequestSchema, body)));
  });

  router.post('/auth/refresh', ({body}, response) => {
    response.json(
      accounts.refreshSession(
        parseRequest(refreshRequestSchema, body).refresh_token,
      ),
    );
  });

  router.post('/auth/logout', ({body}, response) => {
    accounts.logOut(parseRequest(refreshRequestSchema, body).refresh_token);
    response.status(204).end();
  });

  router.get('/me', ({headers}, response) => {
    const {userId, accountId, email} = accounts.authenticateUser(
      headers.authorization,
    );
    const identity = {account_id: accountId, user_id: userId, email};
    const membership = store.findMembership(userId);
    if (!membership) {
      throw new ApiError(
        404,
        'no_membership',
        'account has no membership',
        identity,
      );
    }
    response.json({
      ...identity,
      staff_member: membership.member,
      clinic: membership.clinic.row,
    });
  });

  router.get('/staff', (request, response) => {
    const {members} = requireHeadClinic(store, request);
    response.json({staff_members: [...members.values()]});
  });

  router.post('/staff/:id/revoke', (request, response) => {
    const clinic = requireHeadClinic(store, request);
    response.json({
      staff_member: revokeMember(store, clinic, request.params.id),
    });
  });

  return router;
}
