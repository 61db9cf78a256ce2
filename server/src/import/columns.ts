import {HEADER_KEYWORDS, toKeyword} from './keywords';

export type Field = keyof typeof HEADER_KEYWORDS;

/** The indexes of the columns that each field is read from. */
export type ColumnMap = Record<Field, number[]>;

const LIST_FIELDS = ['allergies', 'other_allergies', 'conditions'];

/** What follows the name in `DOB (dd/mm/yyyy)`, `Sex (M/F)` or `Allergy 2`. */
const HEADER_SUFFIX = /(ddmmyyyy|mmddyyyy|yyyymmdd|mf|\d+)$/;

function toHeaderKeyword(header: string): string {
  return toKeyword(header.replace(/#\s*$/, 'no')).replace(HEADER_SUFFIX, '');
}

/**
 * A list merges all its columns. The phone has one column per spelling, because
 * a repeated header is often a relative's. Any other field has its most specific one.
 */
function findColumns(field: Field, keywords: string[]): number[] {
  const indexesBySpelling = HEADER_KEYWORDS[field].map(spelling =>
    [...keywords.keys()].filter(index => keywords[index] === spelling),
  );
  if (LIST_FIELDS.includes(field)) {
    return indexesBySpelling.flat();
  }
  const firstIndexes = indexesBySpelling.flatMap(indexes =>
    indexes.slice(0, 1),
  );
  return field === 'phone' ? firstIndexes : firstIndexes.slice(0, 1);
}

export function mapColumns(headers: string[]): ColumnMap {
  const keywords = headers.map(toHeaderKeyword);
  const fields = Object.keys(HEADER_KEYWORDS) as Field[];
  return Object.fromEntries(
    fields.map(field => [field, findColumns(field, keywords)]),
  ) as ColumnMap;
}

export function hasRequiredColumns(columns: ColumnMap): boolean {
  const hasColumn = (field: Field): boolean => columns[field].length > 0;
  const hasNameParts = hasColumn('first_name') && hasColumn('last_name');
  return (hasColumn('full_name') || hasNameParts) && hasColumn('birth_date');
}
