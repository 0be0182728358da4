import { useLibraryQuery } from '@/hooks/library/use-library-query';
import { listBoards } from '@/services/hymns/list-boards';

/** The published hymn boards, or undefined until they have loaded. */
export function useBoards() {
  return useLibraryQuery(['boards'], listBoards).data;
}
