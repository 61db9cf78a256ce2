import type {AccountIdentity, TokenPair} from '@chartwren/domain';
import type {SessionEndReason} from '../api/ApiClient';
import type {Membership, Profile} from '../api/AuthApi';
import {createApi, type Api} from '../api/createApi';
import {HttpClient, type HttpServices} from '../api/HttpClient';
import type {AccountStorage} from './AccountStorage';

interface SessionOptions {
  services: HttpServices;
  storage: AccountStorage;
  profile: Profile;
  tokens: TokenPair;
  onEnd: (reason: SessionEndReason) => void;
}

/** Returns the id of the clinic in which `profile` is an active member, if any. */
export function getActiveClinicId({membership}: Profile): string | null {
  return membership?.staff_member.status === 'active'
    ? membership.clinic.id
    : null;
}

/** One sign-in: its account, its current tokens and the API client that uses them. */
export class Session implements Profile {
  readonly identity: AccountIdentity;
  readonly membership: Membership | null;
  readonly abortController = new AbortController();
  readonly api: Api;
  tokens: TokenPair;
  private readonly storage: AccountStorage;

  constructor({services, storage, profile, tokens, onEnd}: SessionOptions) {
    this.identity = profile.identity;
    this.membership = profile.membership;
    this.tokens = tokens;
    this.storage = storage;
    this.api = createApi(
      new HttpClient(services, this.abortController.signal),
      {
        tokens,
        saveTokens: newTokens => this.saveTokens(newTokens),
        onSessionEnd: onEnd,
      },
    );
  }

  /** Stores this session as the one that the next app start restores. */
  async storeAsCurrent(): Promise<void> {
    const stored = await this.storage.currentSession.read();
    if (stored?.tokens.refresh_token !== this.tokens.refresh_token) {
      await this.storage.endedSessions.removeItem(this.identity.user_id);
      await this.saveTokens(this.tokens);
    }
  }

  /** Keeps only the access token, with which a later revocation is detected. */
  async storeAsEnded(): Promise<void> {
    await this.storage.endedSessions.putItem({
      userId: this.identity.user_id,
      accessToken: this.tokens.access_token,
    });
    await this.storage.currentSession.remove();
  }

  private async saveTokens(tokens: TokenPair): Promise<void> {
    const {identity, membership} = this;
    if (membership?.staff_member.status === 'active') {
      await this.storage.currentSession.write({identity, membership, tokens});
    }
    this.tokens = tokens;
  }
}
