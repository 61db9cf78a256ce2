import type {StaffMember, StaffRole} from '@chartwren/domain';
import type {Pool, PoolClient} from 'pg';
import type {Membership} from '../auth/middleware';
import {revokeSessions} from '../auth/sessions';
import {findUserByAccountId} from '../auth/users';
import {withTransaction} from '../database/transaction';
import {ApiError} from '../errors';
import {lockClinic} from '../sync/syncTimestamps';
import {
  activateMember,
  getMember,
  listMembers,
  saveMember,
} from './staffMembers';

export interface MemberKey {
  clinicId: string;
  staffId: string;
}

export function isActiveHead(member: StaffMember): boolean {
  return member.role === 'head' && member.status === 'active';
}

export function createHeadOnlyError(): ApiError {
  return new ApiError(403, 'head_only', 'route requires the role head');
}

/**
 * Runs `action` in a transaction under the clinic's lock. Another head may have
 * revoked or demoted the caller since authentication, so the role is read again.
 */
export function withHeadTransaction<Result>(
  pool: Pool,
  {clinicId, staffId}: Membership,
  action: (client: PoolClient, clinicId: string) => Promise<Result>,
): Promise<Result> {
  return withTransaction(pool, async client => {
    await lockClinic(client, clinicId);
    if (!isActiveHead(await getMember(client, staffId))) {
      throw createHeadOnlyError();
    }
    return action(client, clinicId);
  });
}

export async function getClinicMember(
  client: PoolClient,
  {clinicId, staffId}: MemberKey,
): Promise<StaffMember> {
  const members = await listMembers(client, clinicId);
  const member = members.find(({id}) => id === staffId);
  if (!member) {
    throw new ApiError(
      404,
      'not_found',
      `staff member ${staffId} does not exist`,
    );
  }
  return member;
}

async function assertOtherHeadExists(
  client: PoolClient,
  member: StaffMember,
): Promise<void> {
  const members = await listMembers(client, member.clinic_id);
  if (!members.some(other => other.id !== member.id && isActiveHead(other))) {
    throw new ApiError(
      409,
      'last_head',
      `staff member ${member.id} is the last active head`,
    );
  }
}

export async function addAccount(
  client: PoolClient,
  {
    clinicId,
    accountId,
    role,
  }: {clinicId: string; accountId: string; role: StaffRole},
  nowMs: number,
): Promise<StaffMember> {
  const user = await findUserByAccountId(client, accountId);
  if (!user) {
    throw new ApiError(404, 'account_not_found', 'account_id has no account');
  }
  return activateMember(client, {clinicId, user, role}, nowMs);
}

export async function changeRole(
  client: PoolClient,
  {role, ...key}: MemberKey & {role: StaffRole},
  nowMs: number,
): Promise<StaffMember> {
  const member = await getClinicMember(client, key);
  if (role !== 'head') {
    await assertOtherHeadExists(client, member);
  }
  return saveMember(client, {...member, role}, nowMs);
}

export async function revokeAccess(
  client: PoolClient,
  member: StaffMember,
  nowMs: number,
): Promise<StaffMember> {
  // The sessions of an invited or already revoked member may serve another clinic.
  if (member.status === 'active' && member.user_id !== null) {
    await revokeSessions(client, member.user_id);
  }
  return saveMember(client, {...member, status: 'revoked'}, nowMs);
}

export async function revokeMember(
  client: PoolClient,
  key: MemberKey,
  nowMs: number,
): Promise<StaffMember> {
  const member = await getClinicMember(client, key);
  await assertOtherHeadExists(client, member);
  return revokeAccess(client, member, nowMs);
}
