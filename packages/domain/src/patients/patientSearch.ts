import {MAX_SHORT_TEXT_LENGTH} from '../limits';
import type {Patient} from '../rows';
import {normalizeSearchText} from '../text';
import {
  buildDateFragment,
  listDateFragments,
  parseMonthName,
} from './birthDateQuery';

/**
 * A search text matches a term if it contains any of these substrings, which
 * consist of letters, digits and hyphens only.
 */
export type SearchTerm = string[];

/** The last digits identify a phone number with or without its country code. */
const PHONE_SUFFIX_LENGTH = 8;

const IDENTIFIER_PUNCTUATION = /[ ()+./-]/g;
const ORDINAL_SUFFIXES = /(?<=\b\d\d?)(st|nd|rd|th)\b/g;

function normalizeIdentifier(identifier: string | null): string {
  return identifier
    ? normalizeSearchText(
        identifier.replace(IDENTIFIER_PUNCTUATION, ''),
      ).replace(/ /g, '')
    : '';
}

/**
 * Returns the text that search terms are matched against. A space precedes
 * every word, and search texts sort by name.
 */
export function buildPatientSearchText(
  patient: Pick<
    Patient,
    'full_name' | 'birth_date' | 'phone' | 'record_number'
  >,
): string {
  const name = normalizeSearchText(patient.full_name);
  const phone = normalizeIdentifier(patient.phone);
  const recordNumber = normalizeIdentifier(patient.record_number);
  return ` ${name} ${patient.birth_date} ${phone} ${recordNumber}`;
}

/** Tells a term's dates from its words and identifiers. */
export function isDateFragment(text: string): boolean {
  return text.includes('-');
}

/**
 * Returns the year of the dates in `term`, if all its substrings contain it and it
 * is not a century, which most search texts contain.
 */
export function findRequiredYear(term: SearchTerm): string | null {
  const [year] = term.find(isDateFragment)?.split('-') ?? [''];
  const isSelective = !['', '19', '20'].includes(year);
  return isSelective && term.every(text => text.includes(year)) ? year : null;
}

/** Returns `term` for matches at the start of a word: empty if there can be none. */
export function toWordStartTerm(term: SearchTerm): SearchTerm {
  return term.filter(text => !text.startsWith('-')).map(text => ` ${text}`);
}

/** Reads the `numbers` of `text` as a birth date, a phone number or a record number. */
function buildNumberTerm(text: string, numbers: string[]): SearchTerm {
  // A record number such as 2024-B-17 has letters between its digits.
  const identifier = text.replace(/^\D+|\D+$| /g, '');
  return [
    ...listDateFragments(numbers),
    identifier.slice(-PHONE_SUFFIX_LENGTH),
  ];
}

/** Returns the terms of a date such as `1 Mar 1984`, or null if there is none. */
function parseNamedMonthDate(
  word: string,
  numbers: string[],
): SearchTerm[] | null {
  const month = parseMonthName(word);
  const day = numbers.find(number => number.length <= 2);
  const years = numbers.filter(
    (_, index) => day === undefined || index !== numbers.indexOf(day),
  );
  const year = years.join(' ');
  if (month === null || !/^(\d\d|\d{4})?$/.test(year)) {
    return null;
  }
  // Without a day, "May 1984" can also mean a patient named May.
  return day === undefined
    ? [[word, buildDateFragment(year, month, '')], [year]]
    : [[buildDateFragment(year, month, day)]];
}

/**
 * Returns the terms that a patient's search text must all match: each word of
 * `query`, and its numbers. An ambiguous date matches both orders.
 */
export function parsePatientQuery(query: string): SearchTerm[] {
  const text = normalizeSearchText(
    query.slice(0, MAX_SHORT_TEXT_LENGTH),
  ).replace(ORDINAL_SUFFIXES, '');
  const numbers = text.match(/\d+/g) ?? [];
  const wordTerms = (text.match(/[^\d ]+/g) ?? []).map(word => [word]);
  if (numbers.length === 0) {
    return wordTerms;
  }
  // The last month name wins, because a name such as Jan usually comes first.
  for (const wordTerm of [...wordTerms].reverse()) {
    const dateTerms = parseNamedMonthDate(wordTerm[0], numbers);
    if (dateTerms) {
      return [...wordTerms.filter(term => term !== wordTerm), ...dateTerms];
    }
  }
  return [...wordTerms, buildNumberTerm(text, numbers)];
}
