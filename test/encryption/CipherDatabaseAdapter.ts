import {existsSync} from 'node:fs';
import {rm} from 'node:fs/promises';
import path from 'node:path';
import {setImmediate} from 'node:timers/promises';
import Sqlite from 'better-sqlite3-multiple-ciphers';
import type {
  DatabaseAdapter,
  DatabaseConnection,
  SqlResult,
  SqlRow,
  SqlValue,
} from '../../src/services/interfaces';

const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

/** The phone's values of the settings for which this driver has other defaults. */
const PHONE_PRAGMAS = [
  'cache_size = -2000',
  'temp_store = MEMORY',
  'foreign_keys = OFF',
];

function executeStatement(
  database: Sqlite.Database,
  sql: string,
  parameters: SqlValue[],
): SqlResult {
  const statement = database.prepare(sql);
  return statement.reader
    ? {rows: statement.all(parameters) as SqlRow[], rowsAffected: 0}
    : {rows: [], rowsAffected: statement.run(parameters).changes};
}

/** Database files in `directory`, in the SQLCipher 4 format that the phone writes. */
export class CipherDatabaseAdapter implements DatabaseAdapter {
  constructor(private readonly directory: string) {}

  async exists(name: string): Promise<boolean> {
    return existsSync(path.join(this.directory, name));
  }

  async open(name: string, encryptionKey: string): Promise<DatabaseConnection> {
    const database = new Sqlite(path.join(this.directory, name));
    try {
      database.pragma("cipher = 'sqlcipher'");
      database.pragma('legacy = 4');
      database.pragma(`key = "x'${encryptionKey}'"`);
      // This is the first read, so it fails for a wrong key.
      database.pragma('journal_mode = WAL');
      PHONE_PRAGMAS.forEach(pragma => database.pragma(pragma));
    } catch (error) {
      database.close();
      throw error;
    }
    return {
      execute: async (sql, parameters = []) => {
        // op-sqlite uses another thread, so requests proceed between statements.
        await setImmediate();
        return executeStatement(database, sql, parameters);
      },
      close: async () => {
        database.close();
      },
    };
  }

  async delete(name: string): Promise<void> {
    for (const suffix of FILE_SUFFIXES) {
      await rm(path.join(this.directory, name + suffix), {force: true});
    }
  }
}
