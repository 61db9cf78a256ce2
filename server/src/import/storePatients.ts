import {randomUUID} from 'node:crypto';
import {
  EDITABLE_FIELDS,
  toTimestamp,
  type ChangeLogEntry,
  type PatientDetails,
} from '@chartwren/domain';
import type {Pool, PoolClient} from 'pg';
import type {Queryable} from '../database/pool';
import {withTransaction} from '../database/transaction';
import {insertLogEntries} from '../history/changeLog';
import {lockClinic} from '../sync/syncTimestamps';
import {writeRows} from '../sync/writeRows';
import {planImport, type ImportPlan} from './importPlan';
import type {ListedPatient} from './patientList';

const BATCH_ROW_COUNT = 5_000;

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
  const columns = EDITABLE_FIELDS.patients.join(', ');
  const {rows} = await database.query<PatientDetails>(
    `SELECT ${columns} FROM patients WHERE clinic_id = $1
     UNION
     SELECT ${columns} FROM change_log, json_populate_record(NULL::patients, new_values)
     WHERE change_log.clinic_id = $1 AND staff_id IS NULL`,
    [clinicId],
  );
  return rows;
}

async function insertPatients(
  client: PoolClient,
  batch: PatientDetails[],
  {clinicId, nowMs}: StoreOptions,
): Promise<void> {
  const now = toTimestamp(nowMs);
  const patients = batch.map(details => ({
    id: randomUUID(),
    updated_at: now,
    deleted: false,
    ...details,
  }));
  const logEntries = patients.map(
    ({id}, index): ChangeLogEntry => ({
      id: randomUUID(),
      clinic_id: clinicId,
      patient_id: id,
      staff_id: null,
      table: 'patients',
      row_id: id,
      op: 'insert',
      status: 'ok',
      updated_at: now,
      received_at: now,
      new_values: batch[index],
      replaced_values: {},
      lost_values: {},
      restored_patient: false,
    }),
  );
  await writeRows(client, clinicId, {patients}, nowMs);
  await insertLogEntries(client, logEntries);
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
    const {newPatients} = plan;
    for (let start = 0; start < newPatients.length; start += BATCH_ROW_COUNT) {
      const batch = newPatients.slice(start, start + BATCH_ROW_COUNT);
      await insertPatients(client, batch, options);
      options.onProgress?.(start + batch.length, newPatients.length);
    }
    return plan;
  });
}
