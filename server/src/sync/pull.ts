import {
  CHART_TABLES,
  getDayBounds,
  getLaterTimestamp,
  MAX_APPOINTMENT_MINUTES,
  MAX_SYNC_PAGE_BYTES,
  MAX_SYNC_PAGE_ROW_COUNT,
  SYNCED_TABLES,
  toTimestamp,
  type ParsedSyncQuery,
  type SyncedTable,
  type SyncPosition,
  type Timestamp,
} from '@chartwren/domain';
import type {Membership} from '../auth/middleware';
import type {Queryable} from '../database/pool';
import type {ServerDependencies} from '../dependencies';
import {buildRowJsonSql} from './columns';
import {serializeRowsReply, type SerializedRow} from './rowsReply';

interface PulledRow extends SerializedRow {
  /** Set on the page's last row only. */
  page_end: Timestamp | null;
  has_more: boolean;
}

/**
 * The upper bound is always true. It makes the planner expect a short range for any
 * `since`, so it reuses one plan: planning takes longer than a typical page.
 */
function buildChangedRowsSql(table: SyncedTable): string {
  const isChartTable = CHART_TABLES.some(chartTable => chartTable === table);
  const lowerBound = isChartTable ? 'GREATEST($2, $3::timestamptz)' : '$2';
  return `(
    SELECT '${table}' AS table_name, synced_at,
      ${buildRowJsonSql(table)}::text AS json
    FROM ${table}
    WHERE clinic_id = $1 AND synced_at > ${lowerBound}
      AND synced_at <= (SELECT last_synced_at FROM clinic)
    ORDER BY synced_at
    LIMIT ${MAX_SYNC_PAGE_ROW_COUNT + 1}
  )`;
}

// The changed rows up to the page's row or byte limit.
// $1 clinic id, $2 since, $3 baseline cursor, $4 row limit.
const PAGE_SQL = `
  WITH clinic AS (SELECT last_synced_at FROM clinics WHERE id = $1),
  changed AS (
    ${SYNCED_TABLES.map(buildChangedRowsSql).join(' UNION ALL ')}
    ORDER BY synced_at
    LIMIT $4::integer + 1
  ),
  totals AS (
    SELECT
      synced_at,
      row_number() OVER running AS row_count,
      sum(octet_length(json)) OVER running - octet_length(json) AS byte_offset
    FROM changed
    WINDOW running AS (ORDER BY synced_at ROWS UNBOUNDED PRECEDING)
  ),
  page AS MATERIALIZED (
    SELECT
      max(synced_at) FILTER (
        WHERE row_count <= $4 AND byte_offset < ${MAX_SYNC_PAGE_BYTES}
      ) AS page_end,
      max(synced_at) AS changed_end
    FROM totals
  )
  SELECT
    table_name,
    json,
    CASE WHEN synced_at = page_end THEN page_end END AS page_end,
    page_end < changed_end AS has_more
  FROM changed, page
  WHERE synced_at <= page_end`;

// One statement reads one snapshot: the page, then the appointments from $5 to $6
// that are not already in it.
const PAGE_AND_WINDOW_SQL = `${PAGE_SQL}
  UNION ALL
  SELECT 'appointments', ${buildRowJsonSql('appointments')}::text, NULL, false
  FROM appointments
  WHERE clinic_id = $1
    AND starts_at > $5::timestamptz - interval '${MAX_APPOINTMENT_MINUTES} minutes'
    AND starts_at < $6
    AND ends_at > $5
    AND NOT (
      synced_at > GREATEST($2, $3)
      AND synced_at <= (SELECT coalesce(page_end, '-infinity') FROM page)
    )`;

const LATER_PATIENTS_SQL = `
  SELECT 'patients' AS table_name, ${buildRowJsonSql('patients')}::text AS json
  FROM patients
  WHERE clinic_id = $1 AND id = ANY($2) AND synced_at > $3`;

async function selectRows(
  database: Queryable,
  {clinicId, timezone}: Membership,
  {since, from, to, limit}: ParsedSyncQuery,
  baselineCursor: Timestamp | null,
): Promise<PulledRow[]> {
  const values = [clinicId, since ?? '-infinity', baselineCursor, limit];
  const {rows} = await database.query<PulledRow>(
    from && to
      ? {
          name: 'pull-page-and-window',
          text: PAGE_AND_WINDOW_SQL,
          values: [
            ...values,
            getDayBounds(from, timezone).starts_at,
            getDayBounds(to, timezone).ends_at,
          ],
        }
      : {name: 'pull-page', text: PAGE_SQL, values},
  );
  return rows;
}

/** Returns the patients of the appointments in `rows` that follow `pageEnd`. */
async function selectLaterPatients(
  database: Queryable,
  clinicId: string,
  rows: SerializedRow[],
  pageEnd: Timestamp,
): Promise<SerializedRow[]> {
  const patientIds = rows
    .filter(row => row.table_name === 'appointments')
    .map(row => JSON.parse(row.json).patient_id);
  const result = await database.query<SerializedRow>(LATER_PATIENTS_SQL, [
    clinicId,
    patientIds,
    pageEnd,
  ]);
  return result.rows;
}

/** Returns the JSON text of a `SyncReply`. */
export async function pullRows(
  {pool, clock}: ServerDependencies,
  membership: Membership,
  query: ParsedSyncQuery,
): Promise<string> {
  // Read before the rows, so every write up to lastSyncedAt is in their snapshot.
  const {lastSyncedAt} = membership;
  const baselineCursor =
    query.baseline_cursor ?? (query.since ? null : lastSyncedAt);
  const isUpToDate = query.since === lastSyncedAt && !query.from;
  const rows = isUpToDate
    ? []
    : await selectRows(pool, membership, query, baselineCursor);

  const lastRow = rows.find(row => row.page_end !== null);
  const pageEnd = lastRow?.page_end ?? lastSyncedAt;
  const hasMore = lastRow?.has_more ?? false;
  const position: SyncPosition = {
    cursor: hasMore ? pageEnd : getLaterTimestamp(pageEnd, lastSyncedAt),
    has_more: hasMore,
    baseline_cursor: baselineCursor,
    sync_generation: membership.syncGeneration,
    server_time: toTimestamp(clock.now()),
  };
  // With its patients, a phone can show the window before the remaining pages arrive.
  const laterPatients =
    hasMore && query.from
      ? await selectLaterPatients(pool, membership.clinicId, rows, pageEnd)
      : [];
  return serializeRowsReply(position, SYNCED_TABLES, [
    ...rows,
    ...laterPatients,
  ]);
}
