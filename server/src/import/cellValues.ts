import {collapseSpaces, sexSchema, type Sex} from '@chartwren/domain';
import {createValueError} from './ImportError';
import {
  EMPTY_LIST_KEYWORDS,
  MISSING_VALUE_KEYWORDS,
  SEX_KEYWORDS,
  toKeyword,
} from './keywords';

/** Control characters other than white space, and the mark of a failed decoding. */
const UNREADABLE_CHARACTER = /(?!\s)[\p{Cc}\ufffd]/u;
/** UTF-8 that was read as windows-1252, such as `Ã©` for `é`. */
const MOJIBAKE = /[ÂÃÐØÙ][\u00a1-\u00b3\u00b5-\u00bf]|â€/;
/** Zero-width spaces and direction marks. Joiners are part of a spelling. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const SPREADSHEET_ERROR = /^#([A-Z/0]+[!?]|##+)$/;

const LIST_SEPARATOR = /[;؛|\r\n](?![^()]{0,255}\))/;
/** A comma, unless it is inside parentheses or a number. */
const LIST_COMMA = /[,،](?![^()]{0,255}\))(?!(?<=\d,)\d)/;
/** Text after a comma that continues the item, as in `Diabetes, type 2`. */
const QUALIFIER =
  /^ ?((type|stage|grade|class) \w+|mild|moderate|severe|chronic|unspecified)$/i;

/** A keyword such as `none`, `nil known` or `no known medication allergies`. */
const EMPTY_LIST_PHRASE =
  /^(no|none|nil|denies)(known|active|reported|chronic|drug|medication|allergy|allergies|conditions|problems)*$/;

/** Exact, because `Na` and `Null` are names. */
const MISSING_MIDDLE_NAME = /^(NULL|N\/A|NMN|\\N|[-.?]+)$/;

export interface ListValue {
  items: string[];
  /** Whether the cell says that there are none, as opposed to being blank. */
  isKnownEmpty: boolean;
}

export function cleanText(cell: string): string {
  if (UNREADABLE_CHARACTER.test(cell) || MOJIBAKE.test(cell)) {
    throw createValueError(
      'value',
      cell,
      'contains control or misdecoded characters; check the value and --encoding',
    );
  }
  if (SPREADSHEET_ERROR.test(cell)) {
    throw createValueError(
      'value',
      cell,
      'is a spreadsheet error, not a value',
    );
  }
  return collapseSpaces(cell.replace(INVISIBLE_CHARACTERS, '')).normalize(
    'NFC',
  );
}

/** Returns whether `text` is blank, only punctuation, or a placeholder such as N/A. */
function isMissingValue(text: string): boolean {
  // No placeholder has these digits, so phone and record numbers skip toKeyword.
  if (/[1-9]/.test(text)) {
    return false;
  }
  const keyword = toKeyword(text);
  // `\N` is a database dump's null, whereas `N` means no.
  return (
    keyword === '' || text === '\\N' || MISSING_VALUE_KEYWORDS.includes(keyword)
  );
}

export function parseMiddleName(cell: string): string {
  return cleanText(cell).replace(MISSING_MIDDLE_NAME, '');
}

export function parseSex(cell: string): Sex {
  const keyword = toKeyword(cell);
  const sex = sexSchema.options.find(option =>
    SEX_KEYWORDS[option].includes(keyword),
  );
  if (!sex && !isMissingValue(cell)) {
    throw createValueError(
      'sex',
      cell,
      'is not female, male, other or unknown',
    );
  }
  return sex ?? 'unknown';
}

/** Reads a phone or record number, which exports protect as `="007"` or `'007`. */
export function parseIdentifier(cell: string): string | null {
  const text = cleanText(cell)
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'/, '');
  if (/^\d([.,]\d+)?E\+\d+$/i.test(text)) {
    throw createValueError(
      'number',
      text,
      'lost digits to scientific notation; format the column as text',
    );
  }
  return isMissingValue(text) || /^none$/i.test(text) ? null : text;
}

function splitAtCommas(text: string): string[] {
  const items: string[] = [];
  for (const part of text.split(LIST_COMMA)) {
    const continuesItem = items.length > 0 && QUALIFIER.test(part);
    items.push(continuesItem ? `${items.pop()},${part}` : part);
  }
  return items;
}

/** A comma separates items only in a cell that has no other separator. */
function splitList(cell: string): string[] {
  const items = cell.trim().split(LIST_SEPARATOR);
  return items.length > 1 ? items : splitAtCommas(items[0]);
}

/** Matches `None`, and also `NKDA (no known drug allergies)`. */
function isEmptyListKeyword(entry: string): boolean {
  return entry
    .split(/[()/]/)
    .map(toKeyword)
    .every(
      keyword =>
        keyword === '' ||
        EMPTY_LIST_KEYWORDS.includes(keyword) ||
        EMPTY_LIST_PHRASE.test(keyword),
    );
}

export function parseList(cell: string): ListValue {
  const entries = splitList(cell)
    .map(cleanText)
    .filter(entry => !isMissingValue(entry));
  const items = entries.filter(entry => !isEmptyListKeyword(entry));
  return {items, isKnownEmpty: entries.length > 0 && items.length === 0};
}

export function mergeLists(lists: ListValue[]): string[] {
  return [...new Set(lists.flatMap(list => list.items))];
}
