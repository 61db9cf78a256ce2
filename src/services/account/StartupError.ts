import {DatabaseTooNewError} from '../database/migrations/migrateDatabase';
import {isStorageFullError} from '../database/storageErrors';

export type StartupFailure =
  | 'storage_unavailable'
  | 'key_unavailable'
  | 'key_missing'
  | 'database_unreadable'
  | 'database_too_new'
  | 'storage_full';

export class StartupError extends Error {
  name = 'StartupError';

  constructor(readonly failure: StartupFailure) {
    super(`Opening the account failed with ${failure}`);
  }
}

/** Classifies an `error` raised while opening an account's database. */
export function toDatabaseStartupError(error: unknown): StartupError {
  if (error instanceof StartupError) {
    return error;
  }
  if (error instanceof DatabaseTooNewError) {
    return new StartupError('database_too_new');
  }
  return new StartupError(
    isStorageFullError(error) ? 'storage_full' : 'database_unreadable',
  );
}
