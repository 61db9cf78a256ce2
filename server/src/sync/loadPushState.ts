import {
  addRecordedChange,
  createPushState,
  idSchema,
  REFERENCED_TABLES,
  WRITABLE_TABLES,
  type FieldTimestamps,
  type FieldValues,
  type PushState,
  type RecordedChange,
  type StoredRow,
  type UnvalidatedChange,
  type WritableTable,
} from '@chartwren/domain';
import type {Queryable} from '../database/pool';
import {waitForQueries} from '../database/transaction';
import {buildRowJsonSql} from './columns';

interface LoadedRow {
  table_name: WritableTable;
  row: StoredRow;
  field_updated_at: FieldTimestamps;
}

interface ClinicFacts {
  staff_ids: string[];
  patient_ids_with_visits: string[];
  lost_values_by_change_id: Record<string, FieldValues>;
}

// $1 is the clinic id, followed by one array of ids per table. With `= ANY`, a plan
// cached while a table was small would compare each of its rows with each id.
const ROWS_SQL = WRITABLE_TABLES.map(
  (table, index) => `
    SELECT '${table}' AS table_name, field_updated_at,
      ${buildRowJsonSql(table)} AS row
    FROM ${table}
    WHERE clinic_id = $1 AND id IN (SELECT unnest($${index + 2}::uuid[]))`,
).join(' UNION ALL ');

// LIMIT keeps one index lookup per change id: a plain join scans a change_log of
// up to tens of thousands of entries. The statement is not prepared, because a
// plan cached while the log was almost empty would scan it once per id.
const CLINIC_FACTS_SQL = `
  SELECT
    ARRAY(SELECT id FROM staff_members WHERE clinic_id = $1) AS staff_ids,
    ARRAY(
      SELECT DISTINCT patient_id FROM visits
      WHERE clinic_id = $1 AND patient_id = ANY($2)
    ) AS patient_ids_with_visits,
    (
      SELECT coalesce(json_object_agg(change_id, lost_values), '{}')
      FROM unnest($3::uuid[]) AS change_id, LATERAL (
        SELECT lost_values FROM change_log
        WHERE id = change_id AND clinic_id = $1 LIMIT 1
      ) AS entry
    ) AS lost_values_by_change_id`;

// The condition on patient_id lets the query use the history index.
const RECORDED_CHANGES_SQL = `
  SELECT row_id, op, updated_at, received_at, replaced_values FROM change_log
  WHERE clinic_id = $1 AND patient_id = ANY($2) AND row_id = ANY($3)`;

/** Drops duplicates, and any value that PostgreSQL would refuse as a uuid. */
function keepValidIds(values: unknown[]): unknown[] {
  return [...new Set(values)].filter(
    value => idSchema.safeParse(value).success,
  );
}

/** Returns the ids of the rows of `table` that `changes` change or reference. */
function listRowIds(
  changes: UnvalidatedChange[],
  table: WritableTable,
): unknown[] {
  const changedIds = changes
    .filter(change => change.table === table)
    .map(change => change.row_id);
  const referencedIds = Object.entries(REFERENCED_TABLES)
    .filter(([, referencedTable]) => referencedTable === table)
    .flatMap(([field]) =>
      changes.map(change => (change.payload as FieldValues | null)?.[field]),
    );
  return keepValidIds([...changedIds, ...referencedIds]);
}

async function loadRows(
  client: Queryable,
  clinicId: string,
  changes: UnvalidatedChange[],
): Promise<LoadedRow[]> {
  const {rows} = await client.query<LoadedRow>({
    name: 'load-push-rows',
    text: ROWS_SQL,
    values: [
      clinicId,
      ...WRITABLE_TABLES.map(table => listRowIds(changes, table)),
    ],
  });
  return rows;
}

async function loadClinicFacts(
  client: Queryable,
  clinicId: string,
  changes: UnvalidatedChange[],
): Promise<ClinicFacts> {
  const deletes = changes.filter(change => change.op === 'delete');
  const {rows} = await client.query<ClinicFacts>(CLINIC_FACTS_SQL, [
    clinicId,
    keepValidIds(deletes.map(change => change.row_id)),
    keepValidIds(changes.map(change => change.id)),
  ]);
  return rows[0];
}

/** Returns the recorded changes of the rows that `changes` restore. */
async function loadRecordedChanges(
  client: Queryable,
  clinicId: string,
  changes: UnvalidatedChange[],
  loadedRows: LoadedRow[],
): Promise<RecordedChange[]> {
  const restores = changes.filter(change => change.op === 'restore');
  if (restores.length === 0) {
    return [];
  }
  const {rows} = await client.query<RecordedChange>(RECORDED_CHANGES_SQL, [
    clinicId,
    loadedRows.map(({row}) => row.patient_id ?? row.id),
    keepValidIds(restores.map(change => change.row_id)),
  ]);
  return rows;
}

/** Reads everything that `applyChanges` needs to decide `changes`. */
export async function loadPushState(
  client: Queryable,
  clinicId: string,
  changes: UnvalidatedChange[],
): Promise<PushState> {
  const [rows, facts] = await waitForQueries([
    loadRows(client, clinicId, changes),
    loadClinicFacts(client, clinicId, changes),
  ]);

  const state: PushState = {
    ...createPushState(),
    staffIds: new Set(facts.staff_ids),
    patientIdsWithVisits: new Set(facts.patient_ids_with_visits),
  };
  for (const {table_name, row, field_updated_at} of rows) {
    state.rows[table_name].set(row.id, {...row, field_updated_at});
  }
  for (const [id, values] of Object.entries(facts.lost_values_by_change_id)) {
    state.lostFieldsByChangeId.set(id, Object.keys(values));
  }
  for (const change of await loadRecordedChanges(
    client,
    clinicId,
    changes,
    rows,
  )) {
    addRecordedChange(state, change);
  }
  return state;
}
