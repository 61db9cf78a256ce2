import type {UseQueryResult} from '@tanstack/react-query';
import type {MeasurementsByType} from '../../../services/database/repositories/MeasurementRepository';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

/** Reads the newest `limit` valid measurements of each type, newest first. */
export function useLatestMeasurements(
  patientId: string,
  limit: number,
): UseQueryResult<MeasurementsByType> {
  const {repositories} = useAccount();
  return useLocalQuery({
    queryKey: ['latestMeasurements', patientId, limit],
    tables: ['measurements'],
    queryFn: () => repositories.measurements.listLatest(patientId, limit),
  });
}
