import {
  toHistoryReply,
  type ChangeLogEntry,
  type HistoryEntry,
  type HistoryReply,
  type ParsedHistoryQuery,
} from '@chartwren/domain';
import type {Queryable} from '../database/pool';

const COLUMNS = `
  id, clinic_id, patient_id, staff_id, "table", row_id, op, status, updated_at,
  received_at, new_values, replaced_values, lost_values, restored_patient`;

export async function insertLogEntries(
  client: Queryable,
  entries: ChangeLogEntry[],
): Promise<void> {
  await client.query({
    name: 'insert-log-entries',
    text: `
      INSERT INTO change_log (${COLUMNS})
      SELECT ${COLUMNS} FROM json_populate_recordset(NULL::change_log, $1)`,
    values: [JSON.stringify(entries)],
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
