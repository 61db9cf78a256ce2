import {removeFormatCharacters} from './whitespace';

const DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?![ -~])\p{Nd}/gu;
/** Comma, Arabic decimal separator, Arabic comma, and their full-width forms. */
const DECIMAL_SEPARATORS = /[,\u066b\u060c\uff0c\uff0e]/g;

/** Unicode encodes each script's digits as a contiguous run from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DIGIT.test(String.fromCodePoint(runStart - 1))) {
    runStart -= 1;
  }
  return (codePoint - runStart) % 10;
}

/** Replaces the decimal digits of any script in `text` with 0–9. */
export function toAsciiDigits(text: string): string {
  return text.replace(NON_ASCII_DIGITS, digit => String(getDigitValue(digit)));
}

function normalizeNumberText(text: string): string {
  return toAsciiDigits(removeFormatCharacters(text))
    .replace(DECIMAL_SEPARATORS, '.')
    .trim();
}

/**
 * Parses an unsigned number with digits of any script and at most one decimal
 * point or comma. Returns null for any other `text`, including an empty one.
 */
export function parseDecimal(text: string): number | null {
  const normalized = normalizeNumberText(text);
  return /^(\d+(\.\d*)?|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}

/** Like `parseDecimal`, but refuses a separator, so `1,000` is never read as 1. */
export function parseInteger(text: string): number | null {
  const normalized = normalizeNumberText(text);
  return /^\d+$/.test(normalized) ? Number(normalized) : null;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}
