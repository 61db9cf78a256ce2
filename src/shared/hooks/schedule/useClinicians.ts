import type {StaffMember} from '@chartwren/domain';
import {useStaffMembers} from '../account/useStaffMembers';

interface Clinicians {
  /** The members who can be given an appointment. */
  clinicians: StaffMember[];
  hasSeveralClinicians: boolean;
  /** Also true in a one-person clinic if `staffId` is a revoked member. */
  hasOtherClinician(staffId: string): boolean;
  findClinician(staffId: string | null | undefined): StaffMember | undefined;
  /** Also names a revoked member, whose appointments remain. */
  getMemberName(staffId: string): string;
}

export function useClinicians(): Clinicians {
  const members = useStaffMembers();
  const clinicians = members.filter(({status}) => status === 'active');
  return {
    clinicians,
    hasSeveralClinicians: clinicians.length > 1,
    hasOtherClinician: staffId => clinicians.some(({id}) => id !== staffId),
    findClinician: staffId => clinicians.find(({id}) => id === staffId),
    getMemberName: staffId =>
      members.find(({id}) => id === staffId)?.display_name ?? '',
  };
}
