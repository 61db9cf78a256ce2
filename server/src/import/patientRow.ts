import {
  MAX_LIST_ITEM_COUNT,
  MAX_SHORT_TEXT_LENGTH,
  patientSchema,
  splitSearchWords,
  type PatientDetails,
} from '@chartwren/domain';
import {parseBirthDate, type DateReadings} from './birthDates';
import {
  cleanText,
  mergeLists,
  parseIdentifier,
  parseList,
  parseMiddleName,
  parseSex,
} from './cellValues';
import type {Field} from './columns';
import {createValueError, RowError} from './ImportError';
import {assertRowAligned, type Table, type TableRow} from './table';

type UndatedDetails = Omit<PatientDetails, 'birth_date'>;

/** A valid row, before the file's date order is known. */
export interface PatientRow extends TableRow {
  details: UndatedDetails;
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
  if (!/\p{L}/u.test(details.full_name)) {
    throw createValueError('full name', details.full_name, 'has no letter');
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

function joinName(name = '', first = '', middle = '', last = ''): string {
  const joinedParts = [first, middle, last].filter(Boolean).join(' ');
  if (name === '') {
    return joinedParts;
  }
  if (first && last) {
    // Beside both parts, "Name" or "Patient" may hold a nickname or a number.
    return isPartOfName(last, name) ? name : joinedParts;
  }
  // Beside only "Surname" or only "First name", "Name" holds the rest or the whole.
  const isExtra = (part: string): boolean =>
    part !== '' && !isPartOfName(part, name);
  return [
    ...[first].filter(isExtra),
    name,
    ...[middle, last].filter(isExtra),
  ].join(' ');
}

/** Parses each distinct value of `field` once, because most columns repeat theirs. */
function createFieldReader<Value>(
  {columns}: Table,
  field: Field,
  parseCell: (cell: string) => Value,
): (row: TableRow) => Value[] {
  const cache = new Map<string, Value>();
  const readCell = (cell = ''): Value => {
    const value = cache.get(cell) ?? parseCell(cell);
    cache.set(cell, value);
    return value;
  };
  return ({cells}) => columns[field].map(index => readCell(cells[index]));
}

/** Returns a function that parses one row of `table`, or throws a `RowError`. */
export function createRowParser(table: Table): (row: TableRow) => PatientRow {
  const readName = createFieldReader(table, 'full_name', cleanText);
  const readFirstName = createFieldReader(table, 'first_name', cleanText);
  const readMiddleName = createFieldReader(
    table,
    'middle_name',
    parseMiddleName,
  );
  const readLastName = createFieldReader(table, 'last_name', cleanText);
  const readBirthDate = createFieldReader(table, 'birth_date', parseBirthDate);
  const readSex = createFieldReader(table, 'sex', parseSex);
  const readPhones = createFieldReader(table, 'phone', parseIdentifier);
  const readRecord = createFieldReader(table, 'record_number', parseIdentifier);
  const readAllergies = createFieldReader(table, 'allergies', parseList);
  const readOtherAllergies = createFieldReader(
    table,
    'other_allergies',
    parseList,
  );
  const readConditions = createFieldReader(table, 'conditions', parseList);

  return row => {
    assertRowAligned(row, table);
    const allergyLists = readAllergies(row);
    const allergies = mergeLists([...allergyLists, ...readOtherAllergies(row)]);
    const details = validateDetails({
      full_name: joinName(
        readName(row)[0],
        readFirstName(row)[0],
        readMiddleName(row)[0],
        readLastName(row)[0],
      ),
      sex: readSex(row).at(0) ?? 'unknown',
      phone: readPhones(row).find(Boolean) ?? null,
      record_number: readRecord(row).at(0) ?? null,
      allergies,
      no_known_allergies:
        allergies.length === 0 && allergyLists.some(list => list.isKnownEmpty),
      conditions: mergeLists(readConditions(row)),
    });
    const {line, cells} = row;
    return {line, cells, details, birthDates: readBirthDate(row)[0]};
  };
}
