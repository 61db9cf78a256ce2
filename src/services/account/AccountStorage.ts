import type {AccountIdentity, TokenPair} from '@chartwren/domain';
import type {Membership} from '../api/AuthApi';
import type {Database} from '../database/Database';
import {openDatabase} from '../database/openDatabase';
import type {AppServices} from '../interfaces';
import {generateEncryptionKey} from './generateEncryptionKey';
import {SecureEntry} from './SecureEntry';
import {SecureUserList} from './SecureUserList';
import {StartupError} from './StartupError';

interface StoredSession {
  identity: AccountIdentity;
  membership: Membership;
  tokens: TokenPair;
}

/** A session that ended but left its database. The token can still be revoked. */
export interface EndedSession {
  userId: string;
  accessToken: string;
}

interface DatabaseKey {
  clinicId: string;
  encryptionKey: string;
}

function getDatabaseName(userId: string): string {
  return `account-${userId}.db`;
}

/** What the phone stores for its accounts: sessions, database files and keys. */
export class AccountStorage {
  readonly currentSession: SecureEntry<StoredSession>;
  readonly endedSessions: SecureUserList<EndedSession>;
  private readonly pendingErasures: SecureUserList<{userId: string}>;

  constructor(private readonly services: AppServices) {
    const {secureStorage} = services;
    this.currentSession = new SecureEntry(secureStorage, 'session');
    this.endedSessions = new SecureUserList(secureStorage, 'ended-sessions');
    this.pendingErasures = new SecureUserList(
      secureStorage,
      'pending-erasures',
    );
  }

  async readCurrentSession(): Promise<StoredSession | null> {
    const session = await this.currentSession.read();
    // On iOS the secure storage outlives an uninstall, and the database does not.
    if (session && !(await this.hasDatabase(session.identity.user_id))) {
      await this.eraseAccount(session.identity.user_id);
      return null;
    }
    return session;
  }

  /** Opens or creates the database of `userId`. One of another clinic is erased first. */
  async openDatabase(userId: string, clinicId: string): Promise<Database> {
    // An erasure left pending would delete the new database at the next start.
    await this.finishPendingErasures();
    let key = await this.readKey(userId);
    if (key && key.clinicId !== clinicId) {
      await this.eraseAccount(userId);
      key = null;
    }
    key ??= await this.createKey(userId, clinicId);
    const name = getDatabaseName(userId);
    return openDatabase(this.services.database, name, key.encryptionKey);
  }

  /**
   * Erases everything stored for `userId`. The erasure is recorded before
   * `closeDatabase` runs, so `finishPendingErasures` completes it after a crash.
   */
  async eraseAccount(
    userId: string,
    closeDatabase?: () => Promise<void>,
  ): Promise<void> {
    try {
      await this.pendingErasures.putItem({userId});
    } finally {
      // The files go even if the secure storage is unavailable.
      await closeDatabase?.();
      await this.deleteAccountData(userId);
    }
  }

  async finishPendingErasures(): Promise<void> {
    for (const {userId} of await this.pendingErasures.listItems()) {
      await this.deleteAccountData(userId);
    }
  }

  /** Removes the session entries that cannot be read. It removes no key. */
  async removeUnreadableEntries(): Promise<void> {
    const {currentSession, endedSessions, pendingErasures} = this;
    for (const entry of [currentSession, endedSessions, pendingErasures]) {
      await entry.read().catch(() => entry.remove());
    }
  }

  private async deleteAccountData(userId: string): Promise<void> {
    await this.services.database.delete(getDatabaseName(userId));
    await this.services.files.system.clearTemporaryFiles();
    await this.getKeyEntry(userId).remove();
    const session = await this.currentSession.read();
    if (session?.identity.user_id === userId) {
      await this.currentSession.remove();
    }
    await this.endedSessions.removeItem(userId);
    await this.pendingErasures.removeItem(userId);
  }

  private hasDatabase(userId: string): Promise<boolean> {
    return this.services.database.exists(getDatabaseName(userId));
  }

  private async readKey(userId: string): Promise<DatabaseKey | null> {
    try {
      return await this.getKeyEntry(userId).read();
    } catch {
      throw new StartupError('key_unavailable');
    }
  }

  private async createKey(
    userId: string,
    clinicId: string,
  ): Promise<DatabaseKey> {
    if (await this.hasDatabase(userId)) {
      throw new StartupError('key_missing');
    }
    const encryptionKey = generateEncryptionKey();
    await this.getKeyEntry(userId).write({clinicId, encryptionKey});
    // A database is created only with a key that the storage returns.
    const storedKey = await this.readKey(userId);
    if (!storedKey) {
      throw new StartupError('key_unavailable');
    }
    return storedKey;
  }

  private getKeyEntry(userId: string): SecureEntry<DatabaseKey> {
    return new SecureEntry(
      this.services.secureStorage,
      `database-key.${userId}`,
    );
  }
}
