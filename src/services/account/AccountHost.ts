import {accountClosed, type AppStore} from '../../shared/redux/store';
import {syncStateChanged} from '../../shared/redux/syncSlice';
import type {Membership} from '../api/AuthApi';
import type {AppServices} from '../interfaces';
import {
  closeAccountContext,
  openAccountContext,
  type AccountContext,
} from './AccountContext';
import type {AccountStorage} from './AccountStorage';
import type {Session} from './Session';
import {toDatabaseStartupError} from './StartupError';
import {subscribeToCommits, type QueryCache} from './subscribeToCommits';

export interface AccountHostOptions {
  services: AppServices;
  storage: AccountStorage;
  store: AppStore;
  queryCache?: QueryCache;
}

/** Holds the open account, and ties the store and the query cache to its lifetime. */
export class AccountHost {
  account: AccountContext | null = null;

  constructor(private readonly options: AccountHostOptions) {}

  /** Rejects with `StartupError`. */
  async openAccount(session: Session, membership: Membership): Promise<void> {
    const {services, storage, store, queryCache} = this.options;
    const userId = session.identity.user_id;
    try {
      this.account = await openAccountContext({
        services,
        membership,
        database: await storage.openDatabase(userId, membership.clinic.id),
        api: session.api,
        abortController: session.abortController,
        onSyncStateChange: changes => store.dispatch(syncStateChanged(changes)),
      });
      await subscribeToCommits(this.account, store, queryCache);
    } catch (error) {
      throw toDatabaseStartupError(error);
    }
  }

  async closeAccount(): Promise<void> {
    const {account} = this;
    this.account = null;
    if (account) {
      await closeAccountContext(account);
    }
    this.options.store.dispatch(accountClosed());
    this.options.queryCache?.clear();
  }
}
