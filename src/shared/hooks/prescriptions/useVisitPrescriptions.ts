import type {UseQueryResult} from '@tanstack/react-query';
import type {Prescription} from '@chartwren/domain';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

export function useVisitPrescriptions(
  visitId: string,
): UseQueryResult<Prescription[]> {
  const {prescriptions} = useAccount().repositories;
  return useLocalQuery({
    queryKey: ['visitPrescriptions', visitId],
    tables: ['prescriptions'],
    queryFn: () => prescriptions.listByVisit(visitId),
  });
}
