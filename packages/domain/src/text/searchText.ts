import {toAsciiDigits} from './numbers';

const NORMALIZED_ASCII = /^[a-z0-9]+( [a-z0-9]+)*$/;

/** Latin, Hebrew and Arabic diacritics. Other scripts' marks are part of the spelling. */
const DIACRITICS = /(?=[\u0300-\u06ff])\p{M}/gu;

/** Apostrophes, the Arabic hamza and tatweel, and invisible format characters. */
const IGNORED_CHARACTERS = /['`´‘’ʹʻʼʾʿ′\u0621\u0640\p{Cf}]/gu;

const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;

/** Letter variants that Unicode decomposition leaves distinct. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
  '\u0671': '\u0627', // alef wasla: alef
  '\u0629': '\u0647', // teh marbuta: heh
  '\u0649': '\u064a', // alef maksura: yeh
  '\u06cc': '\u064a', // Farsi yeh: yeh
  '\u06a9': '\u0643', // keheh: kaf
};

const LETTER_VARIANTS = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

/**
 * Returns `text` as lowercase words separated by single spaces, without
 * diacritics, apostrophes or letter variants, and with ASCII digits.
 */
export function normalizeSearchText(text: string): string {
  const lowercase = text.toLowerCase();
  // A first sync normalizes every patient's name, and most need nothing more.
  if (NORMALIZED_ASCII.test(lowercase)) {
    return lowercase;
  }
  return toAsciiDigits(text)
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(LETTER_VARIANTS, letter => BASE_LETTERS[letter])
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Returns the words of `normalizeSearchText(text)`. */
export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}
