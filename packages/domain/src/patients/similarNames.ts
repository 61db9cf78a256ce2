import {isWithinOneEdit, splitSearchWords} from '../text';

/** Shorter words that differ by one letter are usually different names. */
const MIN_MISSPELLED_WORD_LENGTH = 4;

function areWordsSimilar(first: string, second: string): boolean {
  return Math.max(first.length, second.length) < MIN_MISSPELLED_WORD_LENGTH
    ? first.length > 1 && first === second
    : isWithinOneEdit(first, second);
}

/**
 * Returns whether two names could belong to one person with a known birth date.
 * One similar word is enough, because a surname can change and a given name
 * can be shortened.
 */
export function areNamesSimilar(first: string, second: string): boolean {
  const firstWords = splitSearchWords(first);
  const secondWords = splitSearchWords(second);
  return (
    areWordsSimilar(firstWords.join(''), secondWords.join('')) ||
    firstWords.some(firstWord =>
      secondWords.some(secondWord => areWordsSimilar(firstWord, secondWord)),
    )
  );
}
