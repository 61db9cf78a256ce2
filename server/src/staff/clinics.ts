import {SYNCED_COLUMNS, toTimestamp, type Clinic} from '@chartwren/domain';
import type {Queryable} from '../database/pool';

const CLINIC_COLUMNS = SYNCED_COLUMNS.clinics.join(', ');

export async function getClinic(
  database: Queryable,
  clinicId: string,
): Promise<Clinic> {
  const {rows} = await database.query<Clinic>(
    `SELECT ${CLINIC_COLUMNS} FROM clinics WHERE id = $1`,
    [clinicId],
  );
  if (rows.length === 0) {
    throw new Error(`clinic ${clinicId} does not exist`);
  }
  return rows[0];
}

export async function insertClinic(
  database: Queryable,
  {name, timezone}: Pick<Clinic, 'name' | 'timezone'>,
  nowMs: number,
): Promise<Clinic> {
  const {rows} = await database.query<Clinic>(
    `INSERT INTO clinics (name, timezone, created_at, updated_at, synced_at, last_synced_at)
     VALUES ($1, $2, $3, $3, $3, $3)
     RETURNING ${CLINIC_COLUMNS}`,
    [name, timezone, toTimestamp(nowMs)],
  );
  return rows[0];
}
