import type {Prescription} from '../rows';
import {isRenewalOf} from './repeat';

type PrescriptionMap = Map<string | null, Prescription>;

function indexById(prescriptions: Prescription[]): PrescriptionMap {
  return new Map(prescriptions.map(row => [row.id, row]));
}

/** Returns the prescription that `renewal` ended, the one before it, and so on. */
function listPriors(
  renewal: Prescription,
  prescriptionsById: PrescriptionMap,
): Prescription[] {
  const prior = prescriptionsById.get(renewal.prior_prescription_id);
  return prior ? [prior, ...listPriors(prior, prescriptionsById)] : [];
}

/** Returns `prescriptions` with each renewal after the prescription that it ended. */
export function sortPriorsFirst(prescriptions: Prescription[]): Prescription[] {
  const prescriptionsById = indexById(prescriptions);
  const countPriors = (row: Prescription): number =>
    listPriors(row, prescriptionsById).length;
  return [...prescriptions].sort(
    (first, second) => countPriors(first) - countPriors(second),
  );
}

/**
 * Returns the prescription that becomes active again when `erroneous` is marked
 * entered in error: the one that it ended, unless the drug has since been stopped
 * or prescribed again. `prescriptions` are all of the patient's.
 */
export function findPrescriptionToReactivate(
  erroneous: Prescription,
  prescriptions: Prescription[],
): Prescription | null {
  const prescriptionsById = indexById(prescriptions);
  const findValidPrior = (row: Prescription): Prescription | undefined =>
    listPriors(row, prescriptionsById).find(prior => !prior.entered_in_error);

  const renewed = findValidPrior(erroneous);
  if (!renewed || erroneous.status === 'ended') {
    return null;
  }
  const isReplacement = (row: Prescription): boolean => {
    const prior = findValidPrior(row);
    return prior
      ? prior.id === renewed.id
      : row.status === 'active' &&
          row.start_date >= erroneous.start_date &&
          isRenewalOf(row.drug, renewed);
  };
  const isReplaced = prescriptions
    .filter(row => row.id !== erroneous.id && !row.entered_in_error)
    .some(isReplacement);
  return isReplaced ? null : renewed;
}
