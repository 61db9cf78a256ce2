import {
  getOverlapParameters,
  OVERLAP_CONDITION,
} from '../database/appointmentOverlap';
import type {SqlReader} from '../database/Database';
import {getWindow, toTimeRange, type DownloadScope} from './dateWindows';

/**
 * Returns the ids of the patients who are booked in `scope` and whose chart is not
 * downloaded: those of today and the selected date first.
 */
export async function listMissingCharts(
  reader: SqlReader,
  scope: DownloadScope,
): Promise<string[]> {
  const centerDates = [...new Set([scope.today, scope.selectedDate])];
  const scans = [
    ...centerDates.map(date => ({
      range: {from: date, to: date},
      sortKey: 'starts_at',
    })),
    // A batch of adjacent ids changes few pages of the patient_id indexes.
    ...centerDates.map(date => ({
      range: getWindow(date),
      sortKey: 'patient_id',
    })),
  ];
  const selects = scans.map(
    ({sortKey}, index) => `
      SELECT patient_id, ${index} AS scan_index, ${sortKey} AS sort_key
      FROM appointments
      WHERE ${OVERLAP_CONDITION}
        AND patient_id NOT IN (SELECT patient_id FROM downloaded_charts)`,
  );
  const rows = await reader.query<{patient_id: string}>(
    `${selects.join(' UNION ALL ')} ORDER BY scan_index, sort_key`,
    scans.flatMap(({range}) =>
      getOverlapParameters(toTimeRange(range, scope.timezone)),
    ),
  );
  return [...new Set(rows.map(row => row.patient_id))];
}
