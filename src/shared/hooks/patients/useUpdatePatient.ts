import type {Patient, PatientDetails} from '@chartwren/domain';
import {useAccount} from '../account/useAccount';
import {useAction, type Action} from '../useAction';

/** Saves the details that differ from `initialPatient`. */
export function useUpdatePatient(
  initialPatient: Patient,
  onSaved: () => void,
): Action<[PatientDetails]> {
  const {patients} = useAccount().repositories;

  return useAction(async (details: PatientDetails) => {
    await patients.update(initialPatient, details);
    onSaved();
  });
}
