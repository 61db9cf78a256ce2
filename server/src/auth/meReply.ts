import type {MeReply, NoMembershipReply} from '@chartwren/domain';
import type {Pool} from 'pg';
import {getClinic} from '../staff/clinics';
import {getMember} from '../staff/staffMembers';
import type {Session} from './middleware';
import {getUser} from './users';

export async function getMeReply(
  pool: Pool,
  {userId, staffId}: Session,
): Promise<MeReply | NoMembershipReply> {
  const {account_id, email} = await getUser(pool, userId);
  const identity = {account_id, user_id: userId, email};
  if (staffId === null) {
    return {
      code: 'no_membership',
      message: 'account has no membership',
      ...identity,
    };
  }
  const member = await getMember(pool, staffId);
  const clinic = await getClinic(pool, member.clinic_id);
  return {...identity, staff_member: member, clinic};
}
