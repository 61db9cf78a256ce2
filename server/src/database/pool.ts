import {SECOND_MS} from '@chartwren/domain';
import {Pool, TypeOverrides, types, type PoolConfig} from 'pg';
import type {Logger} from 'pino';

/** A pool, or a client inside a transaction. */
export type Queryable = Pick<Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

/** Socket errors, and the SQLSTATEs of a lost, refused or terminated connection. */
const CONNECTION_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|08...|53300|55000|57P0.)$/;

/** pg gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE = /connection (terminated|error)|timeout/i;

/** Makes column values equal their JSON form, whatever the process's timezone. */
function createTypeParsers(): TypeOverrides {
  const {DATE, INT8, NUMERIC, TIMESTAMPTZ} = types.builtins;
  const parseDate = types.getTypeParser(TIMESTAMPTZ);
  const parsers = new TypeOverrides();
  parsers.setTypeParser(DATE, text => text);
  parsers.setTypeParser(TIMESTAMPTZ, text => parseDate(text).toISOString());
  parsers.setTypeParser(NUMERIC, Number);
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

export function createPool(
  databaseUrl: string,
  logger?: Logger,
  options?: PoolConfig,
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    pipeline: true,
    types: createTypeParsers(),
    ...options,
  });
  // A lost connection emits `error` on its client and, if idle, on the pool too.
  // Either would end the process without a listener.
  pool.on('connect', client =>
    client.on('error', err => logger?.warn({err}, 'database connection lost')),
  );
  pool.on('error', () => {});
  return pool;
}

export function isConnectionError(error: NodeJS.ErrnoException): boolean {
  if (error.code === undefined) {
    return CONNECTION_ERROR_MESSAGE.test(error.message);
  }
  return error.syscall === 'connect' || CONNECTION_ERROR_CODE.test(error.code);
}
