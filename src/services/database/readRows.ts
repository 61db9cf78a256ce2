import {
  BOOLEAN_COLUMNS,
  LIST_FIELDS,
  SYNCED_COLUMNS,
  type RowByTable,
  type SyncedTable,
} from '@chartwren/domain';
import type {SqlRow, SqlValue} from '../interfaces';
import type {SqlReader} from './Database';

/** Without the plus, SQLite compiles the statement again for the bound value. */
export const LIMIT_CLAUSE = 'LIMIT +?';

function decodeRowInPlace(sqlRow: SqlRow): unknown {
  const row: Record<string, unknown> = sqlRow;
  for (const column of BOOLEAN_COLUMNS) {
    if (typeof row[column] === 'number') {
      row[column] = row[column] === 1;
    }
  }
  for (const column of LIST_FIELDS) {
    const value = row[column];
    if (typeof value === 'string') {
      row[column] = JSON.parse(value);
    }
  }
  return row;
}

/**
 * Runs any SELECT, such as a join, and decodes the result columns that are named
 * like a synced table's boolean or list column.
 */
export async function queryRows<Row>(
  reader: SqlReader,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row[]> {
  const sqlRows = await reader.query(sql, parameters);
  return sqlRows.map(decodeRowInPlace) as Row[];
}

/** Returns whole rows of `table`. `clauses` is the SQL after `FROM table`. */
export function selectRows<Table extends SyncedTable>(
  reader: SqlReader,
  table: Table,
  clauses = '',
  parameters?: SqlValue[],
): Promise<RowByTable[Table][]> {
  // `*` compiles faster than a column list, but `patients` also has `search_text`.
  const columns = (table === 'patients' ? SYNCED_COLUMNS.patients : ['*']).map(
    column => `${table}.${column}`,
  );
  return queryRows(
    reader,
    `SELECT ${columns.join(', ')} FROM ${table} ${clauses}`,
    parameters,
  );
}

export async function findRow<Table extends SyncedTable>(
  reader: SqlReader,
  table: Table,
  id: string,
): Promise<RowByTable[Table] | null> {
  const rows = await selectRows(reader, table, 'WHERE id = ?', [id]);
  return rows[0] ?? null;
}

/** Like `findRow`, but rejects if the row is missing. */
export async function getRow<Table extends SyncedTable>(
  reader: SqlReader,
  table: Table,
  id: string,
): Promise<RowByTable[Table]> {
  const row = await findRow(reader, table, id);
  if (row === null) {
    throw new Error(`Table ${table} has no row with id ${id}`);
  }
  return row;
}
