import type {Pool, PoolClient} from 'pg';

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
 * the first error in array order: later ones only report the aborted transaction.
 */
export async function waitForQueries<Queries extends Promise<unknown>[] | []>(
  queries: Queries,
): Promise<{[Index in keyof Queries]: Awaited<Queries[Index]>}> {
  for (const result of await Promise.allSettled<unknown>(queries)) {
    if (result.status === 'rejected') {
      throw result.reason;
    }
  }
  return Promise.all(queries);
}
