import {
  SYNCED_COLUMNS,
  SYNCED_TABLES,
  toTimestamp,
  type ChangeLogEntry,
  type RowByTable,
  type SyncedTable,
} from '@chartwren/domain';
import type {Simulation} from './simulationState';

export type ServerState = {[Table in SyncedTable]: RowByTable[Table][]} & {
  /** In arrival order. */
  changeLog: ChangeLogEntry[];
};

/** Reads PostgreSQL directly, so that a fault in a pull cannot hide itself. */
export async function readServerState({
  server,
  clinic,
}: Simulation): Promise<ServerState> {
  const tableSelects = SYNCED_TABLES.map(
    table => `'${table}', ARRAY(
      SELECT to_json(selected) FROM (
        SELECT ${SYNCED_COLUMNS[table].join(
          ', ',
        )} FROM ${table} WHERE clinic_id = $1
      ) AS selected)`,
  );
  const {rows} = await server.pool.query(
    `SELECT json_build_object(${tableSelects.join(', ')}, 'changeLog', ARRAY(
       SELECT to_json(change_log) FROM change_log
       WHERE clinic_id = $1 ORDER BY sequence))::text AS state`,
    [clinic.id],
  );
  return JSON.parse(rows[0].state, (key, value) =>
    key.endsWith('_at') && value !== null ? toTimestamp(value) : value,
  );
}
