import {toAsciiDigits} from '../text';

const MISREAD_NOTATIONS = [
  // ".5" is read as 5 if the point is missed.
  {code: 'missing_leading_zero', pattern: /(?<![\p{L}\d.,])[.,]\d/u},
  // "5.0" is read as 50. Three digits after the separator can be a thousands group.
  {code: 'trailing_zero', pattern: /\d[.,]\d?0(?!\d)|(?<!\d)0[.,]\d+0(?!\d)/},
  // "10U" is read as 100, and "IU" as IV.
  {code: 'abbreviated_units', pattern: /\d\s?(?:i\.?)?u(?!\p{L})/iu},
  // "µg" is read as mg. The class has the micro sign and the Greek letter mu.
  {code: 'microgram_symbol', pattern: /\d\s?[\u00b5\u03bcu]g(?!\p{L})/iu},
  // "QD" and "QOD" are read as each other, or as QID.
  {code: 'abbreviated_daily', pattern: /\bq\.?(?:o\.?)?d\b/i},
] as const;

type NotationHint = (typeof MISREAD_NOTATIONS)[number]['code'];

/** Returns a code for each kind of easily misread dose notation in `text`. */
export function findNotationHints(text: string): NotationHint[] {
  const asciiText = toAsciiDigits(text).replace(/\u066b/g, '.');
  return MISREAD_NOTATIONS.filter(({pattern}) => pattern.test(asciiText)).map(
    ({code}) => code,
  );
}
