import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { SqlDatabase } from '@/lib/sqlite/types';
import type { PageRange } from '@/services/hymns/list-hymns';

/** Queries under this key are refetched when a sync changes the device's copy. */
export const LIBRARY_QUERY_KEY = 'library';

const FIRST_PAGE_SIZE = 100;

/** Reads the device's copy. The previous result stays visible while a new `key` loads. */
export function useLibraryQuery<Result>(
  key: unknown[],
  readResult: (database: SqlDatabase) => Promise<Result>
) {
  const { database } = useRuntime();
  return useQuery({
    queryKey: [LIBRARY_QUERY_KEY, ...key],
    queryFn: () => readResult(database),
    placeholderData: keepPreviousData,
  });
}

/** Reads a long list in pages. Each page doubles the row count, so the end is a few pages away. */
export function usePagedLibraryQuery<Row>(
  key: unknown[],
  readPage: (database: SqlDatabase, range: PageRange) => Promise<Row[]>
) {
  const { database } = useRuntime();
  const query = useInfiniteQuery({
    queryKey: [LIBRARY_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => readPage(database, pageParam),
    initialPageParam: { offset: 0, limit: FIRST_PAGE_SIZE },
    getNextPageParam: (rows, _pages, { offset, limit }) =>
      rows.length < limit ? undefined : { offset: offset + limit, limit: offset + limit },
    placeholderData: keepPreviousData,
  });
  const { data, isError, isPlaceholderData, refetch, hasNextPage, fetchNextPage } = query;
  const loadNextPage = () => {
    if (hasNextPage) fetchNextPage({ cancelRefetch: false });
  };
  return { rows: data?.pages.flat(), isError, isPlaceholderData, refetch, loadNextPage };
}
