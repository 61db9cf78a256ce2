import {CsvError, parse, type Options} from 'csv-parse/sync';
import {hasRequiredColumns, mapColumns, type ColumnMap} from './columns';
import {ImportError, RowError} from './ImportError';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW = 50;
export const MAX_IMPORT_ROW_COUNT = 250_000;

const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

export interface TableRow {
  /** The line of the file on which the row starts. */
  line: number;
  cells: string[];
}

export interface Table {
  headers: string[];
  columns: ColumnMap;
  rows: TableRow[];
  /** Above `headers.length` only if each of several rows ends with a delimiter. */
  maxCellCount: number;
}

/** Finds the first row that, under some delimiter, names the required columns. */
function findHeader(text: string): {delimiter: string; headerIndex: number} {
  for (const delimiter of DELIMITERS) {
    const headerIndex = parse(text, {
      ...CSV_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW,
      skip_records_with_empty_values: true,
      skip_records_with_error: true,
    }).findIndex(cells => hasRequiredColumns(mapColumns(cells)));
    if (headerIndex !== -1) {
      return {delimiter, headerIndex};
    }
  }
  throw new ImportError(
    `no header in the first ${MAX_HEADER_ROW} rows: expected the columns "Full name" (or "First name" and "Last name") and "Birth date", separated by commas, semicolons or tabs, in the text encoding of --encoding`,
  );
}

function parseRows(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let line = 1;
  const addRow = (cells: string[]): null => {
    if (cells.some(hasText)) {
      rows.push({line, cells});
    }
    if (rows.length > MAX_IMPORT_ROW_COUNT) {
      throw new ImportError(
        `the file exceeds the limit of ${MAX_IMPORT_ROW_COUNT} rows; split it`,
      );
    }
    line += cells.join().split(/\r\n|\n|\r/).length;
    return null;
  };
  try {
    parse(text, {...CSV_OPTIONS, delimiter, on_record: addRow});
  } catch (error) {
    throw error instanceof CsvError
      ? new ImportError(
          `line ${line}: a quotation mark is misplaced or not closed (${error.code})`,
        )
      : error;
  }
  return rows;
}

function hasText(cell: string | undefined): boolean {
  return Boolean(cell?.trim());
}

/** Returns the rows below the header, without blank rows and repeats of the header. */
export function parseTable(text: string): Table {
  const {delimiter, headerIndex} = findHeader(text);
  const [{cells: headers}, ...laterRows] = parseRows(text, delimiter).slice(
    headerIndex,
  );
  const columns = mapColumns(headers);
  const readIndexes = Object.values(columns).flat();
  const rows = laterRows.filter(({cells}) => {
    // A row of another length may be shifted, so its ignored columns count too.
    const indexes =
      cells.length === headers.length ? readIndexes : [...cells.keys()];
    return indexes.some(
      index => hasText(cells[index]) && cells[index] !== headers[index],
    );
  });
  const minCellCount = rows.reduce(
    (count, {cells}) => Math.min(count, cells.length),
    Infinity,
  );
  return {
    headers,
    columns,
    rows,
    maxCellCount: Math.max(headers.length, rows.length > 1 ? minCellCount : 0),
  };
}

/** Throws if a stray delimiter or quotation mark has shifted the row's values. */
export function assertRowAligned({cells}: TableRow, table: Table): void {
  const columnCount = table.headers.length;
  // `relax_quotes` keeps the opening mark of a value that ran into the next row.
  if (cells.some(cell => /^"[^"]*[\r\n]/.test(cell))) {
    throw new RowError('a quotation mark is not closed');
  }
  if (
    cells.length > table.maxCellCount ||
    cells.slice(columnCount).some(hasText)
  ) {
    throw new RowError(
      `${cells.length} values for ${columnCount} columns; put quotation marks around a value that contains the delimiter`,
    );
  }
}

/** Names each unread column by its header, or by its number if it has only values. */
export function listIgnoredColumns({headers, columns, rows}: Table): string[] {
  const readIndexes = Object.values(columns).flat();
  return [...headers.keys()]
    .filter(index => !readIndexes.includes(index))
    .filter(
      index =>
        hasText(headers[index]) ||
        rows.some(({cells}) => hasText(cells[index])),
    )
    .map(index => headers[index].trim() || `column ${index + 1}`);
}
