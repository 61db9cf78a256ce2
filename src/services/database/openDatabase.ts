import type {DatabaseAdapter} from '../interfaces';
import {Database} from './Database';
import {MIGRATIONS} from './migrations';
import {migrateDatabase} from './migrations/migrateDatabase';

/** Opens and migrates the database `name`. Leaves it closed on failure. */
export async function openDatabase(
  adapter: DatabaseAdapter,
  name: string,
  encryptionKey: string,
): Promise<Database> {
  const database = new Database(await adapter.open(name, encryptionKey));
  try {
    await migrateDatabase(database, MIGRATIONS);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
