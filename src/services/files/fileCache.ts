import {addDays, MEGABYTE_BYTES, toClinicDate} from '@chartwren/domain';
import {
  getOverlapParameters,
  OVERLAP_CONDITION,
} from '../database/appointmentOverlap';
import {
  deleteLocalFile,
  listCachedFiles,
  type FileReference,
} from '../database/files/localFiles';
import {getRow} from '../database/readRows';
import {readServerTime} from '../database/syncCheckpoint';
import {toTimeRange} from '../sync/dateWindows';
import type {FileContext} from './fileContext';

/** Counts only files that the server also has. */
export const MAX_CACHE_BYTES = 500 * MEGABYTE_BYTES;

/** Leaves the rest of the cache to files opened on demand. */
export const MAX_PREFETCH_BYTES = 400 * MEGABYTE_BYTES;

type PrefetchFile = FileReference & {is_local: 0 | 1};

/** The unary plus keeps SQLite on the `starts_at` index instead of the patient index. */
const PREFETCH_FILES_SQL = `
  WITH booked_patients AS (
    SELECT patient_id, min(starts_at) AS first_starts_at,
      max(status IN ('scheduled', 'in_progress')) AS is_expected
    FROM appointments WHERE ${OVERLAP_CONDITION} AND status <> 'cancelled'
    GROUP BY +patient_id
  ), ranked_files AS (
    SELECT id, size_bytes, sum(size_bytes) OVER (
      ORDER BY is_expected DESC, first_starts_at, synced_at DESC
      ROWS UNBOUNDED PRECEDING
    ) AS total_bytes
    FROM booked_patients CROSS JOIN attachments USING (patient_id)
    WHERE upload_state = 'uploaded' AND NOT entered_in_error
  )
  SELECT id, size_bytes, id IN (SELECT attachment_id FROM local_files) AS is_local
  FROM ranked_files WHERE total_bytes <= ? ORDER BY total_bytes`;

/**
 * Returns the files of today's and tomorrow's patients that fit MAX_PREFETCH_BYTES:
 * the next patient's first, and each patient's newest first.
 */
export async function listPrefetchFiles({
  database,
  services,
  clinicId,
}: FileContext): Promise<PrefetchFile[]> {
  const {timezone} = await getRow(database, 'clinics', clinicId);
  const now = await readServerTime(database, services.clock);
  const today = toClinicDate(now, timezone);
  return database.query(PREFETCH_FILES_SQL, [
    ...getOverlapParameters(
      toTimeRange({from: today, to: addDays(today, 1)}, timezone),
    ),
    MAX_PREFETCH_BYTES,
  ]);
}

/**
 * Deletes the least recently used files, except prefetched ones, until the cache
 * has room for `requiredBytes`.
 */
export async function evictFiles(
  context: FileContext,
  requiredBytes = 0,
): Promise<void> {
  const cachedFiles = await listCachedFiles(context.database);
  const cachedBytes = cachedFiles.reduce(
    (sum, file) => sum + file.size_bytes,
    0,
  );
  let excessBytes = cachedBytes + requiredBytes - MAX_CACHE_BYTES;
  if (excessBytes <= 0) {
    return;
  }
  const prefetchFiles = await listPrefetchFiles(context);
  const prefetchIds = new Set(prefetchFiles.map(file => file.id));
  for (const file of cachedFiles) {
    if (excessBytes > 0 && !prefetchIds.has(file.id)) {
      await deleteLocalFile(context.database, file.id);
      excessBytes -= file.size_bytes;
    }
  }
}
