import {dropDatabase, listDatabases} from '../../dev/database/administration';

/** Drops this run's template, and any database that a failed test left behind. */
export default async function dropTestDatabases() {
  const prefix = String(process.env.TEST_DATABASE_TEMPLATE);
  const names = await listDatabases();
  await Promise.all(
    names.filter(name => name.startsWith(prefix)).map(dropDatabase),
  );
}
