import type {SyncedTable} from '@chartwren/domain';

/** A row that PostgreSQL has serialized. */
export interface SerializedRow {
  table_name: SyncedTable;
  json: string;
}

/**
 * Returns the JSON text of non-empty `fields` plus one array of `rows` per table.
 * The rows are joined as text, so a large reply is never parsed and serialized again.
 */
export function serializeRowsReply(
  fields: object,
  tables: readonly SyncedTable[],
  rows: SerializedRow[],
): string {
  const fieldMembers = JSON.stringify(fields).slice(1, -1);
  // Each further join would copy the whole reply again.
  const parts = ['{', fieldMembers];
  for (const table of tables) {
    parts.push(`,"${table}":[`);
    rows
      .filter(row => row.table_name === table)
      .forEach((row, index) => parts.push(index === 0 ? '' : ',', row.json));
    parts.push(']');
  }
  parts.push('}');
  return parts.join('');
}
