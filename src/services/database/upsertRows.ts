import {
  buildPatientSearchText,
  SYNCED_COLUMNS,
  type ChartTable,
  type FieldValues,
  type Patient,
  type RowByTable,
  type ServerRow,
  type SyncedTable,
} from '@chartwren/domain';
import type {SqlValue} from '../interfaces';
import type {Transaction} from './Database';

function listStoredColumns(table: SyncedTable): string[] {
  return table === 'patients'
    ? [...SYNCED_COLUMNS.patients, 'search_text']
    : SYNCED_COLUMNS[table];
}

/**
 * The parameter is a JSON array of rows, each an array with the values of
 * `inputColumns`. SQLite reads arrays faster than objects.
 */
function buildUpsertSql(table: SyncedTable, inputColumns: string[]): string {
  const columns = listStoredColumns(table);
  const values = columns.map(column =>
    inputColumns.includes(column)
      ? `value ->> '$[${inputColumns.indexOf(column)}]'`
      : 'NULL',
  );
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

/** Returns the values of `listStoredColumns(table)` for each row. */
function toValueArrays(table: SyncedTable, rows: object[]): unknown[][] {
  const columns = SYNCED_COLUMNS[table];
  return rows.map(row => {
    const values = columns.map(column => (row as FieldValues)[column]);
    if (table === 'patients') {
      values.push(buildPatientSearchText(row as Patient));
    }
    return values;
  });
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
  await transaction.execute(
    table,
    buildUpsertSql(table, listStoredColumns(table)),
    [JSON.stringify(toValueArrays(table, rows))],
  );
}

/** Like `upsertRows`, for arrays with the values of `columns`, in SQLite's JSONB format. */
export async function upsertJsonbRows(
  transaction: Transaction,
  table: ChartTable,
  columns: string[],
  jsonbRows: SqlValue,
): Promise<void> {
  await transaction.execute(table, buildUpsertSql(table, columns), [jsonbRows]);
}

/**
 * Copies only the `synced_at` of `rows`, to each stored row that has none and has the
 * same `updated_at`. Unlike an upsert, it writes no index page. Returns the number
 * of updated rows.
 */
export async function markRowsSynced(
  transaction: Transaction,
  table: SyncedTable,
  rows: ServerRow[],
): Promise<number> {
  if (rows.length === 0) {
    return 0;
  }
  const versions = rows.map(row => [row.id, row.updated_at, row.synced_at]);
  return transaction.execute(
    table,
    `UPDATE ${table} SET synced_at = value ->> 2 FROM jsonb_each(?)
     WHERE ${table}.id = value ->> 0 AND updated_at = value ->> 1
       AND synced_at IS NULL`,
    [JSON.stringify(versions)],
  );
}
