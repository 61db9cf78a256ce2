import type {StaffMember} from '@chartwren/domain';
import type {Request} from 'express';
import type {Clock} from '../../server/src/dependencies';
import {ApiError} from '../../server/src/errors';
import {FakeAccounts} from './FakeAccounts';
import type {FakeClinic} from './FakeClinic';

export interface FakeMembership {
  clinic: FakeClinic;
  member: StaffMember;
}

/** Everything that the fake server holds. */
export class FakeStore {
  readonly clock: Clock;
  readonly accounts: FakeAccounts;
  readonly clinics = new Map<string, FakeClinic>();

  constructor(clock: Clock) {
    this.clock = clock;
    this.accounts = new FakeAccounts(clock);
  }

  findMembership(userId: string): FakeMembership | undefined {
    return [...this.clinics.values()]
      .flatMap(clinic =>
        [...clinic.members.values()].map(member => ({clinic, member})),
      )
      .find(({member}) => member.user_id === userId);
  }

  /** Returns the active membership of the request's user, or throws 401 or 403. */
  requireMembership(request: Request): FakeMembership {
    const user = this.accounts.authenticateUser(request.headers.authorization);
    const membership = this.findMembership(user.userId);
    if (membership?.member.status !== 'active') {
      const code = membership ? 'revoked' : 'no_membership';
      throw new ApiError(403, code, 'account has no active membership');
    }
    return membership;
  }
}
