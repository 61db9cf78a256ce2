import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

type LocalQueryOptions<Data> = UseQueryOptions<Data> & {
  /** The tables that `queryFn` reads. A commit to one of them runs it again. */
  tables: readonly string[];
};

export function useLocalQuery<Data>({
  tables,
  ...options
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({...options, staleTime: Infinity, meta: {tables}});
}
