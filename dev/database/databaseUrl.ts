import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';

type Environment = Record<string, string | undefined>;

/** Where Linux packages and macOS builds of PostgreSQL put their socket. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Prefers the socket, as psql does, because peer authentication needs it. */
function findLocalHost(port: string): string {
  return (
    SOCKET_DIRECTORIES.find(directory =>
      existsSync(`${directory}/.s.PGSQL.${port}`),
    ) ?? 'localhost'
  );
}

/** pg itself reads the remaining PG* variables, such as PGPASSWORD. */
function buildLocalUrl(environment: Environment): string {
  const port = environment.PGPORT || '5432';
  const [user, host, database] = [
    environment.PGUSER || userInfo().username,
    environment.PGHOST || findLocalHost(port),
    environment.PGDATABASE || 'postgres',
  ].map(encodeURIComponent);
  return `postgresql://${user}@${host}:${port}/${database}`;
}

/**
 * Returns DATABASE_URL, or else the URL of the local server as the current OS
 * user. With `databaseName`, returns that database on the same server.
 */
export function resolveDatabaseUrl(
  databaseName?: string,
  environment: Environment = process.env,
): string {
  const databaseUrl = environment.DATABASE_URL || buildLocalUrl(environment);
  // The URL class refuses the valid form postgresql://user@/name?host=/socket.
  return databaseName === undefined
    ? databaseUrl
    : databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}
