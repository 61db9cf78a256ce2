import {clinicLoaded} from '../../shared/redux/clinicSlice';
import type {AppStore} from '../../shared/redux/store';
import type {TableName} from '../database/tableName';
import type {AccountContext} from './AccountContext';
import {refreshTimeline, TIMELINE_TABLES} from './refreshTimeline';

export interface QueryCache {
  invalidateTables(changedTables: ReadonlySet<TableName>): void;
  clear(): void;
}

/** Copies data that is read from `tables` into the store. */
interface StoreRefresher {
  tables: TableName[];
  refresh(account: AccountContext, store: AppStore): Promise<void>;
}

const STORE_REFRESHERS: StoreRefresher[] = [
  {tables: ['clinics', 'staff_members'], refresh: refreshClinic},
  {tables: TIMELINE_TABLES, refresh: refreshTimeline},
];

async function refreshClinic(
  {repositories, signal}: AccountContext,
  store: AppStore,
): Promise<void> {
  const clinic = await repositories.clinic.getClinic();
  const staffMembers = await repositories.staff.listMembers();
  if (!signal.aborted) {
    store.dispatch(clinicLoaded({clinic, staffMembers}));
  }
}

/** Loads `store`, then keeps it and `queryCache` current until `account` closes. */
export async function subscribeToCommits(
  account: AccountContext,
  store: AppStore,
  queryCache?: QueryCache,
): Promise<void> {
  account.database.subscribe(changedTables => {
    queryCache?.invalidateTables(changedTables);
    for (const {tables, refresh} of STORE_REFRESHERS) {
      if (tables.some(table => changedTables.has(table))) {
        // After a failed read the store keeps its data until the next commit.
        refresh(account, store).catch(() => undefined);
      }
    }
  });
  await Promise.all(
    STORE_REFRESHERS.map(({refresh}) => refresh(account, store)),
  );
}
