import type { Filters } from '@/domain/filters';
import { readFilters } from '@/services/hymns/read-filters';
import { useLibraryQuery } from './use-library-query';

const EMPTY_FILTERS: Filters = { languages: [], categories: [], songbooks: [] };

/** The device's filter lists, empty until they have loaded. */
export function useFilters(): Filters {
  return useLibraryQuery(['filters'], readFilters).data ?? EMPTY_FILTERS;
}
