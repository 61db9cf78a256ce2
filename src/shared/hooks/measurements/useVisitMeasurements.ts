import type {Measurement} from '@chartwren/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

export function useVisitMeasurements(
  visitId: string,
): UseQueryResult<Measurement[]> {
  const {repositories} = useAccount();
  return useLocalQuery({
    queryKey: ['visitMeasurements', visitId],
    tables: ['measurements', 'visits'],
    queryFn: () => repositories.measurements.listByVisit(visitId),
  });
}
