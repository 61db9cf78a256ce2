import type {Database} from 'sql.js';
import type {SqlResult, SqlValue} from '../../src/services/interfaces';

function isSqlValue(value: unknown): value is SqlValue {
  return (
    value === null ||
    typeof value === 'string' ||
    typeof value === 'number' ||
    ArrayBuffer.isView(value)
  );
}

/** Runs `sql` on a sql.js database and returns op-sqlite's result shape. */
export function executeSql(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): SqlResult {
  // sql.js would bind an array as a BLOB, where op-sqlite throws.
  const invalidIndex = parameters.findIndex(value => !isSqlValue(value));
  if (invalidIndex !== -1) {
    throw new TypeError(
      `parameters[${invalidIndex}] is not a string, number, null or Uint8Array in: ${sql}`,
    );
  }
  const rows = database
    .exec(sql, parameters)
    .flatMap(({columns, values}) =>
      values.map(row =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]])),
      ),
    );
  return {rows, rowsAffected: database.getRowsModified()};
}
