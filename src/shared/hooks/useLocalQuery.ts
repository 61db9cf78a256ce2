import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {TableName} from '../../services/database/tableName';

type LocalQueryOptions<Data> = UseQueryOptions<Data> & {
  /** The tables that `queryFn` reads. A commit to one of them runs it again. */
  tables: readonly TableName[];
};

export function useLocalQuery<Data>({
  tables,
  ...options
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({...options, staleTime: Infinity, meta: {tables}});
}
