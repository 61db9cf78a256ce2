import type {Patient} from '@chartwren/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

/** The query's data is null if the patient is missing or deleted. */
export function usePatient(patientId: string): UseQueryResult<Patient | null> {
  const {repositories} = useAccount();
  return useLocalQuery({
    queryKey: ['patient', patientId],
    tables: ['patients'],
    queryFn: () => repositories.patients.findById(patientId),
  });
}
