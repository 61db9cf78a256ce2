import {
  MAX_LIST_ITEM_COUNT,
  MAX_SHORT_TEXT_LENGTH,
  patientSchema,
  splitSearchWords,
  type PatientDetails,
} from '@chartwren/domain';
import {parseBirthDate, type DateReadings} from './birthDates';
import {cleanText, parseIdentifier, parseList, parseSex} from './cellValues';
import type {Field} from './columns';
import {RowError} from './ImportError';
import {assertRowAligned, type Table, type TableRow} from './table';

type UndatedDetails = Omit<PatientDetails, 'birth_date'>;

/** A valid row, before the file's date order is known. */
export interface PatientRow {
  line: number;
  details: UndatedDetails;
  birthDateText: string;
  birthDates: DateReadings;
}

const undatedDetailsSchema = patientSchema.omit({
  id: true,
  clinic_id: true,
  updated_at: true,
  deleted: true,
  birth_date: true,
});

const ISSUE_DESCRIPTIONS: Record<string, string> = {
  required: 'is missing',
  too_long: `is longer than ${MAX_SHORT_TEXT_LENGTH} characters`,
  too_many_items: `has more than ${MAX_LIST_ITEM_COUNT} items`,
};

function validateDetails(details: UndatedDetails): UndatedDetails {
  const result = undatedDetailsSchema.safeParse(details);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    const fieldName = String(path[0]).replace('_', ' ');
    throw new RowError(
      `${fieldName} ${ISSUE_DESCRIPTIONS[message] ?? message}`,
    );
  }
  return result.data;
}

function isPartOfName(part: string, name: string): boolean {
  const nameWords = splitSearchWords(name);
  const partWords = splitSearchWords(part);
  return (
    nameWords.length > partWords.length &&
    partWords.every(word => nameWords.includes(word))
  );
}

function readFullName(getText: (field: Field) => string): string {
  const name = getText('full_name');
  const firstName = getText('first_name');
  const lastName = getText('last_name');
  if (name && firstName && lastName) {
    return name;
  }
  // Beside only "Surname" or only "First name", "Name" holds the rest or the whole.
  return [firstName, name, getText('middle_name'), lastName]
    .filter(part => part !== '' && !isPartOfName(part, name))
    .join(' ');
}

export function parsePatientRow(row: TableRow, table: Table): PatientRow {
  assertRowAligned(row, table);
  const getCells = (field: Field): string[] =>
    table.columns[field].map(index => row.cells[index] ?? '');
  const getText = (field: Field): string =>
    cleanText(getCells(field).at(0) ?? '');

  const allergies = parseList(getCells('allergies'));
  const details = validateDetails({
    full_name: readFullName(getText),
    sex: parseSex(getText('sex')),
    phone: getCells('phone').map(parseIdentifier).find(Boolean) ?? null,
    record_number: parseIdentifier(getText('record_number')),
    allergies: allergies.items,
    no_known_allergies: allergies.isKnownEmpty,
    conditions: parseList(getCells('conditions')).items,
  });
  const birthDateText = getText('birth_date');
  return {
    line: row.line,
    details,
    birthDateText,
    birthDates: parseBirthDate(birthDateText),
  };
}
