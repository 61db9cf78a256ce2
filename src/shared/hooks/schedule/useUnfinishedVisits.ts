import {getDayBounds} from '@chartwren/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import type {UnfinishedVisit} from '../../../services/database/repositories/visitQueries';
import {useAccount} from '../account/useAccount';
import {useClinic} from '../account/useClinic';
import {useLocalQuery} from '../useLocalQuery';
import {useToday} from '../useToday';

/** Reads the signed-in member's open visits that started before today. */
export function useUnfinishedVisits(): UseQueryResult<UnfinishedVisit[]> {
  const {repositories, staffId} = useAccount();
  const {starts_at} = getDayBounds(useToday(), useClinic().timezone);
  return useLocalQuery({
    queryKey: ['unfinishedVisits', starts_at],
    tables: ['visits', 'patients'],
    queryFn: () => repositories.visits.listUnfinished(staffId, starts_at),
  });
}
