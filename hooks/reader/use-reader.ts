import { router, useLocalSearchParams } from 'expo-router';
import { findById } from '@/domain/arrays';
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
  const setlist = findById(setlists, list) ?? findById(boards, list);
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
