import {
  CHART_TABLES,
  pickFields,
  SYNCED_COLUMNS,
  type ChartTable,
  type ParsedChartsQuery,
} from '@chartwren/domain';
import type {Queryable} from '../database/pool';
import {buildRowJsonSql, buildValuesJsonSql} from './columns';
import {serializeRowsReply, type SerializedRow} from './rowsReply';

/**
 * One statement reads one snapshot. The order puts a chart's rows on adjacent pages
 * of the phone's database.
 */
function buildChartsSql(buildJsonSql: (table: ChartTable) => string): string {
  const selects = CHART_TABLES.map(
    table => `(
      SELECT '${table}', ${buildJsonSql(table)}::text
      FROM ${table}
      WHERE clinic_id = $1 AND patient_id = ANY($2)
      ORDER BY patient_id
    )`,
  );
  return `
    SELECT 'patients' AS table_name, to_json(id)::text AS json
    FROM patients
    WHERE clinic_id = $1 AND id = ANY($2)
    UNION ALL ${selects.join(' UNION ALL ')}`;
}

const SQL_BY_ROW_FORMAT = {
  object: buildChartsSql(buildRowJsonSql),
  array: buildChartsSql(buildValuesJsonSql),
};

/** Returns the JSON text of a `ChartsReply` or an `ArrayChartsReply`. */
export async function readCharts(
  database: Queryable,
  clinicId: string,
  {patient_ids, row_format}: ParsedChartsQuery,
): Promise<string> {
  const {rows} = await database.query<SerializedRow>({
    name: `read-charts-as-${row_format}`,
    text: SQL_BY_ROW_FORMAT[row_format],
    values: [clinicId, patient_ids],
  });
  const existingIds = rows
    .filter(row => row.table_name === 'patients')
    .map(row => JSON.parse(row.json));
  const columns = pickFields(SYNCED_COLUMNS, CHART_TABLES);
  return serializeRowsReply(
    {patient_ids: existingIds, ...(row_format === 'array' && {columns})},
    CHART_TABLES,
    rows,
  );
}
