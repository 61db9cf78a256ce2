import {
  CHART_TABLES,
  getDayBounds,
  MAX_SYNC_PAGE_BYTES,
  pickFields,
  SYNCED_COLUMNS,
  SYNCED_TABLES,
  type ChartsReply,
  type ParsedChartsQuery,
  type ParsedSyncQuery,
  type ServerRow,
  type ServerRowsByTable,
  type SyncedTable,
  type SyncReply,
  type Timestamp,
} from '@chartwren/domain';
import type {FakeClinic} from './FakeClinic';

interface TableRow {
  table: SyncedTable;
  row: ServerRow;
}

function listTableRows(
  clinic: FakeClinic,
  tables: readonly SyncedTable[],
): TableRow[] {
  return tables.flatMap(table =>
    clinic.listRows(table).map(row => ({table, row})),
  );
}

function groupByTable<Table extends SyncedTable>(
  tables: readonly Table[],
  rows: TableRow[],
) {
  return Object.fromEntries(
    tables.map(table => [
      table,
      rows.filter(item => item.table === table).map(item => item.row),
    ]),
  ) as ServerRowsByTable<Table>;
}

function takePage(rows: TableRow[], limit: number): TableRow[] {
  const page: TableRow[] = [];
  let byteCount = 0;
  for (const item of rows) {
    if (page.length === limit || byteCount >= MAX_SYNC_PAGE_BYTES) {
      break;
    }
    page.push(item);
    byteCount += Buffer.byteLength(JSON.stringify(item.row));
  }
  return page;
}

function listWindowRows(
  clinic: FakeClinic,
  {from, to}: ParsedSyncQuery,
): TableRow[] {
  if (!from || !to) {
    return [];
  }
  const {starts_at} = getDayBounds(from, clinic.row.timezone);
  const {ends_at} = getDayBounds(to, clinic.row.timezone);
  return listTableRows(clinic, ['appointments']).filter(
    ({row}) =>
      'starts_at' in row && row.starts_at < ends_at && row.ends_at > starts_at,
  );
}

export function pullRows(
  clinic: FakeClinic,
  query: ParsedSyncQuery,
  now: Timestamp,
): SyncReply {
  const {since = ''} = query;
  const baselineCursor =
    query.baseline_cursor ?? (since ? null : clinic.lastSyncedAt);
  const changedRows = listTableRows(clinic, SYNCED_TABLES)
    .filter(({row}) => row.synced_at > since)
    .filter(
      ({row}) =>
        !('patient_id' in row) || row.synced_at > (baselineCursor ?? ''),
    )
    .sort((first, second) =>
      first.row.synced_at.localeCompare(second.row.synced_at),
    );
  const page = takePage(changedRows, query.limit);
  const hasMore = page.length < changedRows.length;
  const windowRows = listWindowRows(clinic, query).filter(
    ({row}) => !page.some(item => item.row.id === row.id),
  );
  const rows = [...page, ...windowRows];
  const bookedPatientIds = new Set(
    groupByTable(['appointments'], rows).appointments.map(
      row => row.patient_id,
    ),
  );
  const laterPatients = changedRows
    .slice(page.length)
    .filter(({row}) => query.from && bookedPatientIds.has(row.id));
  return {
    cursor: hasMore ? page[page.length - 1].row.synced_at : clinic.lastSyncedAt,
    has_more: hasMore,
    baseline_cursor: baselineCursor,
    sync_generation: clinic.syncGeneration,
    server_time: now,
    ...groupByTable(SYNCED_TABLES, [...rows, ...laterPatients]),
  };
}

function readObjectCharts(
  clinic: FakeClinic,
  patientIds: string[],
): ChartsReply {
  const chartRows = listTableRows(clinic, CHART_TABLES).filter(
    ({row}) => 'patient_id' in row && patientIds.includes(row.patient_id),
  );
  return {
    patient_ids: clinic
      .listRows('patients')
      .map(patient => patient.id)
      .filter(id => patientIds.includes(id)),
    ...groupByTable(CHART_TABLES, chartRows),
  };
}

export function readCharts(
  clinic: FakeClinic,
  {patient_ids, row_format}: ParsedChartsQuery,
) {
  const reply = readObjectCharts(clinic, patient_ids);
  if (row_format === 'object') {
    return reply;
  }
  const tableEntries = CHART_TABLES.map(table => [
    table,
    reply[table].map(row =>
      Object.values(pickFields({...row}, SYNCED_COLUMNS[table])),
    ),
  ]);
  return {
    patient_ids: reply.patient_ids,
    columns: pickFields(SYNCED_COLUMNS, CHART_TABLES),
    ...Object.fromEntries(tableEntries),
  };
}
