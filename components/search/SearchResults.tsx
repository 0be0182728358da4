import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMatchesState } from '@/components/hymns/NoMatchesState';
import { EmptyState } from '@/components/ui/EmptyState';
import { PendingState } from '@/components/ui/PendingState';
import { SectionedList } from '@/components/ui/SectionedList';
import type { HymnSearch } from '@/hooks/search/use-hymn-search';
import type { SearchResult } from '@/services/search/types';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps extends PropsWithChildren {
  search: HymnSearch;
  onSelect(result: SearchResult): void;
  onClear(): void;
}

/** `children` are offered while there is no query. */
export function SearchResults({ search, onSelect, onClear, children }: SearchResultsProps) {
  const { t } = useTranslation();
  if (!search.data) return <PendingState query={search} />;

  const { text, results } = search.data;
  if (text.trim() === '') {
    return (
      <EmptyState icon="search" title={t('search.prompt')} detail={t('search.promptDetail')}>
        {children}
      </EmptyState>
    );
  }
  if (results.length === 0) return <NoMatchesState onClear={onClear} />;
  return (
    <SectionedList
      // Each query starts at the top of its results.
      key={text}
      rows={results}
      getRowKey={(result) => result.id}
      getSectionTitle={(result) => (result.isCloseMatch ? t('search.closeMatches') : undefined)}
      renderRow={(result) => <SearchResultRow result={result} onPress={() => onSelect(result)} />}
    />
  );
}
