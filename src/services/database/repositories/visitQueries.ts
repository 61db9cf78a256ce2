import type {TimeRange, Timestamp, Visit} from '@chartwren/domain';
import type {SqlReader} from '../Database';
import {queryRows, selectRows} from '../readRows';

const PREVIEW_LENGTH = 300;

/** A visit without the fields that change on every autosave. */
export type VisitMetadata = Pick<
  Visit,
  | 'id'
  | 'appointment_id'
  | 'patient_id'
  | 'staff_id'
  | 'started_at'
  | 'ended_at'
  | 'entered_in_error'
>;

/** Each text is cut to PREVIEW_LENGTH characters. */
export type VisitPreview = VisitMetadata &
  Pick<Visit, 'complaint' | 'notes' | 'diagnosis'>;

export type UnfinishedVisit = VisitMetadata & {patient_name: string};

const METADATA_COLUMNS = `visits.id, appointment_id, patient_id, staff_id,
  started_at, ended_at, entered_in_error`;

export async function findVisitMetadata(
  reader: SqlReader,
  id: string,
): Promise<VisitMetadata | null> {
  const rows = await queryRows<VisitMetadata>(
    reader,
    `SELECT ${METADATA_COLUMNS} FROM visits WHERE id = ?`,
    [id],
  );
  return rows[0] ?? null;
}

export function selectVisitPreviews(
  reader: SqlReader,
  patientId: string,
): Promise<VisitPreview[]> {
  return queryRows(
    reader,
    `SELECT ${METADATA_COLUMNS},
            substr(complaint, 1, ${PREVIEW_LENGTH}) AS complaint,
            substr(notes, 1, ${PREVIEW_LENGTH}) AS notes,
            substr(diagnosis, 1, ${PREVIEW_LENGTH}) AS diagnosis
     FROM visits WHERE patient_id = ? ORDER BY started_at DESC`,
    [patientId],
  );
}

export function selectAppointmentVisits(
  reader: SqlReader,
  appointmentId: string,
): Promise<Visit[]> {
  return selectRows(
    reader,
    'visits',
    `WHERE patient_id = (SELECT patient_id FROM appointments WHERE id = ?)
       AND appointment_id = ?
     ORDER BY started_at`,
    [appointmentId, appointmentId],
  );
}

export function selectUnfinishedVisits(
  reader: SqlReader,
  staffId: string,
  startedBefore: Timestamp,
): Promise<UnfinishedVisit[]> {
  return queryRows(
    reader,
    `SELECT ${METADATA_COLUMNS}, full_name AS patient_name
     FROM visits CROSS JOIN patients ON patients.id = patient_id
     WHERE ended_at IS NULL AND started_at < ? AND staff_id = ?
       AND entered_in_error = 0 AND deleted = 0
     ORDER BY started_at`,
    [startedBefore, staffId],
  );
}

export async function selectInProgressPatientIds(
  reader: SqlReader,
  day: TimeRange,
): Promise<string[]> {
  const rows = await reader.query<{patient_id: string}>(
    `SELECT patient_id FROM visits
     WHERE ended_at IS NULL AND started_at >= ? AND started_at < ?
       AND entered_in_error = 0
     ORDER BY started_at DESC`,
    [day.starts_at, day.ends_at],
  );
  return [...new Set(rows.map(row => row.patient_id))];
}
