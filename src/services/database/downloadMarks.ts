import type {CalendarDate, Timestamp} from '@chartwren/domain';
import type {SqlReader, Transaction} from './Database';

/** Returns the members of `dates` that are not downloaded, in the same order. */
export async function filterMissingDates(
  reader: SqlReader,
  dates: CalendarDate[],
): Promise<CalendarDate[]> {
  const rows = await reader.query<{value: CalendarDate}>(
    `SELECT value FROM json_each(?)
     WHERE value NOT IN (SELECT date FROM downloaded_days) ORDER BY key`,
    [JSON.stringify(dates)],
  );
  return rows.map(row => row.value);
}

export async function isDayDownloaded(
  reader: SqlReader,
  date: CalendarDate,
): Promise<boolean> {
  const rows = await reader.query(
    'SELECT 1 FROM downloaded_days WHERE date = ?',
    [date],
  );
  return rows.length > 0;
}

export function isChartDownloaded(
  reader: SqlReader,
  patientId: string,
): Promise<boolean> {
  return areChartsDownloaded(reader, [patientId]);
}

export async function areChartsDownloaded(
  reader: SqlReader,
  patientIds: string[],
): Promise<boolean> {
  if (patientIds.length === 0) {
    return true;
  }
  const missingRows = await reader.query(
    `SELECT 1 FROM json_each(?)
     WHERE value NOT IN (SELECT patient_id FROM downloaded_charts) LIMIT 1`,
    [JSON.stringify(patientIds)],
  );
  return missingRows.length === 0;
}

export async function markDaysDownloaded(
  transaction: Transaction,
  dates: CalendarDate[],
): Promise<void> {
  await transaction.execute(
    'downloaded_days',
    'INSERT OR IGNORE INTO downloaded_days (date) SELECT value FROM json_each(?)',
    [JSON.stringify(dates)],
  );
}

export async function markChartsDownloaded(
  transaction: Transaction,
  patientIds: string[],
  downloadedAt: Timestamp,
): Promise<void> {
  await transaction.execute(
    'downloaded_charts',
    `INSERT OR IGNORE INTO downloaded_charts (patient_id, last_used_at)
     SELECT value, ? FROM json_each(?)`,
    [downloadedAt, JSON.stringify(patientIds)],
  );
}

/** Postpones a chart's eviction. Returns false if it is not downloaded. */
export async function markChartOpened(
  transaction: Transaction,
  patientId: string,
  openedAt: Timestamp,
): Promise<boolean> {
  const rowCount = await transaction.execute(
    'downloaded_charts',
    'UPDATE downloaded_charts SET last_used_at = ? WHERE patient_id = ?',
    [openedAt, patientId],
  );
  return rowCount > 0;
}
