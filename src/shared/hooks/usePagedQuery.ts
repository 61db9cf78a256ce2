import {
  hashKey,
  keepPreviousData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useState} from 'react';
import type {TableName} from '../../services/database/tableName';
import {useLocalQuery} from './useLocalQuery';

const PAGE_SIZE = 50;

interface Options<Row> {
  queryKey: QueryKey;
  tables: readonly TableName[];
  readRows: (limit: number) => Promise<Row[]>;
}

export interface PagedQuery<Row> {
  query: UseQueryResult<Row[]>;
  loadNextPage: () => void;
}

/** A local query whose row limit grows as its list scrolls, and resets with `queryKey`. */
export function usePagedQuery<Row>({
  queryKey,
  tables,
  readRows,
}: Options<Row>): PagedQuery<Row> {
  const queryHash = hashKey(queryKey);
  const [requested, setRequested] = useState({queryHash, limit: PAGE_SIZE});
  const limit = requested.queryHash === queryHash ? requested.limit : PAGE_SIZE;
  const query = useLocalQuery<Row[]>({
    queryKey: [...queryKey, limit],
    tables,
    queryFn: () => readRows(limit),
    placeholderData: keepPreviousData,
  });

  function loadNextPage(): void {
    if (query.data?.length === limit) {
      setRequested({queryHash, limit: limit + PAGE_SIZE});
    }
  }

  return {query, loadNextPage};
}
