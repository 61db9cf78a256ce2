import type {CalendarDate, PatientDetails} from '@chartwren/domain';
import {createDateError, inferDateOrder, type DateOrder} from './birthDates';
import {
  assertNoProblems,
  quoteValue,
  RowError,
  type RowProblem,
} from './ImportError';
import {createRowParser, type PatientRow} from './patientRow';
import {listIgnoredColumns, parseTable, type TableRow} from './table';

export interface ListedPatient extends TableRow {
  details: PatientDetails;
}

export interface PatientList {
  patients: ListedPatient[];
  ignoredColumns: string[];
}

export interface PatientListOptions {
  /** The latest acceptable birth date. */
  today: CalendarDate;
  dateOrder?: DateOrder;
}

/** Maps `rows`, and adds each row that throws a `RowError` to `problems` instead. */
function mapValidRows<Row extends {line: number}, Result>(
  rows: Row[],
  problems: RowProblem[],
  convertRow: (row: Row) => Result,
): Result[] {
  return rows.flatMap(row => {
    try {
      return [convertRow(row)];
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      problems.push({line: row.line, cause: error.message});
      return [];
    }
  });
}

function dependsOnDateOrder({birthDates}: PatientRow): boolean {
  return birthDates.dmy !== birthDates.mdy;
}

/** Returns the one problem that stands for all `rows`, whose date order is unknown. */
function describeUnknownOrder(rows: PatientRow[]): RowProblem {
  const dayFirstRow = rows.find(row => row.birthDates.mdy === null);
  const monthFirstRow = rows.find(row => row.birthDates.dmy === null);
  const {line, birthDates} = dayFirstRow ?? rows[0];
  const quotedDate = quoteValue(birthDates.text);
  const finding = monthFirstRow
    ? `is day-first, but line ${monthFirstRow.line} is month-first`
    : 'could be day-first or month-first';
  return {
    line,
    cause: `birth date ${quotedDate} ${finding}; pass --date-order dmy or --date-order mdy`,
  };
}

function applyDateOrder(
  row: PatientRow,
  order: DateOrder,
  today: CalendarDate,
): ListedPatient {
  const birthDate = row.birthDates[order];
  if (birthDate === null || birthDate > today) {
    const cause = birthDate
      ? 'is in the future'
      : `is not a valid date in --date-order ${order}`;
    throw createDateError(row.birthDates.text, cause);
  }
  const {line, cells} = row;
  return {line, cells, details: {birth_date: birthDate, ...row.details}};
}

/** Reads a CSV patient list, or throws an `ImportError` that names every bad row. */
export function parsePatientList(
  text: string,
  options: PatientListOptions,
): PatientList {
  const table = parseTable(text);
  const problems: RowProblem[] = [];
  let rows = mapValidRows(table.rows, problems, createRowParser(table));

  const dateOrder =
    options.dateOrder ?? inferDateOrder(rows.map(row => row.birthDates));
  if (!dateOrder && rows.some(dependsOnDateOrder)) {
    problems.push(describeUnknownOrder(rows.filter(dependsOnDateOrder)));
    rows = rows.filter(row => !dependsOnDateOrder(row));
  }
  // Without a dateOrder, the remaining rows read the same in both orders.
  const patients = mapValidRows(rows, problems, row =>
    applyDateOrder(row, dateOrder ?? 'dmy', options.today),
  );

  assertNoProblems(problems);
  return {patients, ignoredColumns: listIgnoredColumns(table)};
}
