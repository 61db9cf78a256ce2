import {Client, escapeIdentifier} from 'pg';
import {resolveDatabaseUrl} from './databaseUrl';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Its message is one line that says what to do. */
export class DatabaseUnreachableError extends Error {}

async function connectToServer(): Promise<Client> {
  try {
    const client = new Client({
      connectionString: resolveDatabaseUrl(),
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL (${
        message || code
      }). Start it, or set DATABASE_URL to a server where you can create databases.`,
    );
  }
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
    client.query(
      `CREATE DATABASE ${escapeIdentifier(name)}
       TEMPLATE ${escapeIdentifier(template)} ENCODING 'UTF8'`,
    ),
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
