import type {SyncedTable} from '@chartwren/domain';

/** A row that PostgreSQL has serialized. */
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
  const jsonByTable = new Map(tables.map(table => [table, [] as string[]]));
  rows.forEach(row => jsonByTable.get(row.table_name)?.push(row.json));
  const tableMembers = [...jsonByTable].map(
    ([table, jsonRows]) => `"${table}":[${jsonRows.join(',')}]`,
  );
  return `{${[...fieldMembers, ...tableMembers].join(',')}}`;
}
