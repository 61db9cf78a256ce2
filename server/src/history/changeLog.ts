import {
  toHistoryReply,
  type ChangeLogEntry,
  type HistoryEntry,
  type HistoryReply,
  type ParsedHistoryQuery,
} from '@chartwren/domain';
import {escapeIdentifier} from 'pg';
import type {Queryable} from '../database/pool';

type Column = keyof ChangeLogEntry;

const COLUMN_TYPES: Record<Column, string> = {
  id: 'uuid',
  clinic_id: 'uuid',
  patient_id: 'uuid',
  staff_id: 'uuid',
  table: 'text',
  row_id: 'uuid',
  op: 'text',
  status: 'text',
  updated_at: 'timestamptz',
  received_at: 'timestamptz',
  new_values: 'json',
  replaced_values: 'json',
  lost_values: 'json',
  restored_patient: 'boolean',
};

const COLUMNS = Object.keys(COLUMN_TYPES) as Column[];

// Each parameter is one column's values, which PostgreSQL parses faster than one
// JSON object per entry. A json column is a JSON array, to avoid escaping it twice.
const COLUMN_SOURCES = COLUMNS.map((column, index) =>
  COLUMN_TYPES[column] === 'json'
    ? `json_array_elements($${index + 1})`
    : `unnest($${index + 1}::${COLUMN_TYPES[column]}[])`,
);

const INSERT_SQL = `
  INSERT INTO change_log (${COLUMNS.map(escapeIdentifier).join(', ')})
  SELECT * FROM ROWS FROM (${COLUMN_SOURCES.join(', ')})`;

export async function insertLogEntries(
  client: Queryable,
  entries: ChangeLogEntry[],
): Promise<void> {
  await client.query({
    name: 'insert-log-entries',
    text: INSERT_SQL,
    values: COLUMNS.map(column => {
      const values = entries.map(entry => entry[column]);
      return COLUMN_TYPES[column] === 'json' ? JSON.stringify(values) : values;
    }),
  });
}

/** Returns one page of the patient's changes that stored or lost a value. */
export async function readHistory(
  database: Queryable,
  clinicId: string,
  patientId: string,
  {before = Number.MAX_SAFE_INTEGER, limit}: ParsedHistoryQuery,
): Promise<HistoryReply> {
  const {rows} = await database.query<HistoryEntry>(
    `SELECT entry.*, author.display_name AS staff_name
     FROM change_log AS entry
     LEFT JOIN staff_members AS author ON author.id = entry.staff_id
     WHERE entry.clinic_id = $1 AND entry.patient_id = $2 AND entry.sequence < $3
       AND (entry.new_values::text <> '{}' OR entry.lost_values::text <> '{}')
     ORDER BY entry.sequence DESC
     LIMIT $4`,
    [clinicId, patientId, before, limit + 1],
  );
  return toHistoryReply(rows, limit);
}
