import type {UseQueryResult} from '@tanstack/react-query';
import type {VisitPreview} from '../../../services/database/repositories/visitQueries';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

/** Reads the patient's visits, newest first. */
export function usePatientVisits(
  patientId: string,
): UseQueryResult<VisitPreview[]> {
  const {visits} = useAccount().repositories;
  return useLocalQuery({
    queryKey: ['patientVisits', patientId],
    tables: ['visits'],
    queryFn: () => visits.listByPatient(patientId),
  });
}
