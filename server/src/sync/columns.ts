import {SYNCED_COLUMNS, type SyncedTable} from '@chartwren/domain';

function formatColumn(column: string): string {
  const isTimestamp = column.endsWith('_at');
  return isTimestamp
    ? `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;
}

/** Returns an SQL expression for the current row of `table` as the API's JSON. */
export function buildRowJsonSql(table: SyncedTable): string {
  const columns = SYNCED_COLUMNS[table]
    .map(column => `${formatColumn(column)} AS ${column}`)
    .join(', ');
  return `(SELECT row_to_json(api_row) FROM (SELECT ${columns}) AS api_row)`;
}

/** Like `buildRowJsonSql`, for a JSON array of the values in SYNCED_COLUMNS order. */
export function buildValuesJsonSql(table: SyncedTable): string {
  const values = SYNCED_COLUMNS[table].map(formatColumn).join(', ');
  return `json_build_array(${values})`;
}
