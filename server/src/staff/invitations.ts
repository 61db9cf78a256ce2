import {randomUUID} from 'node:crypto';
import {
  DAY_MS,
  INVITATION_LIFETIME_DAYS,
  toTimestamp,
  type StaffMember,
  type StaffRole,
} from '@chartwren/domain';
import type {PoolClient} from 'pg';
import {generateInvitationCode, hashSecret} from '../auth/secrets';
import type {User} from '../auth/users';
import {ApiError} from '../errors';
import {lockClinic} from '../sync/syncTimestamps';
import {
  activateMember,
  assertNotActiveMember,
  findMemberByEmail,
  saveMember,
} from './staffMembers';

export interface Invitation {
  member: StaffMember;
  code: string;
}

interface Acceptance {
  user: User;
  code: string;
}

/** Invites `email` with a new code, which replaces any earlier one. Sends no e-mail. */
export async function createInvitation(
  client: PoolClient,
  {clinicId, email, role}: {clinicId: string; email: string; role: StaffRole},
  nowMs: number,
): Promise<Invitation> {
  await lockClinic(client, clinicId);
  await assertNotActiveMember(client, email);
  const existingMember = await findMemberByEmail(client, clinicId, email);
  const member = await saveMember(
    client,
    {
      id: existingMember?.id ?? randomUUID(),
      clinic_id: clinicId,
      user_id: existingMember?.user_id ?? null,
      display_name: existingMember?.display_name ?? email,
      role,
      status: 'invited',
      invited_email: email,
    },
    nowMs,
  );
  const code = generateInvitationCode();
  await client.query(
    `INSERT INTO invitations (staff_id, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (staff_id) DO UPDATE SET code_hash = $2, expires_at = $3`,
    [
      member.id,
      hashSecret(code),
      toTimestamp(nowMs + INVITATION_LIFETIME_DAYS * DAY_MS),
    ],
  );
  return {member, code};
}

async function getInvitedMember(
  client: PoolClient,
  {user, code}: Acceptance,
  nowMs: number,
): Promise<StaffMember> {
  const {rows} = await client.query<StaffMember>(
    `SELECT staff_members.* FROM invitations
     JOIN staff_members ON staff_members.id = staff_id
     WHERE code_hash = $1 AND invited_email = $2 AND expires_at > $3`,
    [hashSecret(code), user.email, toTimestamp(nowMs)],
  );
  if (rows.length === 0) {
    throw new ApiError(
      400,
      'invalid_invitation',
      'code is incorrect, used, expired or for another e-mail address',
    );
  }
  return rows[0];
}

export async function acceptInvitation(
  client: PoolClient,
  acceptance: Acceptance,
  nowMs: number,
): Promise<StaffMember> {
  const {clinic_id: clinicId} = await getInvitedMember(
    client,
    acceptance,
    nowMs,
  );
  await lockClinic(client, clinicId);
  // The invitation may have been used, revoked or edited before the lock was granted.
  const {role} = await getInvitedMember(client, acceptance, nowMs);
  return activateMember(client, {clinicId, user: acceptance.user, role}, nowMs);
}
