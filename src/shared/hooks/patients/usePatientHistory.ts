import {
  mergeAutosaveEntries,
  type HistoryEntry,
  type HistoryQuery,
} from '@chartwren/domain';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useAccount} from '../account/useAccount';

/** Reads the server's change log while `isEnabled`. The phone does not store it. */
export function usePatientHistory(
  patientId: string,
  isEnabled: boolean,
): UseInfiniteQueryResult<HistoryEntry[]> {
  const {api} = useAccount();
  return useInfiniteQuery({
    queryKey: ['patientHistory', patientId],
    queryFn: ({pageParam}) => api.history.fetchPage(patientId, pageParam),
    initialPageParam: {} as HistoryQuery,
    getNextPageParam: ({next_before: before}) =>
      before === null ? null : {before},
    select: ({pages}) =>
      mergeAutosaveEntries(pages.flatMap(page => page.entries)),
    enabled: isEnabled,
    // Reads again when this phone's changes have been uploaded.
    meta: {tables: ['pending_changes']},
  });
}
