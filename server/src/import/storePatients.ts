import {randomUUID} from 'node:crypto';
import {
  EDITABLE_FIELDS,
  toTimestamp,
  type PatientDetails,
} from '@chartwren/domain';
import type {Pool, PoolClient} from 'pg';
import type {Queryable} from '../database/pool';
import {withTransaction} from '../database/transaction';
import {lockClinic} from '../sync/syncTimestamps';
import {writeRows} from '../sync/writeRows';
import {planImport, type ImportPlan} from './importPlan';
import type {ListedPatient} from './patientList';

const BATCH_ROW_COUNT = 5_000;
const DETAIL_COLUMNS = EDITABLE_FIELDS.patients.join(', ');

type NewPatient = PatientDetails & {id: string};

export interface StoreOptions {
  clinicId: string;
  nowMs: number;
  onProgress?(writtenCount: number, totalCount: number): void;
}

/**
 * Returns the clinic's patients, deleted ones included, and each imported one
 * again as it was imported, so that an edit in the app does not hide a match.
 */
async function listKnownPatients(
  database: Queryable,
  clinicId: string,
): Promise<PatientDetails[]> {
  const {rows} = await database.query<PatientDetails>(
    `SELECT ${DETAIL_COLUMNS} FROM patients WHERE clinic_id = $1
     UNION
     SELECT ${DETAIL_COLUMNS} FROM change_log, json_populate_record(NULL::patients, new_values)
     WHERE change_log.clinic_id = $1 AND staff_id IS NULL`,
    [clinicId],
  );
  return rows;
}

/** The ids ascend, so that consecutive rows go to the same index pages. */
function assignIds(patients: PatientDetails[]): NewPatient[] {
  const ids = patients.map(() => randomUUID()).sort();
  return patients.map((details, index) => ({id: ids[index], ...details}));
}

/** Copies the values from the stored rows, which is faster than sending them again. */
async function logImportedPatients(
  client: PoolClient,
  clinicId: string,
  patientIds: string[],
): Promise<void> {
  await client.query(
    `INSERT INTO change_log (
       id, clinic_id, patient_id, staff_id, "table", row_id, op, status,
       updated_at, received_at, replaced_values, lost_values, restored_patient,
       new_values)
     SELECT
       gen_random_uuid(), clinic_id, id, NULL, 'patients', id, 'insert', 'ok',
       updated_at, updated_at, '{}', '{}', false,
       (SELECT row_to_json(details) FROM (SELECT ${DETAIL_COLUMNS}) AS details)
     FROM patients
     WHERE clinic_id = $1 AND id = ANY($2)
     ORDER BY synced_at`,
    [clinicId, patientIds],
  );
}

async function insertPatients(
  client: PoolClient,
  batch: NewPatient[],
  {clinicId, nowMs}: StoreOptions,
): Promise<void> {
  const now = toTimestamp(nowMs);
  const patients = batch.map(patient => ({
    updated_at: now,
    deleted: false,
    ...patient,
  }));
  await writeRows(client, clinicId, {patients}, nowMs);
  await logImportedPatients(
    client,
    clinicId,
    patients.map(({id}) => id),
  );
}

/** Returns what `storePatients` would do, without writing. */
export async function previewImport(
  database: Queryable,
  patients: ListedPatient[],
  clinicId: string,
): Promise<ImportPlan> {
  return planImport(patients, await listKnownPatients(database, clinicId));
}

/** Adds those of `patients` that the clinic does not have, in one transaction. */
export function storePatients(
  pool: Pool,
  patients: ListedPatient[],
  options: StoreOptions,
): Promise<ImportPlan> {
  return withTransaction(pool, async client => {
    await lockClinic(client, options.clinicId);
    const plan = await previewImport(client, patients, options.clinicId);
    const newPatients = assignIds(plan.newPatients);
    for (let start = 0; start < newPatients.length; start += BATCH_ROW_COUNT) {
      const batch = newPatients.slice(start, start + BATCH_ROW_COUNT);
      await insertPatients(client, batch, options);
      options.onProgress?.(start + batch.length, newPatients.length);
    }
    return plan;
  });
}
