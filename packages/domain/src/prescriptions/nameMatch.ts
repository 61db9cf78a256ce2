import type {Prescription} from '../rows';
import {isWithinOneEdit, normalizeSearchText, splitSearchWords} from '../text';
import type {CalendarDate} from '../time';
import {isPrescriptionActive} from './status';

const MIN_WORD_LENGTH = 3;
const MIN_AFFIX_LENGTH = 4;
const MIN_MISSPELLED_WORD_LENGTH = 6;

/** The Arabic definite article and the English plural ending of a long word. */
const INFLECTIONS = /^\u0627\u0644(?=.{4})|(?<=.{4})s$/g;

/** Forms, salts, units and filler words, which unrelated names have in common. */
const GENERIC_WORDS = new Set(
  splitSearchWords(`
    tab tabs tablet tablets cap caps capsule capsules syrup suspension solution
    injection inhaler spray drop drops cream ointment gel patch oral nasal eye
    ear forte plus extended modified release acid sodium potassium calcium
    hydrochloride hcl vitamin mcg unit units and with drug drugs allergy
    قرص أقراص حبوب كبسولة كبسولات شراب محلول حقنة بخاخ قطرة كريم مرهم حمض
    صوديوم فيتامين ملغ ملجم وحدة دواء أدوية حساسية
  `),
);

function listDistinctiveWords(name: string): string[] {
  return normalizeSearchText(name)
    .split(/[\d ]+/)
    .filter(word => word.length >= MIN_WORD_LENGTH && !GENERIC_WORDS.has(word))
    .map(word => word.replace(INFLECTIONS, '').replace(/ph/g, 'f'));
}

/** Returns "b12" for "Vitamin B12", which has no distinctive word. */
function listVitamins(name: string): string[] {
  return normalizeSearchText(name).match(/(?<=vitamin )[a-z]\d*\b/g) ?? [];
}

/** Returns true if the texts are equal, or one starts or ends with the other. */
function isAffixMatch(first: string, second: string): boolean {
  const [shorter, longer] =
    first.length <= second.length ? [first, second] : [second, first];
  if (shorter.length < MIN_AFFIX_LENGTH) {
    return shorter !== '' && shorter === longer;
  }
  return longer.startsWith(shorter) || longer.endsWith(shorter);
}

function isWordMatch(first: string, second: string): boolean {
  const isLongEnough =
    Math.min(first.length, second.length) >= MIN_MISSPELLED_WORD_LENGTH;
  return (
    isAffixMatch(first, second) ||
    (isLongEnough && isWithinOneEdit(first, second))
  );
}

/**
 * Compares spelling only. Drug classes and brand names are not known, so false
 * says nothing about safety.
 */
export function isDrugNameMatch(first: string, second: string): boolean {
  const joinWords = (name: string): string => splitSearchWords(name).join('');
  if (isAffixMatch(joinWords(first), joinWords(second))) {
    return true;
  }
  const [firstWords, secondWords] = [first, second].map(name => [
    ...listDistinctiveWords(name),
    ...listVitamins(name),
  ]);
  return firstWords.some(firstWord =>
    secondWords.some(secondWord => isWordMatch(firstWord, secondWord)),
  );
}

export function findMatchingAllergies(
  drug: string,
  allergies: string[],
): string[] {
  return allergies.filter(allergy => isDrugNameMatch(drug, allergy));
}

/** Returns the `prescriptions` that are active on `today` and match `drug`. */
export function findMatchingPrescriptions(
  drug: string,
  prescriptions: Prescription[],
  today: CalendarDate,
): Prescription[] {
  return prescriptions.filter(
    prescription =>
      isPrescriptionActive(prescription, today) &&
      isDrugNameMatch(drug, prescription.drug),
  );
}
