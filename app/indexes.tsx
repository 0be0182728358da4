import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/app/Screen';
import { FilterChips } from '@/components/hymns/FilterChips';
import { HymnRow } from '@/components/hymns/HymnRow';
import { InitialSheet } from '@/components/hymns/InitialSheet';
import { NoMatchesState } from '@/components/hymns/NoMatchesState';
import { Chip } from '@/components/ui/Chip';
import { PendingState } from '@/components/ui/PendingState';
import { PillTabs } from '@/components/ui/PillTabs';
import { SectionedList } from '@/components/ui/SectionedList';
import { EMPTY_FILTER_SELECTION } from '@/domain/filters';
import { useOpenHymn } from '@/hooks/app/use-open-hymn';
import { usePagedLibraryQuery } from '@/hooks/library/use-library-query';
import {
  INDEX_KINDS,
  type IndexQuery,
  listIndexEntries,
} from '@/services/hymns/alphabetical-index';
import { layout } from '@/theme/layout';

const INITIAL_QUERY: IndexQuery = {
  kind: 'titles',
  selection: EMPTY_FILTER_SELECTION,
  fromInitial: '',
};

export default function IndexesScreen() {
  const { t } = useTranslation();
  const openHymn = useOpenHymn();
  const [query, setQuery] = useState(INITIAL_QUERY);
  const [isChoosingInitial, setIsChoosingInitial] = useState(false);
  const entries = usePagedLibraryQuery(['index', query], (database, range) =>
    listIndexEntries(database, query, range)
  );
  const changeQuery = (changes: Partial<IndexQuery>) =>
    setQuery({ ...query, fromInitial: '', ...changes });
  const initialLabel = query.fromInitial.toUpperCase() || 'A–Z';

  return (
    <Screen
      title={t('indexes.title')}
      actions={
        <View style={layout.gutters}>
          <Chip
            isOn
            label={initialLabel}
            aria-label={`${initialLabel}, ${t('indexes.goToLetter')}`}
            trailingIcon="chevron-down"
            onPress={() => setIsChoosingInitial(true)}
          />
        </View>
      }
    >
      {entries.rows ? (
        <SectionedList
          key={query.fromInitial}
          rows={entries.rows}
          getRowKey={(entry) => entry.id}
          getSectionTitle={(entry) => entry.initial.toUpperCase() || undefined}
          onEndReached={entries.loadNextPage}
          ListHeaderComponent={
            <>
              <PillTabs
                tabs={INDEX_KINDS}
                value={query.kind}
                getTabLabel={(kind) => t(`indexes.${kind}`)}
                onChange={(kind) => changeQuery({ kind })}
              />
              <View style={[layout.listHeader, { paddingTop: 0 }]}>
                <FilterChips
                  selection={query.selection}
                  onChange={(selection) => changeQuery({ selection })}
                />
              </View>
            </>
          }
          ListEmptyComponent={
            <NoMatchesState onClear={() => changeQuery({ selection: EMPTY_FILTER_SELECTION })} />
          }
          renderRow={(entry) => (
            <HymnRow
              testID="index-row"
              hymn={{ ...entry, title: entry.text }}
              onPress={() => openHymn({ id: entry.id })}
            />
          )}
        />
      ) : (
        <PendingState query={entries} />
      )}
      {isChoosingInitial && (
        <InitialSheet
          kind={query.kind}
          selection={query.selection}
          onSelect={(fromInitial) => changeQuery({ fromInitial })}
          onClose={() => setIsChoosingInitial(false)}
        />
      )}
    </Screen>
  );
}
