import {Client, escapeIdentifier} from 'pg';
import {DatabaseSetupError} from './DatabaseSetupError';
import {resolveDatabaseUrl} from './databaseUrl';

const CONNECTION_TIMEOUT_MS = 10_000;
const MISSING_DATABASE_CODE = '3D000';

async function connectToDatabase(connectionString: string): Promise<Client> {
  const client = new Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    // pg leaves the socket open after a client-side authentication error.
    await client.end();
    throw error;
  }
  return client;
}

/** Uses the `postgres` database if the configured one has not been created. */
function connectToServer(): Promise<Client> {
  return connectToDatabase(resolveDatabaseUrl())
    .catch(error => {
      if (error.code !== MISSING_DATABASE_CODE) {
        throw error;
      }
      return connectToDatabase(resolveDatabaseUrl('postgres'));
    })
    .catch(error => {
      throw new DatabaseSetupError('connect to PostgreSQL', error);
    });
}

/** Runs `operation` on a connection from which databases can be created and dropped. */
export async function withAdministrationClient<Result>(
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = await connectToServer();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

export async function listDatabases(): Promise<string[]> {
  const {rows} = await withAdministrationClient(client =>
    client.query<{datname: string}>('SELECT datname FROM pg_database'),
  );
  return rows.map(row => row.datname);
}

/** Creates the database `name` as a copy of `template`, and returns its URL. */
export async function createDatabase(
  name: string,
  template = 'template0',
): Promise<string> {
  await withAdministrationClient(client =>
    client
      .query(
        `CREATE DATABASE ${escapeIdentifier(name)}
       TEMPLATE ${escapeIdentifier(template)} ENCODING 'UTF8'`,
      )
      .catch(error => {
        throw new DatabaseSetupError(`create the database ${name}`, error);
      }),
  );
  return resolveDatabaseUrl(name);
}

/** Creates the database `name` if it is missing, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const names = await listDatabases();
  return names.includes(name) ? resolveDatabaseUrl(name) : createDatabase(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await withAdministrationClient(client =>
    client.query(
      `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`,
    ),
  );
}
