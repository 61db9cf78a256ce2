import {SYNCED_COLUMNS, type SyncedTable} from '@chartwren/domain';

function formatColumn(column: string): string {
  const isTimestamp = column.endsWith('_at');
  return isTimestamp
    ? `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS ${column}`
    : column;
}

/** Returns an SQL expression for the current row of `table` as the API's JSON. */
export function buildRowJsonSql(table: SyncedTable): string {
  const columns = SYNCED_COLUMNS[table].map(formatColumn).join(', ');
  return `(SELECT row_to_json(api_row) FROM (SELECT ${columns}) AS api_row)`;
}
