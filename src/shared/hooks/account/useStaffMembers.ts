import type {StaffMember} from '@chartwren/domain';
import {useAppSelector} from '../../redux/hooks';

/** Returns the clinic's members of every status, ordered by name. */
export function useStaffMembers(): StaffMember[] {
  return useAppSelector(state => state.clinic.staffMembers);
}
