import {QueryClient, type QueryFilters} from '@tanstack/react-query';
import type {TableName} from '../../services/database/tableName';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The local tables that the query reads. */
      tables: readonly TableName[];
    };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A local read takes less than a frame, so no result outlives its screen.
      queries: {networkMode: 'always', retry: false, gcTime: 0},
    },
  });
}

/** Reads again every query that depends on one of `changedTables`. */
export async function invalidateTables(
  queryClient: QueryClient,
  changedTables: Iterable<TableName>,
): Promise<void> {
  const changed = new Set(changedTables);
  const filters: QueryFilters = {
    predicate: query =>
      query.meta?.tables.some(table => changed.has(table)) ?? false,
  };
  // Invalidation alone does not restart a first read that began before the commit.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
