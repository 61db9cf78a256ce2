import {dropDatabase, listDatabases} from '../../dev/database/administration';
import {DatabaseSetupError} from '../../dev/database/DatabaseSetupError';

/** Drops this run's template, and any database that a failed test left behind. */
export default async function dropTestDatabases() {
  const prefix = `${process.env.TEST_DATABASE_PREFIX}_`;
  try {
    const names = await listDatabases();
    await Promise.all(
      names.filter(name => name.startsWith(prefix)).map(dropDatabase),
    );
  } catch (error) {
    // Each test that needs PostgreSQL has already failed with this message.
    if (!(error instanceof DatabaseSetupError)) {
      throw error;
    }
  }
}
