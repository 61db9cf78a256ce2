import type {Membership} from '../api/AuthApi';
import type {Api} from '../api/createApi';
import {
  createRepositories,
  type Repositories,
} from '../database/createRepositories';
import type {Database} from '../database/Database';
import {FileService} from '../files/FileService';
import type {AppServices} from '../interfaces';
import {SyncService} from '../sync/SyncService';
import type {SyncState} from '../sync/syncState';

/** Everything that belongs to the signed-in member. */
export interface AccountContext {
  clinicId: string;
  staffId: string;
  database: Database;
  repositories: Repositories;
  api: Api;
  sync: SyncService;
  files: FileService;
  /** Aborted when the account closes. All of its background work stops on it. */
  signal: AbortSignal;
  abortController: AbortController;
}

interface AccountOptions {
  services: AppServices;
  membership: Membership;
  database: Database;
  api: Api;
  /** The controller of the signal that `api` was created with. */
  abortController: AbortController;
  onSyncStateChange: (changes: Partial<SyncState>) => void;
}

/** Starts the account's services without a request. Closes `database` on failure. */
export async function openAccountContext(
  options: AccountOptions,
): Promise<AccountContext> {
  const account = createAccountContext(options);
  try {
    await ensureMembershipRows(account.repositories, options.membership);
    await account.files.start();
    await account.sync.start();
    return account;
  } catch (error) {
    await closeAccountContext(account);
    throw error;
  }
}

/** Aborts the account's work and closes its database, so a late reply writes nothing. */
export async function closeAccountContext(
  account: AccountContext,
): Promise<void> {
  account.abortController.abort();
  await account.database.close();
}

/** Writes only to a new database, so that the app also starts on a full disk. */
async function ensureMembershipRows(
  repositories: Repositories,
  {clinic, staff_member}: Membership,
): Promise<void> {
  if (!(await repositories.staff.findById(staff_member.id))) {
    await repositories.clinic.storeClinic(clinic);
    await repositories.staff.storeMembers([staff_member]);
  }
}

function createAccountContext(options: AccountOptions): AccountContext {
  const {services, membership, database, api, abortController} = options;
  const {signal} = abortController;
  const scope = {
    database,
    clinicId: membership.clinic.id,
    staffId: membership.staff_member.id,
  };
  const repositories = createRepositories({...scope, clock: services.clock});
  const files = new FileService({
    ...scope,
    client: api.client,
    services,
    attachments: repositories.attachments,
  });
  const sync = new SyncService({
    ...scope,
    client: api.client,
    services,
    signal,
    onStateChange: options.onSyncStateChange,
    onSyncEnd: () => files.transferFiles(),
  });
  return {...scope, repositories, api, sync, files, signal, abortController};
}
