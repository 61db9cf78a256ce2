import type {DatabaseAdapter} from '../interfaces';
import {Database} from './Database';
import {MIGRATIONS} from './migrations';
import {migrateDatabase} from './migrations/migrateDatabase';

const SETUP_STATEMENTS = [
  // 32 MB, because a page that leaves the cache must be decrypted again.
  'PRAGMA cache_size = -32768',
  // A first sync rewrites the same index pages in every batch. With a longer
  // log, here 16 MB, each is copied to the database file less often.
  'PRAGMA wal_autocheckpoint = 4096',
];

/** Opens and migrates the database `name`. Leaves it closed on failure. */
export async function openDatabase(
  adapter: DatabaseAdapter,
  name: string,
  encryptionKey: string,
): Promise<Database> {
  const database = new Database(await adapter.open(name, encryptionKey));
  try {
    for (const statement of SETUP_STATEMENTS) {
      await database.query(statement);
    }
    await migrateDatabase(database, MIGRATIONS);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
