// A date fragment is a substring of `YYYY-MM-DD`, such as `-03-01` for 1 March
// of any year or `84-03-01` for a two-digit year.

/** English and Arabic month names, as `normalizeSearchText` returns them. */
const MONTH_NAMES = [
  ['january', 'يناير'],
  ['february', 'فبراير'],
  ['march', 'مارس'],
  ['april', 'ابريل'],
  ['may', 'مايو'],
  ['june', 'يونيو'],
  ['july', 'يوليو'],
  ['august', 'اغسطس'],
  ['september', 'سبتمبر'],
  ['october', 'اكتوبر'],
  ['november', 'نوفمبر'],
  ['december', 'ديسمبر'],
];

const MIN_MONTH_ABBREVIATION_LENGTH = 3;

const POSSIBLE_DATE_FRAGMENT = /^(\d\d|\d{4})?-(0[1-9]|1[0-2])-([0-3]\d)?$/;

const UNSEPARATED_DATE_PATTERNS = [
  /^(\d{4})(\d\d)(\d\d)$/,
  /^(\d\d)(\d\d)(\d{4}|\d\d)$/,
];

export function buildDateFragment(
  year: string,
  month: string,
  day: string,
): string {
  return `${year}-${month.padStart(2, '0')}-${day && day.padStart(2, '0')}`;
}

/** Returns the number of the month that `word` names or abbreviates, or null. */
export function parseMonthName(word: string): string | null {
  if (word.length < MIN_MONTH_ABBREVIATION_LENGTH) {
    return null;
  }
  const index = MONTH_NAMES.findIndex(names =>
    names.some(name => name.startsWith(word)),
  );
  return index === -1 ? null : String(index + 1);
}

function listCandidateFragments(numbers: string[]): string[] {
  if (numbers.length > 3) {
    return [];
  }
  const [first, second, third = ''] = numbers;
  if (numbers.length === 1) {
    return UNSEPARATED_DATE_PATTERNS.flatMap(pattern => {
      const match = pattern.exec(first);
      return match ? listCandidateFragments(match.slice(1)) : [];
    });
  }
  if (first.length === 4) {
    return [buildDateFragment(first, second, third)];
  }
  if (second.length === 4) {
    return [buildDateFragment(second, first, third)];
  }
  return [
    buildDateFragment(third, second, first),
    buildDateFragment(third, first, second),
  ];
}

/** Returns a date fragment for each way to read `numbers` as a date. */
export function listDateFragments(numbers: string[]): string[] {
  return listCandidateFragments(numbers).filter(fragment =>
    POSSIBLE_DATE_FRAGMENT.test(fragment),
  );
}
