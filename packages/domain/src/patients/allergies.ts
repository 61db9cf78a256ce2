import type {Patient} from '../rows';

type AllergyState = 'listed' | 'none_known' | 'not_recorded';

/** An empty list alone never means that the patient has no allergies. */
export function getAllergyState(
  patient: Pick<Patient, 'allergies' | 'no_known_allergies'>,
): AllergyState {
  if (patient.allergies.length > 0) {
    return 'listed';
  }
  return patient.no_known_allergies ? 'none_known' : 'not_recorded';
}
