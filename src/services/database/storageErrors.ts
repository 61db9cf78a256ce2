/** Returns true if `error` is SQLite's `SQLITE_FULL` or the file system's `ENOSPC`. */
export function isStorageFullError(error: unknown): boolean {
  return /database or disk is full|no space left on device/i.test(
    String(error),
  );
}
