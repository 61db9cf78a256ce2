import {randomBytes} from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
} from '../../../dev/database/administration';
import {migrateDatabase} from '../../../server/src/database/migrate';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Under Jest, the name starts with the template's, so that the teardown finds it. */
async function createUniqueDatabase(template?: string): Promise<TestDatabase> {
  const prefix = process.env.TEST_DATABASE_TEMPLATE ?? 'chartwren_test';
  const name = `${prefix}_${randomBytes(6).toString('hex')}`;
  const url = await createDatabase(name, template);
  return {name, url, drop: () => dropDatabase(name)};
}

/** Creates a database without tables. */
export function createEmptyDatabase(): Promise<TestDatabase> {
  return createUniqueDatabase();
}

/** A test file cannot call this, because Jest's sandbox cannot load node-pg-migrate. */
export async function createMigratedDatabase(): Promise<TestDatabase> {
  const database = await createEmptyDatabase();
  try {
    await migrateDatabase(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}

/** Creates a migrated database. Under Jest it is a copy of the run's template. */
export function createTestDatabase(): Promise<TestDatabase> {
  const template = process.env.TEST_DATABASE_TEMPLATE;
  return template ? createUniqueDatabase(template) : createMigratedDatabase();
}
