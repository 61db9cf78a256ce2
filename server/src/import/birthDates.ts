import {
  dateSchema,
  normalizeSearchText,
  parseMonthName,
  toAsciiDigits,
  type CalendarDate,
} from '@chartwren/domain';
import {cleanText} from './cellValues';
import {createValueError, RowError} from './ImportError';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that `text` means in each order, or null if no such date exists. */
export interface DateReadings extends Record<DateOrder, CalendarDate | null> {
  text: string;
}

const LOCAL_TIME = /[T ]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[AP]M)?$/i;
/** Any other time with a zone may belong to the neighbouring day. */
const ZONED_MIDNIGHT = /[T ]00:00(:00(\.0+)?)? ?(Z|UTC|[+-]\d\d(:?\d\d)?)$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]* /;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b( of)?/;

/** Returns the numbers and words of the date in `text`. */
function splitDate(text: string): string[] {
  const dateText = toAsciiDigits(text)
    .replace(ZONED_MIDNIGHT, '')
    .replace(LOCAL_TIME, '');
  const separatedText = normalizeSearchText(dateText)
    .replace(WEEKDAY, '')
    .replace(ORDINAL_SUFFIX, '')
    // No month is 19 or 20, so eight digits show which end the year is at.
    .replace(/^(\d\d)(\d\d)((?:19|20)\d\d)$/, '$1 $2 $3')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3');
  return separatedText.match(/\d+|[^\d ]+/g) ?? [];
}

function buildDate(
  year: string,
  month: string,
  day: string,
): CalendarDate | null {
  const monthNumber = parseMonthName(month) ?? month;
  const date = `${year}-${monthNumber.padStart(2, '0')}-${day.padStart(
    2,
    '0',
  )}`;
  return dateSchema.safeParse(date).success ? date : null;
}

export function createDateError(text: string, cause: string): RowError {
  return createValueError('birth date', text, cause);
}

function assertCompleteDate(text: string, parts: string[]): void {
  if (text === '') {
    throw new RowError('birth date is missing');
  }
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    throw createDateError(
      text,
      'is a spreadsheet serial number; format the column as a date',
    );
  }
  if (parts.length !== 3) {
    throw createDateError(text, 'is not a date such as 1984-03-01');
  }
  if (parts.every(part => !/\d{3}/.test(part))) {
    throw createDateError(text, 'has a two-digit year; write all four digits');
  }
}

function readDateParts([first, second, third]: string[]): Omit<
  DateReadings,
  'text'
> {
  if (/^\d{4}$/.test(first)) {
    const date = buildDate(first, second, third);
    return {dmy: date, mdy: date};
  }
  const dmy = buildDate(third, second, first);
  const mdy = buildDate(third, first, second);
  const hasMonthName = /\D/.test(first + second);
  return hasMonthName ? {dmy: dmy ?? mdy, mdy: dmy ?? mdy} : {dmy, mdy};
}

/** Returns the readings of `cell`, of which at least one is a date. */
export function parseBirthDate(cell: string): DateReadings {
  const text = cleanText(cell);
  const parts = splitDate(text);
  assertCompleteDate(text, parts);
  const readings = readDateParts(parts);
  if (readings.dmy === null && readings.mdy === null) {
    throw createDateError(text, 'is not a valid date');
  }
  return {text, ...readings};
}

/** Returns the order that some dates require, unless others require the opposite. */
export function inferDateOrder(dates: DateReadings[]): DateOrder | undefined {
  const possibleOrders = DATE_ORDERS.filter(order =>
    dates.every(date => date[order] !== null),
  );
  return possibleOrders.length === 1 ? possibleOrders[0] : undefined;
}
