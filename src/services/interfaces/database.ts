export type SqlValue = string | number | null | Uint8Array;

export type SqlRow = Record<string, SqlValue>;

export interface SqlResult {
  rows: SqlRow[];
  rowsAffected: number;
}

/** One SQLite connection. The caller runs one statement at a time. */
export interface DatabaseConnection {
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlResult>;
  close(): Promise<void>;
}

export interface DatabaseAdapter {
  exists(name: string): Promise<boolean>;
  /**
   * Opens or creates the encrypted file `name`. `encryptionKey` is 64
   * hexadecimal digits. Rejects if the key does not open an existing file.
   */
  open(name: string, encryptionKey: string): Promise<DatabaseConnection>;
  /** Deletes the closed database `name` and its journals, if they exist. */
  delete(name: string): Promise<void>;
}
