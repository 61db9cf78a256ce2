import {execFile} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import path from 'node:path';
import {promisify} from 'node:util';
import {
  createDatabase,
  dropDatabase,
  listDatabases,
  withAdministrationClient,
} from '../../../dev/database/administration';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export function createDatabaseName(prefix: string): string {
  return `${prefix}_${randomBytes(6).toString('hex')}`;
}

async function createMigratedDatabase(name: string): Promise<string> {
  const url = await createDatabase(name);
  try {
    await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', path.join(__dirname, 'runMigrations.ts')],
      {cwd: __dirname, env: {...process.env, DATABASE_URL: url}},
    );
  } catch (error) {
    await dropDatabase(name);
    throw error;
  }
  return url;
}

/** The first Jest worker to take the lock migrates the template for all of them. */
function ensureTemplate(name: string): Promise<void> {
  return withAdministrationClient(async client => {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    if (!(await listDatabases()).includes(name)) {
      await createMigratedDatabase(name);
    }
  });
}

async function copyTemplate(name: string): Promise<string> {
  const template = `${process.env.TEST_DATABASE_PREFIX}_template`;
  await ensureTemplate(template);
  return createDatabase(name, template);
}

async function createNamedDatabase(
  create: (name: string) => Promise<string>,
): Promise<TestDatabase> {
  const name = createDatabaseName(
    process.env.TEST_DATABASE_PREFIX ?? 'chartwren_test',
  );
  return {name, url: await create(name), drop: () => dropDatabase(name)};
}

/** Creates a migrated database. Under Jest it is a copy of one template. */
export function createTestDatabase(): Promise<TestDatabase> {
  return createNamedDatabase(
    process.env.TEST_DATABASE_PREFIX ? copyTemplate : createMigratedDatabase,
  );
}

/** Creates a database without tables. */
export function createEmptyDatabase(): Promise<TestDatabase> {
  return createNamedDatabase(createDatabase);
}
