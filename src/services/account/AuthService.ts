import type {
  AcceptInvitationRequest,
  LoginRequest,
  RegisterRequest,
  TokenPair,
} from '@chartwren/domain';
import type {AuthApi} from '../api/AuthApi';
import {hasErrorCode} from '../api/errors';
import type {AccountStorage} from './AccountStorage';
import type {AppLock} from './AppLock';
import {getActiveClinicId} from './Session';
import type {SessionManager} from './SessionManager';

/** Sends the account requests, and passes their results to the session manager. */
export class AuthService {
  constructor(
    readonly api: AuthApi,
    private readonly sessions: SessionManager,
    private readonly storage: AccountStorage,
    private readonly appLock: AppLock,
  ) {}

  async signIn(request: LoginRequest): Promise<void> {
    await this.startSession(await this.api.logIn(request));
  }

  async createAccount(request: RegisterRequest): Promise<void> {
    await this.startSession(await this.api.register(request));
  }

  /** Erases the account's data, pending changes included. It works offline. */
  async signOut(): Promise<void> {
    const session = this.sessions.getSession();
    await this.sessions.eraseSession();
    if (session) {
      // The phone has no copy of the tokens now. If this fails, they expire.
      this.api.logOut(session.tokens).catch(() => undefined);
    }
  }

  async acceptInvitation(request: AcceptInvitationRequest): Promise<void> {
    await this.sessions.getSession()?.api.account.acceptInvitation(request);
    await this.checkMembership();
  }

  /** Applies a change of the membership. Returns whether it is active. */
  async checkMembership(): Promise<boolean> {
    const session = this.sessions.getSession();
    if (!session) {
      return false;
    }
    const profile = await session.api.account.fetchProfile();
    const clinicId = getActiveClinicId(profile);
    if (clinicId !== getActiveClinicId(session)) {
      await this.sessions.updateSession(session, profile);
    }
    return clinicId !== null;
  }

  /** Erases each account that was revoked after its session on this phone ended. */
  async checkEndedSessions(): Promise<void> {
    for (const endedSession of await this.storage.endedSessions.listItems()) {
      try {
        await this.api.fetchProfile(endedSession.accessToken);
      } catch (error) {
        if (hasErrorCode(error, 'revoked')) {
          await this.sessions.eraseEndedSession(endedSession);
        }
      }
    }
  }

  /** Discards a stored session that cannot be read. Databases and keys stay. */
  async discardUnreadableSession(): Promise<void> {
    await this.storage.removeUnreadableEntries();
    await this.sessions.restoreSession();
  }

  private async startSession(tokens: TokenPair): Promise<void> {
    const profile = await this.api.fetchProfile(tokens.access_token);
    await this.appLock.unlockAfterSignIn();
    await this.sessions.startSession(profile, tokens);
  }
}
