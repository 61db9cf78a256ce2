import {
  addCurrentRows,
  applyChanges,
  toTimestamp,
  WRITABLE_TABLES,
  type PushResult,
  type StoredRow,
  type UnvalidatedChange,
  type WritableTable,
} from '@chartwren/domain';
import {waitForQueries, withTransaction} from '../database/transaction';
import type {ServerDependencies} from '../dependencies';
import {insertLogEntries} from '../history/changeLog';
import {loadPushState} from './loadPushState';
import {lockClinic} from './syncTimestamps';
import {writeRows} from './writeRows';

/** Applies a batch in one transaction, and returns one result per change. */
export function pushChanges(
  {pool, clock}: Pick<ServerDependencies, 'pool' | 'clock'>,
  {clinicId, staffId}: {clinicId: string; staffId: string},
  changes: UnvalidatedChange[],
): Promise<PushResult[]> {
  return withTransaction(pool, async client => {
    await lockClinic(client, clinicId);
    const state = await loadPushState(client, clinicId, changes);

    const nowMs = clock.now();
    const context = {clinicId, staffId, now: toTimestamp(nowMs)};
    const {results, changedRows, logEntries} = applyChanges(
      changes,
      state,
      context,
    );

    const rowsByTable = Object.fromEntries(
      WRITABLE_TABLES.map(table => [table, [...changedRows[table].values()]]),
    ) as Record<WritableTable, StoredRow[]>;
    // PostgreSQL inserts the log entries while the rows are being serialized.
    const [writtenRows] = await waitForQueries([
      writeRows(client, clinicId, rowsByTable, nowMs),
      insertLogEntries(client, logEntries),
    ]);

    for (const table of WRITABLE_TABLES) {
      writtenRows[table].forEach(row => state.rows[table].set(row.id, row));
    }
    return addCurrentRows(results, changes, state.rows);
  });
}
