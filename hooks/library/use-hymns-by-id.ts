import { listHymnsById } from '@/services/hymns/list-hymns';
import { useLibraryQuery } from './use-library-query';

export function useHymnsById(hymnIds: string[]) {
  return useLibraryQuery(['hymnsById', hymnIds], (database) => listHymnsById(database, hymnIds));
}
