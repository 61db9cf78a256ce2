import {CHART_TABLES, type ChartTable} from '@chartwren/domain';
import type {Queryable} from '../database/pool';
import {buildRowJsonSql} from './columns';
import {serializeRowsReply, type SerializedRow} from './rowsReply';

/** The order puts a chart's rows on adjacent pages of the phone's database. */
function buildChartRowsSql(table: ChartTable): string {
  return `(
    SELECT '${table}', ${buildRowJsonSql(table)}::text
    FROM ${table}
    WHERE clinic_id = $1 AND patient_id = ANY($2)
    ORDER BY patient_id
  )`;
}

// One statement reads one snapshot.
const CHARTS_SQL = `
  SELECT 'patients' AS table_name, to_json(id)::text AS json
  FROM patients
  WHERE clinic_id = $1 AND id = ANY($2)
  UNION ALL
  ${CHART_TABLES.map(buildChartRowsSql).join(' UNION ALL ')}`;

/** Returns the JSON text of a `ChartsReply`. */
export async function readCharts(
  database: Queryable,
  clinicId: string,
  patientIds: string[],
): Promise<string> {
  const {rows} = await database.query<SerializedRow>({
    name: 'read-charts',
    text: CHARTS_SQL,
    values: [clinicId, patientIds],
  });
  const existingIds = rows
    .filter(row => row.table_name === 'patients')
    .map(row => JSON.parse(row.json));
  return serializeRowsReply({patient_ids: existingIds}, CHART_TABLES, rows);
}
