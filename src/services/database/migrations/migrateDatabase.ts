import type {Database} from '../Database';

/** The statements that raise the schema by one version. */
export type Migration = readonly string[];

/** A newer build of the app wrote the database. Nothing was changed. */
export class DatabaseTooNewError extends Error {
  name = 'DatabaseTooNewError';

  constructor(version: number, supportedVersion: number) {
    super(
      `Database version ${version} exceeds supported version ${supportedVersion}`,
    );
  }
}

/**
 * Applies the missing `migrations`, each in one transaction with its version
 * number. `migrations[0]` creates version 1.
 */
export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[],
): Promise<void> {
  const [{user_version: version}] = await database.query<{
    user_version: number;
  }>('PRAGMA user_version');
  if (version > migrations.length) {
    throw new DatabaseTooNewError(version, migrations.length);
  }
  for (let index = version; index < migrations.length; index++) {
    await database.transaction(async transaction => {
      for (const statement of migrations[index]) {
        await transaction.query(statement);
      }
      await transaction.query(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
