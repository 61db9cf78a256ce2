import path from 'node:path';

const MIGRATION_DIRECTORY = path.join(__dirname, '../../migrations');

/**
 * Applies the pending migrations in one transaction and returns their names.
 * A second process waits for the first one's lock and then finds none pending.
 */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  // node-pg-migrate is an ES module, and this package is CommonJS.
  const {runner} = await import('node-pg-migrate');
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map(migration => migration.name);
}
