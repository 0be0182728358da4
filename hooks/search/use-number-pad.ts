import { useRuntime } from '@/contexts/RuntimeContext';
import { findById } from '@/domain/arrays';
import { usePreference } from '@/hooks/app/use-preference';
import { useFilters } from '@/hooks/library/use-filters';
import { useLibraryQuery } from '@/hooks/library/use-library-query';
import type { HymnSummary } from '@/services/hymns/hymn-summary';
import { listHymnsByNumber } from '@/services/hymns/list-hymns';

/** The remembered songbook, and the hymn that `digits` names in it. */
export function useNumberPad(digits: string) {
  const { database, preferences } = useRuntime();
  const [recents, updateRecents] = usePreference(preferences.recents);
  const { songbooks } = useFilters();
  const songbook = findById(songbooks, recents.songbookId) ?? songbooks[0];
  const number = Number(digits);

  const findInSongbook = (hymns: HymnSummary[] | undefined) =>
    hymns?.find(({ songbookId }) => songbookId === songbook?.id);
  const { data: hymns, isPlaceholderData } = useLibraryQuery(['hymnsByNumber', number], () =>
    listHymnsByNumber(database, number)
  );
  const hymn = findInSongbook(hymns);

  return {
    songbooks,
    songbook,
    /** Lags `digits` by one query, so it is for display only. */
    previewedHymn: hymn,
    isMissing: digits !== '' && !isPlaceholderData && hymns !== undefined && hymn === undefined,
    findHymn: async () => findInSongbook(await listHymnsByNumber(database, number)),
    selectSongbook: (songbookId: string) =>
      updateRecents((current) => ({ ...current, songbookId })),
  };
}
