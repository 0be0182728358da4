import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdminPendingScreen } from '@/components/admin/AdminPendingScreen';
import { AdminScreen } from '@/components/admin/AdminScreen';
import { CatalogList } from '@/components/admin/CatalogList';
import { EntrySelect } from '@/components/admin/EntrySelect';
import { HymnRow } from '@/components/hymns/HymnRow';
import { SyncButton } from '@/components/sync/SyncButton';
import { Icon } from '@/components/ui/Icon';
import { findById } from '@/domain/arrays';
import { useAdminLibrary } from '@/hooks/admin/use-admin-query';
import { useMoves } from '@/hooks/admin/use-moves';
import { useIsWideWindow } from '@/hooks/app/use-is-wide-window';
import { listSongbookHymns } from '@/services/admin/admin-library';
import { layout } from '@/theme/layout';
import { AdminTools } from './AdminTools';
import { DraftsCard } from './DraftsCard';

export function CatalogScreen() {
  const { t } = useTranslation();
  const isWideWindow = useIsWideWindow();
  const query = useAdminLibrary();
  const { undoLastMove, isPublishing, failure } = useMoves();
  const [songbookId, setSongbookId] = useState<string>();
  const library = query.data;
  if (!library) return <AdminPendingScreen title={t('admin.title')} query={query} />;

  const songbook = findById(library.songbooks, songbookId);
  const hymns = (songbook ? [songbook] : library.songbooks).flatMap((shown) =>
    listSongbookHymns(library, shown)
  );
  const tools = (
    <AdminTools
      songbookId={songbook?.id}
      isSidebar={isWideWindow}
      onUndo={isPublishing ? null : undoLastMove}
    />
  );

  return (
    <AdminScreen
      title={t('admin.title')}
      background="page"
      failure={failure}
      actions={<SyncButton onPress={query.refetch} />}
    >
      <View style={layout.panes}>
        {isWideWindow && tools}
        <View style={layout.fill}>
          <CatalogList
            hymns={hymns}
            getSectionTitle={(hymn) => findById(library.songbooks, hymn.songbookId)?.name}
            renderRow={(hymn) => (
              <HymnRow
                testID="admin-row"
                hymn={hymn}
                isNumberOnly
                trailing={<Icon name="edit-2" color="textMuted" size={18} />}
                onPress={() => router.push(`/admin/hymn/${hymn.id}`)}
              />
            )}
          >
            {!isWideWindow && tools}
            <DraftsCard />
            <EntrySelect
              label={t('fields.songbookId')}
              hint={t('common.hymnCount', { count: hymns.length })}
              entries={library.songbooks}
              emptyLabel={t('filters.songbooks.all')}
              value={songbook?.id}
              onChange={setSongbookId}
            />
          </CatalogList>
        </View>
      </View>
    </AdminScreen>
  );
}
