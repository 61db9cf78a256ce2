import type {Membership} from '../auth/middleware';
import type {Queryable} from '../database/pool';
import {ApiError} from '../errors';

/** Refuses a phone whose cursor and rows date from before a restore. */
export function checkSyncGeneration(
  clinic: Pick<Membership, 'syncGeneration' | 'restoredThrough'>,
  phoneGeneration: string | undefined,
): void {
  if (
    phoneGeneration === undefined ||
    phoneGeneration === clinic.syncGeneration
  ) {
    return;
  }
  if (clinic.restoredThrough === null) {
    throw new ApiError(
      400,
      'invalid_request',
      'sync_generation: is not of this clinic',
    );
  }
  throw new ApiError(
    409,
    'server_restored',
    'The server was restored from a backup',
    {
      sync_generation: clinic.syncGeneration,
      restored_through: clinic.restoredThrough,
    },
  );
}

/**
 * Makes every phone resend the rows that a restored backup lacks and then sync
 * from the start. Returns the number of clinics.
 */
export async function renewSyncGenerations(
  database: Queryable,
): Promise<number> {
  // The earliest restore point stays, for a phone that missed several restores.
  const {rowCount} = await database.query(`
    UPDATE clinics
    SET sync_generation = gen_random_uuid(),
        restored_through = LEAST(restored_through, last_synced_at)`);
  return rowCount ?? 0;
}
