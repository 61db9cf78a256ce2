import type {TokenPair} from '@chartwren/domain';
import {Mutex} from 'async-mutex';
import {
  sessionChanged,
  type SessionState,
} from '../../shared/redux/sessionSlice';
import type {SessionEndReason} from '../api/ApiClient';
import type {Profile} from '../api/AuthApi';
import type {AccountContext} from './AccountContext';
import {AccountHost, type AccountHostOptions} from './AccountHost';
import type {AccountStorage, EndedSession} from './AccountStorage';
import {Session} from './Session';
import {StartupError} from './StartupError';

type Transition = () => Promise<SessionState>;

/**
 * The session state machine. Transitions run one at a time, send no request and
 * never reject: a storage failure leads to the `failed` state.
 */
export class SessionManager {
  private readonly mutex = new Mutex();
  private readonly host: AccountHost;
  private readonly storage: AccountStorage;
  private session: Session | null = null;

  constructor(private readonly options: AccountHostOptions) {
    this.host = new AccountHost(options);
    this.storage = options.storage;
  }

  getSession(): Session | null {
    return this.session;
  }

  /** Returns the open account. It is set whenever the state is `ready`. */
  getAccount(): AccountContext | null {
    return this.host.account;
  }

  /** Opens the stored session, or the one whose opening has just failed. */
  restoreSession(): Promise<void> {
    return this.runTransition(async () => {
      await this.storage.finishPendingErasures();
      const session = this.session ?? (await this.storage.readCurrentSession());
      return session
        ? this.openSession(session, session.tokens)
        : {status: 'signed_out'};
    });
  }

  startSession(profile: Profile, tokens: TokenPair): Promise<void> {
    return this.runTransition(() => this.openSession(profile, tokens));
  }

  /** Reopens `session` with a changed `profile`. */
  updateSession(session: Session, profile: Profile): Promise<void> {
    return this.runIfCurrent(session, () =>
      profile.membership
        ? this.openSession(profile, session.tokens)
        : this.endSession(session, 'no_membership'),
    );
  }

  eraseSession(): Promise<void> {
    return this.runTransition(async () => {
      // Without a membership the user was not shown what an erase would lose.
      await (this.session?.membership
        ? this.eraseAccount(this.session.identity.user_id)
        : this.closeSession());
      return {status: 'signed_out'};
    });
  }

  /** Erases the account of `endedSession`, unless it has signed in again. */
  eraseEndedSession({userId, accessToken}: EndedSession): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const endedSessions = await this.storage.endedSessions.listItems();
      if (endedSessions.some(ended => ended.accessToken === accessToken)) {
        await this.storage.eraseAccount(userId);
      }
    });
  }

  /** Closes the account and leaves everything stored, as an app exit does. */
  suspendSession(): Promise<void> {
    return this.mutex.runExclusive(() => this.closeSession());
  }

  private async openSession(
    profile: Profile,
    tokens: TokenPair,
  ): Promise<SessionState> {
    const {identity, membership} = profile;
    await (membership?.staff_member.status === 'revoked'
      ? this.eraseAccount(identity.user_id)
      : this.closeSession());
    const session: Session = new Session({
      ...this.options,
      profile,
      tokens,
      onEnd: reason =>
        this.runIfCurrent(session, () => this.endSession(session, reason)),
    });
    this.session = session;
    if (membership?.staff_member.status !== 'active') {
      return {status: 'no_access', identity};
    }
    await this.host.openAccount(session, membership);
    await session.storeAsCurrent();
    return {status: 'ready', identity};
  }

  private async endSession(
    session: Session,
    reason: SessionEndReason,
  ): Promise<SessionState> {
    const {identity} = session;
    if (reason === 'revoked') {
      await this.eraseAccount(identity.user_id);
      return {status: 'signed_out', notice: 'revoked'};
    }
    // The screens unmount first, so that they can still save their typed text.
    this.setState({status: 'loading'});
    await session.storeAsEnded();
    await this.closeSession();
    await this.options.services.files.system.clearTemporaryFiles();
    return reason === 'expired'
      ? {status: 'signed_out', notice: 'expired', email: identity.email}
      : this.openSession({identity, membership: null}, session.tokens);
  }

  private eraseAccount(userId: string): Promise<void> {
    return this.storage.eraseAccount(userId, () => this.closeSession());
  }

  private async closeSession(): Promise<void> {
    if (this.host.account) {
      this.setState({status: 'loading'});
    }
    this.session?.abortController.abort();
    this.session = null;
    await this.host.closeAccount();
  }

  private runIfCurrent(
    session: Session,
    transition: Transition,
  ): Promise<void> {
    return this.runTransition(async () =>
      session === this.session
        ? transition()
        : this.options.store.getState().session,
    );
  }

  private runTransition(transition: Transition): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        this.setState(await transition());
      } catch (error) {
        const failure =
          error instanceof StartupError ? error.failure : 'storage_unavailable';
        this.setState({status: 'failed', failure});
        await this.host.closeAccount();
      }
    });
  }

  private setState(state: SessionState): void {
    this.options.store.dispatch(sessionChanged(state));
  }
}
