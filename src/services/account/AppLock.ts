import {MINUTE_MS} from '@chartwren/domain';
import {lockStatusChanged, type LockStatus} from '../../shared/redux/lockSlice';
import type {AppStore} from '../../shared/redux/store';
import type {
  AppServices,
  AppStateStatus,
  AuthenticationPrompt,
} from '../interfaces';

/** Locks the app after a time in the background. The store starts locked. */
export class AppLock {
  private backgroundStartMs: number | null = null;
  private isPromptOpen = false;

  constructor(
    private readonly services: AppServices,
    private readonly store: AppStore,
  ) {}

  handleAppStateChange(status: AppStateStatus): void {
    const {clock} = this.services;
    // Android reports its own passcode screen as `background`.
    if (status === 'background' && !this.isPromptOpen) {
      this.backgroundStartMs ??= clock.getMonotonicTime();
    }
    if (status === 'active' && this.backgroundStartMs !== null) {
      const {lockTimeoutMinutes} = this.store.getState().preferences;
      const elapsedMs = clock.getMonotonicTime() - this.backgroundStartMs;
      if (elapsedMs >= lockTimeoutMinutes * MINUTE_MS) {
        this.setStatus('locked');
      }
      this.backgroundStartMs = null;
    }
  }

  /** Asks for biometrics or the passcode. Does nothing while a prompt is open. */
  async requestUnlock(prompt: AuthenticationPrompt): Promise<void> {
    if (this.isPromptOpen) {
      return;
    }
    this.isPromptOpen = true;
    const status = await this.authenticateUser(prompt);
    this.isPromptOpen = false;
    this.setStatus(status);
    // If the app is in the background by now, the timeout starts here.
    this.handleAppStateChange(this.services.appState.getStatus());
  }

  /** The password has identified the user, so the phone only needs a passcode. */
  async unlockAfterSignIn(): Promise<void> {
    const hasPasscode = await this.services.deviceAuthentication.isAvailable();
    this.setStatus(hasPasscode ? 'unlocked' : 'passcode_required');
  }

  private async authenticateUser(
    prompt: AuthenticationPrompt,
  ): Promise<LockStatus> {
    const {deviceAuthentication} = this.services;
    try {
      if (!(await deviceAuthentication.isAvailable())) {
        return 'passcode_required';
      }
      const isAuthenticated = await deviceAuthentication.authenticate(prompt);
      return isAuthenticated ? 'unlocked' : 'locked';
    } catch {
      return 'authentication_failed';
    }
  }

  private setStatus(status: LockStatus): void {
    this.store.dispatch(lockStatusChanged(status));
  }
}
