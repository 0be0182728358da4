import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useObservable } from '@/contexts/use-observable';
import type { SqlExecutor } from '@/lib/sqlite/types';
import { readHymn } from '@/services/hymns/read-hymn';

export const HYMN_QUERY_KEY = 'hymn';

function createHymnQuery(database: SqlExecutor, hymnId: string, revision: number) {
  return queryOptions({
    queryKey: [HYMN_QUERY_KEY, revision, hymnId],
    queryFn: () => readHymn(database, hymnId),
  });
}

/**
 * Reads a hymn at the library revision at which it was opened, so that a quiet sync never changes
 * the text on screen. The previous hymn stays until the next has loaded.
 */
export function useDisplayedHymn(hymnId: string) {
  const { database, sync } = useRuntime();
  const revision = useObservable(sync.revision);
  const isFocused = useIsFocused();
  const [opened, setOpened] = useState({ hymnId, revision });
  const query = useQuery({
    ...createHymnQuery(database, opened.hymnId, opened.revision),
    placeholderData: keepPreviousData,
  });

  const isBeingRead = isFocused && Boolean(query.data);
  if (opened.hymnId !== hymnId || (opened.revision !== revision && !isBeingRead)) {
    setOpened({ hymnId, revision });
  }
  return query;
}

/** Keeps a hymn in the cache, so that paging to it needs no query. */
export function usePreloadedHymn(hymnId: string | undefined): void {
  const { database, sync } = useRuntime();
  const revision = useObservable(sync.revision);
  useQuery({
    ...createHymnQuery(database, hymnId ?? '', revision),
    enabled: hymnId !== undefined,
    notifyOnChangeProps: [],
  });
}
