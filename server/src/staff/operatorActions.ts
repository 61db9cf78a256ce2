import type {StaffMember} from '@chartwren/domain';
import type {PoolClient} from 'pg';
import {lockClinic} from '../sync/syncTimestamps';
import {
  getClinicMember,
  isActiveHead,
  revokeAccess,
  type MemberKey,
} from './headActions';
import {createInvitation, type Invitation} from './invitations';
import {listMembers} from './staffMembers';

/**
 * Invites `email` as a head. While the clinic has no active head, it also revokes
 * the other head invitations, because their address may have been mistyped.
 */
export async function createHeadInvitation(
  client: PoolClient,
  {clinicId, email}: {clinicId: string; email: string},
  nowMs: number,
): Promise<Invitation> {
  const invitation = await createInvitation(
    client,
    {clinicId, email, role: 'head'},
    nowMs,
  );
  const members = await listMembers(client, clinicId);
  if (members.some(isActiveHead)) {
    return invitation;
  }
  const earlierInvitees = members.filter(
    ({id, role, status}) =>
      role === 'head' && status === 'invited' && id !== invitation.member.id,
  );
  for (const member of earlierInvitees) {
    await revokeAccess(client, member, nowMs);
  }
  return invitation;
}

/** Can revoke the last head, because an operator can invite another. */
export async function revokeMemberAsOperator(
  client: PoolClient,
  key: MemberKey,
  nowMs: number,
): Promise<StaffMember> {
  await lockClinic(client, key.clinicId);
  return revokeAccess(client, await getClinicMember(client, key), nowMs);
}
