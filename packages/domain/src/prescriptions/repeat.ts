import type {Prescription} from '../rows';
import {normalizeSearchText} from '../text';
import type {CalendarDate} from '../time';
import {isPrescriptionActive} from './status';

/**
 * Returns true if prescribing `drug` renews `prescription`. The whole name must
 * be equal, because a renewal ends `prescription` without a confirmation.
 */
export function isRenewalOf(
  drug: string,
  prescription: Pick<Prescription, 'drug'>,
): boolean {
  return normalizeSearchText(drug) === normalizeSearchText(prescription.drug);
}

/**
 * Returns every active prescription, then the latest ended one of each other
 * drug. `prescriptions` must be sorted newest first.
 */
export function listRepeatablePrescriptions(
  prescriptions: Prescription[],
  today: CalendarDate,
): Prescription[] {
  const repeatable = prescriptions.filter(prescription =>
    isPrescriptionActive(prescription, today),
  );
  const listedDrugs = new Set(
    repeatable.map(({drug}) => normalizeSearchText(drug)),
  );
  for (const prescription of prescriptions) {
    const drug = normalizeSearchText(prescription.drug);
    if (!prescription.entered_in_error && !listedDrugs.has(drug)) {
      listedDrugs.add(drug);
      repeatable.push(prescription);
    }
  }
  return repeatable;
}
