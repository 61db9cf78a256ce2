import {
  DAY_MS,
  getDayBounds,
  toClinicDate,
  toTimestamp,
  type Timestamp,
} from '@chartwren/domain';
import {
  getOverlapParameters,
  OVERLAP_CONDITION,
} from '../database/appointmentOverlap';
import type {Transaction} from '../database/Database';
import {getRow} from '../database/readRows';
import {estimateServerTime, readCheckpoint} from '../database/syncCheckpoint';
import type {TableName} from '../database/tableName';
import {getWindow, toTimeRange} from './dateWindows';
import type {SyncContext} from './syncContext';

const CHART_RETENTION_MS = 30 * DAY_MS;

/** The tables that lose every row with an evicted chart's `patient_id`. */
const EVICTED_TABLES: TableName[] = [
  'visits',
  'prescriptions',
  'attachments',
  'measurements',
  'typed_texts',
  'downloaded_charts',
];

/** A pull also stores rows of charts that are not downloaded, so marks do not suffice. */
const EVICTABLE_PATIENTS_SQL = `
  SELECT patient_id FROM downloaded_charts
  UNION SELECT DISTINCT patient_id FROM appointments
  UNION SELECT DISTINCT patient_id FROM visits
  UNION SELECT DISTINCT patient_id FROM prescriptions
  UNION SELECT DISTINCT patient_id FROM attachments
  UNION SELECT DISTINCT patient_id FROM measurements
  EXCEPT SELECT patient_id FROM appointments WHERE ${OVERLAP_CONDITION}
  EXCEPT SELECT patient_id FROM downloaded_charts WHERE last_used_at > ?
  EXCEPT SELECT patient_id FROM visits WHERE ended_at IS NULL AND staff_id = ?
  EXCEPT SELECT patient_id FROM pending_changes
  EXCEPT SELECT patient_id FROM attachments WHERE upload_state = 'pending'
  EXCEPT SELECT patient_id FROM conflicts
  EXCEPT SELECT patient_id FROM replaced_texts`;

/** Appointments after `windowStartsAt` stay, because downloaded days show them. */
async function deleteCharts(
  transaction: Transaction,
  patientIds: string[],
  windowStartsAt: Timestamp,
): Promise<void> {
  const condition = 'patient_id IN (SELECT value FROM json_each(?))';
  const idsJson = JSON.stringify(patientIds);
  for (const table of EVICTED_TABLES) {
    await transaction.execute(
      table,
      `DELETE FROM ${table} WHERE ${condition}`,
      [idsJson],
    );
  }
  await transaction.execute(
    'appointments',
    `DELETE FROM appointments WHERE ${condition} AND ends_at <= ?`,
    [idsJson, windowStartsAt],
  );
}

/**
 * Deletes the charts that are no longer needed. Must not run during a sync,
 * which could mark a chart downloaded after its newer rows were deleted.
 */
export function evictCharts(context: SyncContext): Promise<void> {
  const {database, clock, clinicId, staffId} = context;
  return database.transaction(async transaction => {
    const checkpoint = await readCheckpoint(transaction);
    // Ages count up to the last pull, so that a wrong phone date evicts nothing.
    const lastPulledAt = checkpoint.last_pulled_at;
    if (lastPulledAt === null) {
      return;
    }
    const {timezone} = await getRow(transaction, 'clinics', clinicId);
    const now = estimateServerTime(checkpoint, clock.now());
    const {from} = getWindow(toClinicDate(lastPulledAt, timezone));
    const {to} = getWindow(toClinicDate(now, timezone));
    const rows = await transaction.query<{patient_id: string}>(
      EVICTABLE_PATIENTS_SQL,
      [
        ...getOverlapParameters(toTimeRange({from, to}, timezone)),
        toTimestamp(Date.parse(lastPulledAt) - CHART_RETENTION_MS),
        staffId,
      ],
    );
    await deleteCharts(
      transaction,
      rows.map(row => row.patient_id),
      getDayBounds(from, timezone).starts_at,
    );
    await transaction.execute(
      'downloaded_days',
      'DELETE FROM downloaded_days WHERE date < ?',
      [from],
    );
  });
}
