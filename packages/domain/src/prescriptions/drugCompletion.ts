import {normalizeSearchText} from '../text';

const MAX_COMPLETION_COUNT = 4;

/** Drug names by their normalized text, in order of preference. */
type DrugNameIndex = Map<string, string>;

/** Of `names` that differ only in case or accents, the first one is kept. */
export function buildDrugNameIndex(names: string[]): DrugNameIndex {
  const index: DrugNameIndex = new Map();
  for (const name of names) {
    const searchText = normalizeSearchText(name);
    if (!index.has(searchText)) {
      index.set(searchText, name);
    }
  }
  return index;
}

/** Returns the names in `index` that have a word starting with `typedText`. */
export function completeDrugName(
  typedText: string,
  index: DrugNameIndex,
): string[] {
  const prefix = normalizeSearchText(typedText);
  if (prefix === '') {
    return [];
  }
  return [...index]
    .filter(
      ([searchText]) =>
        searchText !== prefix && ` ${searchText}`.includes(` ${prefix}`),
    )
    .slice(0, MAX_COMPLETION_COUNT)
    .map(([, name]) => name);
}
