/** Returns true if `error` is SQLite's `SQLITE_FULL`. */
export function isStorageFullError(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}
