import type {SyncedTable} from '@chartwren/domain';

/** A row that PostgreSQL has already serialized. */
export interface SerializedRow {
  table_name: SyncedTable;
  json: string;
}

/**
 * Returns the JSON text of `fields` plus one array of `rows` per table. The rows
 * are joined as text, so a large reply is never parsed and serialized again.
 */
export function serializeRowsReply(
  fields: object,
  tables: readonly SyncedTable[],
  rows: SerializedRow[],
): string {
  const fieldMembers = Object.entries(fields).map(
    ([name, value]) => `"${name}":${JSON.stringify(value)}`,
  );
  const tableMembers = tables.map(table => {
    const tableRows = rows.filter(row => row.table_name === table);
    return `"${table}":[${tableRows.map(row => row.json).join(',')}]`;
  });
  return `{${[...fieldMembers, ...tableMembers].join(',')}}`;
}
