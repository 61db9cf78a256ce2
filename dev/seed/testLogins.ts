import type {StaffRole} from '@chartwren/domain';

export const TEST_PASSWORD = 'chartwren-dev';

export interface TestLogin {
  email: string;
  displayName: string;
  /** Null for an account without a membership. */
  role: StaffRole | null;
}

export const TEST_LOGINS = {
  head: {email: 'head@clinic.test', displayName: 'Dr Samir Aziz', role: 'head'},
  doctor: {
    email: 'doctor@clinic.test',
    displayName: 'Dr Hannah Lindgren',
    role: 'doctor',
  },
  staff: {
    email: 'staff@clinic.test',
    displayName: 'Grace Mensah',
    role: 'staff',
  },
  noAccess: {
    email: 'new@clinic.test',
    displayName: 'Dr Omar Farouk',
    role: null,
  },
} satisfies Record<string, TestLogin>;

export type TestLoginName = keyof typeof TEST_LOGINS;
