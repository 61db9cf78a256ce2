import {Mutex} from 'async-mutex';
import {Listeners} from '../../shared/utils/Listeners';
import type {
  DatabaseConnection,
  SqlRow,
  SqlValue,
  Unsubscribe,
} from '../interfaces';
import type {TableName} from './tableName';

/** A `Database` or a `Transaction`. */
export type SqlReader = Pick<Transaction, 'query'>;

/** A `Database` or a `Transaction`. */
export type SqlWriter = Pick<Transaction, 'execute'>;

interface TransactionOptions {
  /**
   * If false, the commit does not wait for the disk. Until the next durable write,
   * a power loss can then undo it as a whole. Never use it for a user's write.
   */
  isDurable?: boolean;
}

type CommitListener = (changedTables: ReadonlySet<TableName>) => void;

export class DatabaseClosedError extends Error {
  name = 'DatabaseClosedError';

  constructor() {
    super('The database is closed');
  }
}

export class Transaction {
  readonly changedTables = new Set<TableName>();

  constructor(private readonly connection: DatabaseConnection) {}

  async query<Row = SqlRow>(
    sql: string,
    parameters: SqlValue[] = [],
  ): Promise<Row[]> {
    const {rows} = await this.connection.execute(sql, parameters);
    return rows as Row[];
  }

  /** Runs a statement that writes to `table`. Returns the affected row count. */
  async execute(
    table: TableName,
    sql: string,
    parameters: SqlValue[] = [],
  ): Promise<number> {
    const {rowsAffected} = await this.connection.execute(sql, parameters);
    if (rowsAffected > 0) {
      this.changedTables.add(table);
    }
    return rowsAffected;
  }
}

/**
 * Serializes all access to one connection. Reads take the mutex too; otherwise
 * they would run inside another caller's open transaction.
 */
export class Database {
  private readonly mutex = new Mutex();
  private readonly listeners = new Listeners<ReadonlySet<TableName>>();
  private isClosed = false;
  private isDurable: boolean | null = null;

  constructor(private readonly connection: DatabaseConnection) {}

  query<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.runExclusive(() =>
      new Transaction(this.connection).query<Row>(sql, parameters),
    );
  }

  /** Runs one statement that writes to `table` in its own transaction. */
  execute(
    table: TableName,
    sql: string,
    parameters?: SqlValue[],
    options?: TransactionOptions,
  ): Promise<number> {
    return this.transaction(
      transaction => transaction.execute(table, sql, parameters),
      options,
    );
  }

  /**
   * Commits if `callback` resolves and rolls back if it rejects. `callback` must
   * use only `transaction`: a call to this `Database` would deadlock.
   */
  async transaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
    {isDurable = true}: TransactionOptions = {},
  ): Promise<Result> {
    const transaction = new Transaction(this.connection);
    const result = await this.runExclusive(async () => {
      await this.setDurability(isDurable);
      return this.runAtomically(() => callback(transaction));
    });
    if (transaction.changedTables.size > 0) {
      this.listeners.emit(transaction.changedTables);
    }
    return result;
  }

  /** Calls `listener` once after each commit that changed a row. */
  subscribe(listener: CommitListener): Unsubscribe {
    return this.listeners.add(listener);
  }

  /** Waits for earlier calls. Later calls reject with `DatabaseClosedError`. */
  close(): Promise<void> {
    this.listeners.clear();
    return this.mutex.runExclusive(async () => {
      if (!this.isClosed) {
        this.isClosed = true;
        await this.connection.close();
      }
    });
  }

  private runExclusive<Result>(
    callback: () => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) {
        throw new DatabaseClosedError();
      }
      return callback();
    });
  }

  private async setDurability(isDurable: boolean): Promise<void> {
    if (isDurable !== this.isDurable) {
      const level = isDurable ? 'FULL' : 'NORMAL';
      await this.connection.execute(`PRAGMA synchronous = ${level}`);
      this.isDurable = isDurable;
    }
  }

  private async runAtomically<Result>(
    callback: () => Promise<Result>,
  ): Promise<Result> {
    await this.connection.execute('BEGIN');
    try {
      const result = await callback();
      await this.connection.execute('COMMIT');
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back.
      await this.connection.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
