import { router, useLocalSearchParams } from 'expo-router';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useObservable } from '@/contexts/use-observable';
import { useBoards } from '@/hooks/setlists/use-boards';
import { useSetlists } from '@/hooks/setlists/use-setlists';
import { locateInSequence, type ReaderParams } from '@/services/hymns/hymn-sequence';
import { useDisplayedHymn, usePreloadedHymn } from './use-displayed-hymn';

/** The hymn that the route names, and paging through its list or its songbook. */
export function useReader() {
  const { id, list, entry } = useLocalSearchParams<ReaderParams>();
  const params = list === undefined ? { id } : { id, list, entry };
  const query = useDisplayedHymn(id);
  const { setlists } = useSetlists();
  const boards = useBoards();
  const sharedSetlist = useObservable(useRuntime().sharedSetlist);
  const setlist = [...setlists, ...(boards ?? []), sharedSetlist].find(
    (candidate) => list && candidate?.id === list
  );
  const { previous, next, listPosition } = locateInSequence(params, query.data, setlist);
  usePreloadedHymn(previous?.id);
  usePreloadedHymn(next?.id);

  return {
    params,
    query,
    listPosition,
    showPrevious: previous && (() => router.setParams(previous)),
    showNext: next && (() => router.setParams(next)),
  };
}

export type Reader = ReturnType<typeof useReader>;
