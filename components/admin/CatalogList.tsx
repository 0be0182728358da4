import { type PropsWithChildren, type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SearchBox } from '@/components/ui/SearchBox';
import { SectionedList } from '@/components/ui/SectionedList';
import { filterByNumberOrTitle, type SongbookHymn } from '@/services/admin/admin-library';
import { layout } from '@/theme/layout';

interface CatalogListProps extends PropsWithChildren {
  hymns: SongbookHymn[];
  getSectionTitle?(hymn: SongbookHymn): string | undefined;
  renderRow(hymn: SongbookHymn): ReactElement;
}

/** The server's hymns under a search box. `children` stand above it. */
export function CatalogList({ hymns, children, ...listProps }: CatalogListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const rows = filterByNumberOrTitle(hymns, useDeferredValue(query));
  return (
    <View style={[layout.fill, layout.column]}>
      <SectionedList
        {...listProps}
        rows={rows}
        getRowKey={(hymn) => hymn.id}
        ListHeaderComponent={
          <View style={[layout.stack, layout.padded]}>
            {children}
            <SearchBox label={t('admin.findHymn')} value={query} onChangeText={setQuery} />
          </View>
        }
        ListEmptyComponent={
          <AppText color="textMuted" style={[layout.padded, layout.centeredText]}>
            {hymns.length === 0 ? t('admin.noHymns') : t('search.noMatches')}
          </AppText>
        }
      />
    </View>
  );
}
