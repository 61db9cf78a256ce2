import {splitSearchWords} from '../text';

/** Shorter words that differ by one letter are usually different names. */
const MIN_MISSPELLED_WORD_LENGTH = 4;

/** An edit is one insertion, deletion, substitution or adjacent transposition. */
function isWithinOneEdit(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index += 1;
  }
  const firstTail = first.slice(index);
  const secondTail = second.slice(index);
  const transposedTail =
    firstTail.charAt(1) + firstTail.charAt(0) + firstTail.slice(2);
  return (
    firstTail.slice(1) === secondTail.slice(1) ||
    firstTail.slice(1) === secondTail ||
    firstTail === secondTail.slice(1) ||
    transposedTail === secondTail
  );
}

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
