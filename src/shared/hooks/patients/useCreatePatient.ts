import type {Patient, PatientDetails} from '@chartwren/domain';
import {useState} from 'react';
import {useAccount} from '../account/useAccount';
import {useAction, type Action} from '../useAction';

interface PatientCreation {
  /** Creates the patient, or sets `duplicates` if similar patients exist. */
  save: Action<[PatientDetails]>;
  saveIgnoringDuplicates: Action<[PatientDetails]>;
  duplicates: Patient[];
  clearDuplicates: () => void;
}

export function useCreatePatient(
  onCreated: (patient: Patient) => void,
): PatientCreation {
  const {patients} = useAccount().repositories;
  const [duplicates, setDuplicates] = useState<Patient[]>([]);

  async function createPatient(details: PatientDetails): Promise<void> {
    onCreated(await patients.create(details));
  }

  const saveIgnoringDuplicates = useAction(createPatient);
  const save = useAction(async (details: PatientDetails) => {
    const similarPatients = await patients.listPossibleDuplicates(details);
    if (similarPatients.length > 0) {
      setDuplicates(similarPatients);
    } else {
      await createPatient(details);
    }
  });

  return {
    save,
    saveIgnoringDuplicates,
    duplicates,
    clearDuplicates: () => setDuplicates([]),
  };
}
