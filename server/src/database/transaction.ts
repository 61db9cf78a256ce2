import type {Pool, PoolClient} from 'pg';

/** The SQLSTATE of every statement after the one that failed. */
const IN_FAILED_TRANSACTION = '25P02';

type Operation<Result> = (client: PoolClient) => Promise<Result>;

async function runTransaction<Result>(
  pool: Pool,
  beginStatement: string,
  operation: Operation<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(beginStatement);
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error discards a connection that cannot roll back.
    await client.query('ROLLBACK').then(
      () => client.release(),
      rollbackError => client.release(rollbackError),
    );
    throw error;
  }
}

/** Commits when `operation` resolves, and rolls back when it rejects. */
export function withTransaction<Result>(
  pool: Pool,
  operation: Operation<Result>,
): Promise<Result> {
  return runTransaction(
    pool,
    'BEGIN ISOLATION LEVEL READ COMMITTED',
    operation,
  );
}

/** Runs the reads of `operation` on one snapshot. */
export function withSnapshot<Result>(
  pool: Pool,
  operation: Operation<Result>,
): Promise<Result> {
  return runTransaction(
    pool,
    'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY',
    operation,
  );
}

/**
 * Like `Promise.all`, for the pipelined `queries` of one transaction. Rejects with
 * the error that aborted it, once no query is running.
 */
export async function waitForQueries<Queries extends Promise<unknown>[] | []>(
  queries: Queries,
): Promise<{[Index in keyof Queries]: Awaited<Queries[Index]>}> {
  for (const result of await Promise.allSettled<unknown>(queries)) {
    if (
      result.status === 'rejected' &&
      result.reason.code !== IN_FAILED_TRANSACTION
    ) {
      throw result.reason;
    }
  }
  return Promise.all(queries);
}
