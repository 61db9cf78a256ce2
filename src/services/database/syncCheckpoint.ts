import {
  getLaterTimestamp,
  toTimestamp,
  type Timestamp,
} from '@chartwren/domain';
import type {Clock} from '../interfaces';
import type {SqlReader, Transaction} from './Database';

/** The outcome of the last stored pull. */
export interface SyncCheckpoint {
  cursor: Timestamp | null;
  baseline_cursor: Timestamp | null;
  /** Changes when the server is restored from a backup. */
  sync_generation: string | null;
  /** The server time of the last pull that reached the final page. */
  last_pulled_at: Timestamp | null;
  /** Server time minus phone time. */
  clock_offset_ms: number;
}

export async function readCheckpoint(
  reader: SqlReader,
): Promise<SyncCheckpoint> {
  const [checkpoint] = await reader.query<SyncCheckpoint>(
    `SELECT cursor, baseline_cursor, sync_generation, last_pulled_at, clock_offset_ms
     FROM sync_checkpoint`,
  );
  return checkpoint;
}

export async function updateCheckpoint(
  transaction: Transaction,
  values: Partial<SyncCheckpoint>,
): Promise<void> {
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  await transaction.execute(
    'sync_checkpoint',
    `UPDATE sync_checkpoint SET ${assignments.join(', ')}`,
    Object.values(values),
  );
}

/** Returns the corrected phone time, but no time before the last pull. */
export function estimateServerTime(
  checkpoint: Pick<SyncCheckpoint, 'clock_offset_ms' | 'last_pulled_at'>,
  phoneTimeMs: number,
): Timestamp {
  return getLaterTimestamp(
    toTimestamp(phoneTimeMs + checkpoint.clock_offset_ms),
    checkpoint.last_pulled_at ?? '',
  );
}

/** Returns the time that dates a record, even if the phone's clock is wrong. */
export async function readServerTime(
  reader: SqlReader,
  clock: Clock,
): Promise<Timestamp> {
  return estimateServerTime(await readCheckpoint(reader), clock.now());
}
