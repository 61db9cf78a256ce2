import type {UseQueryResult} from '@tanstack/react-query';
import type {Prescription} from '@chartwren/domain';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

/** Reads the patient's prescriptions, newest first. */
export function usePatientPrescriptions(
  patientId: string,
): UseQueryResult<Prescription[]> {
  const {prescriptions} = useAccount().repositories;
  return useLocalQuery({
    queryKey: ['patientPrescriptions', patientId],
    tables: ['prescriptions'],
    queryFn: () => prescriptions.listByPatient(patientId),
  });
}
