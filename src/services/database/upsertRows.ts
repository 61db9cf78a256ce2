import {
  buildPatientSearchText,
  type Patient,
  type RowByTable,
  type SyncedTable,
} from '@chartwren/domain';
import {COLUMNS} from './columns';
import type {Transaction} from './Database';

function buildUpsertSql(table: SyncedTable): string {
  const columns =
    table === 'patients'
      ? [...COLUMNS.patients, 'search_text']
      : COLUMNS[table];
  const values = columns.map(column => `value ->> '$.${column}'`);
  const assignments = columns
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  // Without `WHERE true`, SQLite parses `ON CONFLICT` as a join constraint.
  return `
    INSERT INTO ${table} (${columns.join(', ')})
    SELECT ${values.join(', ')} FROM jsonb_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}
    WHERE synced_at IS NULL OR excluded.synced_at >= synced_at`;
}

function addSearchText(patient: Patient): Patient & {search_text: string} {
  return {...patient, search_text: buildPatientSearchText(patient)};
}

/**
 * Stores `rows` with one statement, and queues nothing. Skips a row whose
 * `synced_at` is older than the stored row's.
 */
export async function upsertRows<Table extends SyncedTable>(
  transaction: Transaction,
  table: Table,
  rows: RowByTable[Table][],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const storedRows =
    table === 'patients' ? (rows as Patient[]).map(addSearchText) : rows;
  await transaction.execute(table, buildUpsertSql(table), [
    JSON.stringify(storedRows),
  ]);
}
