import type {Clinic, StaffMember} from '../rows';
import type {ApiErrorReply} from './apiErrors';

export interface TokenPair {
  access_token: string;
  refresh_token: string;
}

export interface AccountIdentity {
  /** The short identifier that a person reads to the clinic head. */
  account_id: string;
  user_id: string;
  email: string;
}

/** The 200 reply of `GET /me`. The member's status is `active` or `revoked`. */
export interface MeReply extends AccountIdentity {
  staff_member: StaffMember;
  clinic: Clinic;
}

/** The 404 reply of `GET /me`. */
export interface NoMembershipReply extends AccountIdentity, ApiErrorReply {
  code: 'no_membership';
}

export interface StaffMemberReply {
  staff_member: StaffMember;
}

export interface StaffListReply {
  staff_members: StaffMember[];
}
