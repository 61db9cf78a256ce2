import {
  buildPatientSearchText,
  SYNCED_COLUMNS,
  type ChartTable,
  type Patient,
  type RowByTable,
  type ServerRow,
  type SyncedTable,
} from '@chartwren/domain';
import type {SqlValue} from '../interfaces';
import type {Transaction} from './Database';

function buildUpsertSql(table: SyncedTable): string {
  const columns =
    table === 'patients'
      ? [...SYNCED_COLUMNS.patients, 'search_text']
      : SYNCED_COLUMNS[table];
  const values = columns.map(column => `value ->> '$.${column}'`);
  const updatedColumns = columns.filter(column => column !== 'id');
  const storedValues = `(${updatedColumns.join(', ')})`;
  const newValues = `(${updatedColumns
    .map(column => `excluded.${column}`)
    .join(', ')})`;
  // Without `WHERE true`, SQLite parses `ON CONFLICT` as a join constraint.
  return `
    INSERT INTO ${table} (${columns.join(', ')})
    SELECT ${values.join(', ')} FROM jsonb_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${storedValues} = ${newValues}
    WHERE (synced_at IS NULL OR excluded.synced_at >= synced_at)
      AND ${storedValues} IS NOT ${newValues}`;
}

function addSearchText(patient: Patient): Patient & {search_text: string} {
  return {...patient, search_text: buildPatientSearchText(patient)};
}

/**
 * Stores `rows` with one statement, and queues nothing. Skips a row that equals
 * the stored row, or whose `synced_at` is older.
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

/** Like `upsertRows`, for an array of rows in SQLite's JSONB format. */
export async function upsertJsonbRows(
  transaction: Transaction,
  table: ChartTable,
  jsonbRows: SqlValue,
): Promise<void> {
  await transaction.execute(table, buildUpsertSql(table), [jsonbRows]);
}

/**
 * Raises only the `synced_at` of stored `rows`. A following `upsertRows` then
 * skips each row that has no other change, and leaves its index pages unwritten.
 */
export async function advanceSyncTimestamps(
  transaction: Transaction,
  table: SyncedTable,
  rows: ServerRow[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const timestampsById = Object.fromEntries(
    rows.map(row => [row.id, row.synced_at]),
  );
  await transaction.execute(
    table,
    `UPDATE ${table} SET synced_at = value FROM json_each(?)
     WHERE ${table}.id = key AND (synced_at IS NULL OR synced_at < value)`,
    [JSON.stringify(timestampsById)],
  );
}
