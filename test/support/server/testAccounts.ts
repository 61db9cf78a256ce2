import {randomUUID} from 'node:crypto';
import type {Clinic, StaffMember} from '@chartwren/domain';
import type {TestClient} from './TestClient';

/** A signed-in user. */
export interface TestAccount {
  userId: string;
  accountId: string;
  displayName: string;
  email: string;
  password: string;
  tokens: {access_token: string; refresh_token: string};
  client: TestClient;
}

export interface TestMember extends TestAccount {
  clinicId: string;
  staffId: string;
  staffMember: StaffMember;
}

export interface TestClinic {
  clinic: Clinic;
  head: TestMember;
}

export function generateCredentials() {
  return {email: `${randomUUID()}@clinic.example`, password: randomUUID()};
}

export function toTestMember(
  account: TestAccount,
  staffMember: StaffMember,
): TestMember {
  return {
    ...account,
    clinicId: staffMember.clinic_id,
    staffId: staffMember.id,
    staffMember,
  };
}
