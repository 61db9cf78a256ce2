import type {StaffMember} from '@chartwren/domain';
import {useAccount} from './useAccount';
import {useStaffMembers} from './useStaffMembers';

export function useCurrentMember(): StaffMember {
  const {staffId} = useAccount();
  const member = useStaffMembers().find(({id}) => id === staffId);
  if (!member) {
    throw new Error(`staff member ${staffId} is missing from the store`);
  }
  return member;
}
