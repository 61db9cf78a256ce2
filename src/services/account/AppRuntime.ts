import {createAppStore} from '../../shared/redux/store';
import {AuthApi} from '../api/AuthApi';
import {HttpClient} from '../api/HttpClient';
import type {AppServices, AppStateStatus, Unsubscribe} from '../interfaces';
import {AccountStorage} from './AccountStorage';
import {AppLock} from './AppLock';
import {AuthService} from './AuthService';
import {PreferencesService} from './PreferencesService';
import {SessionManager} from './SessionManager';
import type {QueryCache} from './subscribeToCommits';

/** The app without its screens. An instance is started once and stopped once. */
export class AppRuntime {
  readonly store = createAppStore();
  readonly preferences: PreferencesService;
  readonly appLock: AppLock;
  readonly sessions: SessionManager;
  readonly auth: AuthService;
  private readonly abortController = new AbortController();
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly services: AppServices, queryCache?: QueryCache) {
    const {store} = this;
    const storage = new AccountStorage(services);
    const api = new AuthApi(
      new HttpClient(services, this.abortController.signal),
    );
    this.preferences = new PreferencesService(services, store);
    this.appLock = new AppLock(services, store);
    this.sessions = new SessionManager({services, storage, store, queryCache});
    this.auth = new AuthService(api, this.sessions, storage, this.appLock);
  }

  /** Restores the stored state. It waits for no request and never rejects. */
  async start(): Promise<void> {
    const {appState, network, files} = this.services;
    this.subscriptions = [
      appState.subscribe(status => this.handleAppStateChange(status)),
      network.subscribe(
        isConnected => isConnected && this.checkEndedSessions(),
      ),
    ];
    await Promise.all([
      this.preferences.loadPreferences(),
      this.sessions.restoreSession(),
      // Copies made for viewers and sharing. The next start tries again.
      files.system.clearTemporaryFiles().catch(() => undefined),
    ]);
    this.checkEndedSessions();
    // If this request fails, the next sync detects a revocation.
    this.auth.checkMembership().catch(() => undefined);
  }

  async stop(): Promise<void> {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.abortController.abort();
    await this.sessions.suspendSession();
  }

  private handleAppStateChange(status: AppStateStatus): void {
    this.appLock.handleAppStateChange(status);
    if (status === 'active') {
      // The phone's language may have changed.
      this.preferences.loadPreferences();
      this.checkEndedSessions();
    }
  }

  private checkEndedSessions(): void {
    // A failed check is repeated on reconnect and on foreground.
    this.auth.checkEndedSessions().catch(() => undefined);
  }
}
