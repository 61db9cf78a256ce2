import type {Patient} from '@chartwren/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import type {VisitMetadata} from '../../../services/database/repositories/visitQueries';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

/** Leaves out the visit's text, so that an autosave does not render the caller. */
export function useVisitWithPatient(
  visitId: string,
): UseQueryResult<{visit: VisitMetadata; patient: Patient} | null> {
  const {visits, patients} = useAccount().repositories;
  return useLocalQuery({
    queryKey: ['visitWithPatient', visitId],
    tables: ['visits', 'patients'],
    queryFn: async () => {
      const visit = await visits.findMetadata(visitId);
      const patient = visit && (await patients.findById(visit.patient_id));
      return visit && patient && {visit, patient};
    },
  });
}
