import {HEADER_KEYWORDS, toKeyword} from './keywords';

export type Field = keyof typeof HEADER_KEYWORDS;

/** The indexes of the columns that each field is read from. */
export type ColumnMap = Record<Field, number[]>;

/** Lists merge their columns, and the phone is the first column with a value. */
const MULTI_COLUMN_FIELDS = ['phone', 'allergies', 'conditions'];

/** The hint that ends a header such as `DOB (dd/mm/yyyy)` or `Sex (M/F)`. */
const FORMAT_HINT = /(ddmmyyyy|mmddyyyy|yyyymmdd|mf)$/;

/** Of two columns for a single value, takes the one with the more specific header. */
export function mapColumns(headers: string[]): ColumnMap {
  const keywords = headers.map(header =>
    toKeyword(header).replace(FORMAT_HINT, ''),
  );
  const entries = Object.entries(HEADER_KEYWORDS).map(([field, spellings]) => {
    const indexes = spellings.flatMap(spelling =>
      [...keywords.keys()].filter(index => keywords[index] === spelling),
    );
    return [
      field,
      MULTI_COLUMN_FIELDS.includes(field) ? indexes : indexes.slice(0, 1),
    ];
  });
  return Object.fromEntries(entries);
}

export function hasRequiredColumns(columns: ColumnMap): boolean {
  const hasColumn = (field: Field): boolean => columns[field].length > 0;
  const hasNameParts = hasColumn('first_name') && hasColumn('last_name');
  return (hasColumn('full_name') || hasNameParts) && hasColumn('birth_date');
}
