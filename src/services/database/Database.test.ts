import {createTestStore} from '../../../test/support/phone/TestStore';
import {DatabaseClosedError, type Database} from './Database';
import {isStorageFullError} from './storageErrors';

const INSERT_SETTING = "INSERT INTO settings VALUES ('filter', 'mine')";
const SELECT_SETTINGS = 'SELECT * FROM settings';
const SYNCHRONOUS_FULL = 2;

let database: Database;

beforeEach(async () => {
  ({database} = await createTestStore());
});

function failAfterInsert() {
  return database.transaction(async transaction => {
    await transaction.execute('settings', INSERT_SETTING);
    throw new Error('interrupted');
  });
}

describe('Database', () => {
  it('rolls back a transaction whose callback rejects', async () => {
    await expect(failAfterInsert()).rejects.toThrow('interrupted');

    expect(await database.query(SELECT_SETTINGS)).toEqual([]);
  });

  it('hides uncommitted rows from a concurrent read', async () => {
    let concurrentRead;
    const failedTransaction = database.transaction(async transaction => {
      await transaction.execute('settings', INSERT_SETTING);
      concurrentRead = database.query(SELECT_SETTINGS);
      await transaction.query('SELECT missing_column');
    });

    await expect(failedTransaction).rejects.toThrow();
    expect(await concurrentRead).toEqual([]);
  });

  it('emits the changed tables once per commit', async () => {
    const listener = jest.fn();
    database.subscribe(listener);

    await database.transaction(async transaction => {
      await transaction.execute('settings', INSERT_SETTING);
      await transaction.execute('clinics', "UPDATE clinics SET name = 'Elm'");
    });

    expect(listener.mock.calls).toEqual([[new Set(['settings', 'clinics'])]]);
  });

  it('emits nothing for a commit that changed no row', async () => {
    const listener = jest.fn();
    database.subscribe(listener);

    await database.execute('settings', 'DELETE FROM settings');

    expect(listener).not.toHaveBeenCalled();
  });

  it('emits nothing for a rollback', async () => {
    const listener = jest.fn();
    database.subscribe(listener);

    await expect(failAfterInsert()).rejects.toThrow();

    expect(listener).not.toHaveBeenCalled();
  });

  it('waits for the disk again after a transaction that is not durable', async () => {
    await database.transaction(async () => {}, {isDurable: false});

    const rows = await database.transaction(transaction =>
      transaction.query('PRAGMA synchronous'),
    );

    expect(rows).toEqual([{synchronous: SYNCHRONOUS_FULL}]);
  });

  it('completes a write that was requested before close', async () => {
    const write = database.execute('settings', INSERT_SETTING);

    await database.close();

    expect(await write).toBe(1);
  });

  it('rejects a call after close', async () => {
    database.close();

    await expect(database.query(SELECT_SETTINGS)).rejects.toThrow(
      DatabaseClosedError,
    );
  });

  it("rejects with SQLite's own error when the file cannot grow", async () => {
    await database.query('PRAGMA max_page_count = 1');

    const write = database.execute(
      'settings',
      "INSERT INTO settings VALUES ('note', ?)",
      ['x'.repeat(100_000)],
    );

    expect(await write.catch(isStorageFullError)).toBe(true);
  });
});
