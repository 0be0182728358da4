import type { FilterSelection } from '@/domain/filters';
import { useDebouncedValue } from '@/hooks/app/use-debounced-value';
import { useLibraryQuery } from '@/hooks/library/use-library-query';
import { searchHymns } from '@/services/search/search-hymns';

const DEBOUNCE_MS = 200;

/** Searches after a pause in typing. Results are cached by query, so a slow one replaces nothing. */
export function useHymnSearch(text: string, selection: FilterSelection) {
  const debouncedText = useDebouncedValue(text, DEBOUNCE_MS);
  return useLibraryQuery(['search', debouncedText, selection], async (database) => ({
    text: debouncedText,
    ...(await searchHymns(database, debouncedText, selection)),
  }));
}

export type HymnSearch = ReturnType<typeof useHymnSearch>;
