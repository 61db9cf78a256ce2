import {
  SYNCED_COLUMNS,
  WRITABLE_TABLES,
  type Timestamp,
} from '@chartwren/domain';
import type {Queryable} from '../database/pool';
import {waitForQueries} from '../database/transaction';
import {allocateSyncTimestamps} from './syncTimestamps';

const TABLES_PARENTS_FIRST = ['staff_members', ...WRITABLE_TABLES] as const;

type Table = (typeof TABLES_PARENTS_FIRST)[number];

/** Whole rows. Their `clinic_id` and `synced_at` are replaced. */
export type RowsToWrite = Partial<Record<Table, readonly {id: string}[]>>;

type StampedRows<Rows extends RowsToWrite> = {
  [Name in keyof Rows & Table]: (NonNullable<Rows[Name]>[number] & {
    synced_at: Timestamp;
  })[];
};

function buildUpsertSql(table: Table): string {
  const columns =
    table === 'staff_members'
      ? SYNCED_COLUMNS[table]
      : [...SYNCED_COLUMNS[table], 'field_updated_at'];
  const assignments = columns
    .filter(column => column !== 'id' && column !== 'clinic_id')
    .map(column => `${column} = excluded.${column}`);
  const values = columns.map(column =>
    column === 'field_updated_at' ? `coalesce(${column}, '{}')` : column,
  );
  return `
    INSERT INTO ${table} (${columns.join(', ')})
    SELECT ${values.join(', ')}
    FROM json_populate_recordset(NULL::${table}, $1)
    ON CONFLICT (id, clinic_id) DO UPDATE SET ${assignments.join(', ')}`;
}

/** Returns the rows with `clinicId` and a new `synced_at`. Locks the clinic. */
async function stampRows<Rows extends RowsToWrite>(
  client: Queryable,
  clinicId: string,
  rowsByTable: Rows,
  nowMs: number,
): Promise<StampedRows<Rows>> {
  const rowCount = Object.values(rowsByTable).flat().length;
  const timestamps = await allocateSyncTimestamps(
    client,
    clinicId,
    rowCount,
    nowMs,
  );
  const stampedRows: RowsToWrite = {};
  let timestampIndex = 0;
  for (const table of TABLES_PARENTS_FIRST) {
    stampedRows[table] = (rowsByTable[table] ?? []).map(row => ({
      ...row,
      clinic_id: clinicId,
      synced_at: timestamps[timestampIndex++],
    }));
  }
  return stampedRows as StampedRows<Rows>;
}

/**
 * Stores the result of `stampRows` with one statement per table. The statements
 * are pipelined, and PostgreSQL runs them in order, parents first.
 */
async function upsertRows(
  client: Queryable,
  stampedRows: RowsToWrite,
): Promise<void> {
  const tables = TABLES_PARENTS_FIRST.filter(
    table => stampedRows[table]?.length,
  );
  await waitForQueries(
    tables.map(table =>
      client.query({
        name: `upsert-${table}`,
        text: buildUpsertSql(table),
        values: [JSON.stringify(stampedRows[table])],
      }),
    ),
  );
}

/** Inserts or replaces rows of one clinic. `client` must be in a transaction. */
export async function writeRows<Rows extends RowsToWrite>(
  client: Queryable,
  clinicId: string,
  rowsByTable: Rows,
  nowMs: number,
): Promise<StampedRows<Rows>> {
  const stampedRows = await stampRows(client, clinicId, rowsByTable, nowMs);
  await upsertRows(client, stampedRows);
  return stampedRows;
}
