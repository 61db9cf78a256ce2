import {
  pickFields,
  ROW_SCHEMAS,
  type RowByTable,
  type SyncedTable,
  type WritableTable,
} from '@chartwren/domain';
import {FakeClock} from '../../../dev/fakes/FakeClock';
import {FakeDatabaseAdapter} from '../../../dev/fakes/FakeDatabaseAdapter';
import {
  createRepositories,
  type Repositories,
} from '../../../src/services/database/createRepositories';
import type {Database} from '../../../src/services/database/Database';
import {openDatabase} from '../../../src/services/database/openDatabase';
import {selectChanges} from '../../../src/services/database/queue/pendingChange';
import {findRow, selectRows} from '../../../src/services/database/readRows';
import type {
  NewRow,
  RowChanges,
} from '../../../src/services/database/rowFields';
import {RowWriter} from '../../../src/services/database/RowWriter';
import {upsertRows} from '../../../src/services/database/upsertRows';
import type {DatabaseAdapter} from '../../../src/services/interfaces';
import {buildClinic, buildStaffMember} from '../../factories';

export const TEST_DATABASE_NAME = 'account';
const TEST_ENCRYPTION_KEY = '0'.repeat(64);

/** One account's database and repositories, with shortcuts for tests. */
export class TestStore {
  database!: Database;
  repositories!: Repositories;
  writer!: RowWriter;

  constructor(
    readonly clock: FakeClock,
    readonly clinicId: string,
    readonly staffId: string,
  ) {}

  async openDatabase(adapter: DatabaseAdapter) {
    const database = await openDatabase(
      adapter,
      TEST_DATABASE_NAME,
      TEST_ENCRYPTION_KEY,
    );
    const {clock, clinicId, staffId} = this;
    const context = {database, clock, clinicId, staffId};
    this.database = database;
    this.repositories = createRepositories(context);
    this.writer = new RowWriter(context);
  }

  /** Stores `rows` without queueing a change. */
  storeRows = <Table extends SyncedTable>(
    table: Table,
    rows: RowByTable[Table][],
  ) =>
    this.database.transaction(transaction =>
      upsertRows(transaction, table, rows),
    );

  listChanges = () => selectChanges(this.database);

  listRows<Table extends SyncedTable>(table: Table) {
    return selectRows(this.database, table);
  }

  findRow<Table extends SyncedTable>(table: Table, id: string) {
    return findRow(this.database, table, id);
  }

  /** Writes a factory's `row` as the user's insert. */
  insertRow<Table extends WritableTable>(table: Table, row: RowByTable[Table]) {
    const values = pickFields({...row}, Object.keys(ROW_SCHEMAS[table].shape));
    return this.database.transaction(transaction =>
      this.writer.insert(transaction, table, values as NewRow<Table>),
    );
  }

  updateRow<Table extends WritableTable>(
    table: Table,
    id: string,
    changes: RowChanges<Table>,
    initialValues?: RowChanges<Table>,
  ) {
    return this.database.transaction(transaction =>
      this.writer.update(transaction, table, id, changes, initialValues),
    );
  }
}

/** Returns a store that holds only a clinic and its member, without a server. */
export async function createTestStore(
  adapter = new FakeDatabaseAdapter(),
): Promise<TestStore> {
  const clinic = buildClinic();
  const member = buildStaffMember();
  const store = new TestStore(new FakeClock(), clinic.id, member.id);
  await store.openDatabase(adapter);
  await store.storeRows('clinics', [clinic]);
  await store.storeRows('staff_members', [member]);
  return store;
}
