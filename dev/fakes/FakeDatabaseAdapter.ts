import initSqlJs, {type Database, type SqlJsConfig} from 'sql.js';
import type {
  DatabaseAdapter,
  DatabaseConnection,
  SqlResult,
  SqlValue,
} from '../../src/services/interfaces';
import {executeSql} from './executeSql';

const KEY_PATTERN = /^[0-9a-f]{64}$/i;
const WRITE_PATTERN =
  /\b(INSERT|UPDATE|DELETE|REPLACE INTO|CREATE|ALTER|DROP)\s/i;
const BEGIN_PATTERN = /^\s*BEGIN\b/i;
const END_PATTERN = /^\s*(COMMIT|ROLLBACK(?!\s+TO))\b/i;

export interface DatabaseFile {
  encryptionKey: string;
  bytes: Uint8Array;
}

export type DatabaseFiles = Map<string, DatabaseFile>;

export interface FakeDatabaseOptions {
  files?: DatabaseFiles;
  /** Awaited after every commit and deletion. */
  persistFiles?: (files: DatabaseFiles) => Promise<void>;
  sqlJsConfig?: SqlJsConfig;
}

interface OpenDatabase {
  file: DatabaseFile;
  database: Database;
  isInTransaction: boolean;
}

/** Real SQLite on in-memory files. It checks the key but does not encrypt. */
export class FakeDatabaseAdapter implements DatabaseAdapter {
  readonly files: DatabaseFiles;
  /** While true, every statement that writes fails with SQLITE_FULL's message. */
  isDiskFull = false;
  /** Awaited before each statement. A rejection fails the statement. */
  beforeExecute?: (sql: string, parameters: SqlValue[]) => void | Promise<void>;
  private readonly openDatabases = new Set<OpenDatabase>();

  constructor(private readonly options: FakeDatabaseOptions = {}) {
    this.files = options.files ?? new Map();
  }

  async exists(name: string): Promise<boolean> {
    return this.files.has(name);
  }

  async open(name: string, encryptionKey: string): Promise<DatabaseConnection> {
    if (!KEY_PATTERN.test(encryptionKey)) {
      throw new Error('encryptionKey must be 64 hexadecimal digits');
    }
    const sqlJs = await initSqlJs(this.options.sqlJsConfig);
    this.assertClosed(name);
    const file = this.files.get(name) ?? {
      encryptionKey,
      bytes: new Uint8Array(),
    };
    if (file.encryptionKey !== encryptionKey) {
      throw new Error('file is not a database');
    }
    this.files.set(name, file);
    const database = new sqlJs.Database(file.bytes);
    const openDatabase = {file, database, isInTransaction: false};
    this.openDatabases.add(openDatabase);
    return {
      execute: (sql, parameters = []) =>
        this.execute(openDatabase, sql, parameters),
      close: async () => this.close(openDatabase),
    };
  }

  async delete(name: string): Promise<void> {
    this.assertClosed(name);
    this.files.delete(name);
    await this.options.persistFiles?.(this.files);
  }

  /** Closes every connection as process death does: open transactions roll back. */
  closeConnections(): void {
    this.openDatabases.forEach(openDatabase => this.close(openDatabase));
  }

  private async execute(
    openDatabase: OpenDatabase,
    sql: string,
    parameters: SqlValue[],
  ): Promise<SqlResult> {
    await this.beforeExecute?.(sql, parameters);
    if (!this.openDatabases.has(openDatabase)) {
      throw new Error('database connection is closed');
    }
    if (this.isDiskFull && WRITE_PATTERN.test(sql)) {
      throw new Error('database or disk is full');
    }
    const result = executeSql(openDatabase.database, sql, parameters);
    await this.persistAfterCommit(openDatabase, sql);
    return result;
  }

  private async persistAfterCommit(
    openDatabase: OpenDatabase,
    sql: string,
  ): Promise<void> {
    if (!this.options.persistFiles) {
      return;
    }
    const isAutocommit =
      !openDatabase.isInTransaction && WRITE_PATTERN.test(sql);
    if (BEGIN_PATTERN.test(sql)) {
      openDatabase.isInTransaction = true;
    } else if (END_PATTERN.test(sql) || isAutocommit) {
      openDatabase.isInTransaction = false;
      openDatabase.file.bytes = openDatabase.database.export();
      await this.options.persistFiles(this.files);
    }
  }

  private close(openDatabase: OpenDatabase): void {
    if (!this.openDatabases.delete(openDatabase)) {
      return;
    }
    // SAVEPOINT makes ROLLBACK valid whether or not a transaction is open.
    openDatabase.database.exec('SAVEPOINT closing; ROLLBACK');
    openDatabase.file.bytes = openDatabase.database.export();
    openDatabase.database.close();
  }

  private assertClosed(name: string): void {
    const file = this.files.get(name);
    if ([...this.openDatabases].some(open => open.file === file)) {
      throw new Error(`database "${name}" has an open connection`);
    }
  }
}
