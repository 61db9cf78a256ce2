import {
  clinicSchema,
  ROW_SCHEMAS,
  staffMemberSchema,
  type SyncedTable,
} from '@chartwren/domain';

const SCHEMAS = {
  clinics: clinicSchema,
  staff_members: staffMemberSchema,
  ...ROW_SCHEMAS,
};

const SERVER_COLUMNS: Partial<Record<SyncedTable, string[]>> = {
  patients: ['created_by'],
  prescriptions: ['created_by'],
  attachments: ['storage_path', 'upload_state'],
};

/** Returns the columns of `table` that a phone receives. */
export function listColumns(table: SyncedTable): string[] {
  return [
    ...Object.keys(SCHEMAS[table].shape),
    ...(SERVER_COLUMNS[table] ?? []),
    'synced_at',
  ];
}

function formatColumn(column: string): string {
  const isTimestamp = column.endsWith('_at');
  return isTimestamp
    ? `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS ${column}`
    : column;
}

/** Returns an SQL expression for the current row of `table` as the API's JSON. */
export function buildRowJsonSql(table: SyncedTable): string {
  const columns = listColumns(table).map(formatColumn).join(', ');
  return `(SELECT row_to_json(api_row) FROM (SELECT ${columns}) AS api_row)`;
}
