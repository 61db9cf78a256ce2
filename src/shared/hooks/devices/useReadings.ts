import type {UseQueryResult} from '@tanstack/react-query';
import type {Reading} from '../../../services/database/repositories/ReadingRepository';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

export function useReading(readingId: string): UseQueryResult<Reading | null> {
  const {readings} = useAccount().repositories;
  return useLocalQuery({
    queryKey: ['reading', readingId],
    tables: ['readings'],
    queryFn: () => readings.findById(readingId),
  });
}

export function useUnassignedReadings(): UseQueryResult<Reading[]> {
  const {readings} = useAccount().repositories;
  return useLocalQuery({
    queryKey: ['unassignedReadings'],
    tables: ['readings'],
    queryFn: () => readings.listUnassigned(),
  });
}
