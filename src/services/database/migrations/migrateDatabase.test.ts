import {FakeDatabaseAdapter} from '../../../../dev/fakes/FakeDatabaseAdapter';
import {buildPatient} from '../../../../test/factories';
import {
  createTestStore,
  TEST_DATABASE_NAME,
} from '../../../../test/support/phone/TestStore';
import {MIGRATIONS} from '.';
import {DatabaseTooNewError, migrateDatabase} from './migrateDatabase';

const ADD_COLUMN = 'ALTER TABLE patients ADD COLUMN nickname TEXT';
const FAILING_MIGRATION = [
  ADD_COLUMN,
  'DELETE FROM pending_changes',
  'SELECT missing_column',
];

describe('migrateDatabase', () => {
  it('keeps pending changes when a migration fails halfway', async () => {
    const store = await createTestStore();
    await store.insertRow('patients', buildPatient());

    await expect(
      migrateDatabase(store.database, [...MIGRATIONS, FAILING_MIGRATION]),
    ).rejects.toThrow();

    expect(await store.listChanges()).toHaveLength(1);
  });

  it('runs a failed migration again from its first statement', async () => {
    const {database} = await createTestStore();
    await expect(
      migrateDatabase(database, [...MIGRATIONS, FAILING_MIGRATION]),
    ).rejects.toThrow();

    await migrateDatabase(database, [...MIGRATIONS, [ADD_COLUMN]]);

    expect(await database.query('SELECT nickname FROM patients')).toEqual([]);
  });

  it('refuses a newer database and leaves its file unchanged', async () => {
    const adapter = new FakeDatabaseAdapter();
    const readFile = () =>
      Buffer.from(adapter.files.get(TEST_DATABASE_NAME)!.bytes).toString(
        'base64',
      );
    const store = await createTestStore(adapter);
    await migrateDatabase(store.database, [...MIGRATIONS, [ADD_COLUMN]]);
    await store.database.close();
    const expected = readFile();

    await expect(store.openDatabase(adapter)).rejects.toThrow(
      DatabaseTooNewError,
    );

    expect(readFile()).toBe(expected);
  });
});
