import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HymnBoard } from '@/components/setlists/HymnBoard';
import { EmptyLibraryState } from '@/components/sync/EmptyLibraryState';
import { SyncProgress } from '@/components/sync/SyncProgress';
import { Banner } from '@/components/ui/Banner';
import type { LongListHandle } from '@/components/ui/LongList';
import { PendingState } from '@/components/ui/PendingState';
import { SectionedList } from '@/components/ui/SectionedList';
import { Tag } from '@/components/ui/Tag';
import { useRuntime } from '@/contexts/RuntimeContext';
import { findById } from '@/domain/arrays';
import { EMPTY_FILTER_SELECTION, type FilterSelection, type Language } from '@/domain/filters';
import { useOpenHymn } from '@/hooks/app/use-open-hymn';
import { useUpdatePreference } from '@/hooks/app/use-preference';
import { useToday } from '@/hooks/app/use-today';
import { useFilters } from '@/hooks/library/use-filters';
import { usePagedLibraryQuery } from '@/hooks/library/use-library-query';
import { useBoards } from '@/hooks/setlists/use-boards';
import { listHymns } from '@/services/hymns/list-hymns';
import { layout } from '@/theme/layout';
import { FilterChips } from './FilterChips';
import { HymnListTools } from './HymnListTools';
import { HymnRow } from './HymnRow';
import { NoMatchesState } from './NoMatchesState';

/** Returns the language's code, such as EN, or its name if it has no tag. */
function formatLanguageTag({ tag, name }: Language): string {
  return tag?.split('-')[0]?.toUpperCase() ?? name;
}

export function HymnList() {
  const { t } = useTranslation();
  const { isPersistent, preferences } = useRuntime();
  const updateRecents = useUpdatePreference(preferences.recents);
  const openHymn = useOpenHymn();
  const today = useToday();
  const boards = useBoards()?.filter(({ date }) => date >= today);
  const { songbooks, languages } = useFilters();
  const [selection, setSelection] = useState(EMPTY_FILTER_SELECTION);
  const hymns = usePagedLibraryQuery(['hymns', selection], (database, range) =>
    listHymns(database, selection, range)
  );

  const listRef = useRef<LongListHandle>(null);
  useScrollToTop(listRef);

  function changeSelection(changed: FilterSelection) {
    const { songbookId } = changed;
    setSelection(changed);
    // The number pad follows the songbook that the list shows.
    if (songbookId) updateRecents((recents) => ({ ...recents, songbookId }));
  }

  if (!hymns.rows) return <PendingState query={hymns} />;
  const isFiltered = Object.values(selection).some(Boolean) || hymns.isPlaceholderData;
  if (hymns.rows.length === 0 && !isFiltered) return <EmptyLibraryState />;

  return (
    <>
      <SectionedList
        listRef={listRef}
        rows={hymns.rows}
        getRowKey={(hymn) => hymn.id}
        getSectionTitle={(hymn) => findById(songbooks, hymn.songbookId)?.name}
        onEndReached={hymns.loadNextPage}
        ListHeaderComponent={
          <View style={layout.listHeader}>
            {!isPersistent && <Banner message={t('sync.notPersistent')} />}
            {boards?.map((board) => (
              <HymnBoard key={board.id} board={board} />
            ))}
            <HymnListTools />
            <FilterChips selection={selection} onChange={changeSelection} />
          </View>
        }
        ListEmptyComponent={<NoMatchesState onClear={() => setSelection(EMPTY_FILTER_SELECTION)} />}
        renderRow={(hymn) => {
          const language = findById(languages, hymn.languageId);
          return (
            <HymnRow
              testID="hymn-row"
              hymn={hymn}
              isNumberOnly
              trailing={language && <Tag text={formatLanguageTag(language)} />}
              onPress={() => openHymn({ id: hymn.id })}
            />
          );
        }}
      />
      <SyncProgress />
    </>
  );
}
