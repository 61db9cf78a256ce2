import type {Measurement, MeasurementType} from '@chartwren/domain';
import {useAccount} from '../account/useAccount';
import {usePagedQuery, type PagedQuery} from '../usePagedQuery';

export function useMeasurementHistory(
  patientId: string,
  type: MeasurementType,
): PagedQuery<Measurement> {
  const {repositories} = useAccount();
  return usePagedQuery({
    queryKey: ['measurementHistory', patientId, type],
    tables: ['measurements'],
    readRows: limit =>
      repositories.measurements.listByType(patientId, type, limit),
  });
}
