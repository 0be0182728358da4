import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdminPendingScreen } from '@/components/admin/AdminPendingScreen';
import { AdminScreen } from '@/components/admin/AdminScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionedList } from '@/components/ui/SectionedList';
import type { PublicationKind } from '@/domain/history-api';
import { usePagedAdminQuery } from '@/hooks/admin/use-admin-query';
import { usePublicationText } from '@/hooks/admin/use-publication-text';
import { layout } from '@/theme/layout';

const KIND_ICONS: Record<PublicationKind, IconName> = {
  create: 'plus-circle',
  edit: 'edit-2',
  delete: 'trash-2',
  swap: 'repeat',
  rearrange: 'menu',
  undo: 'rotate-ccw',
  transfer: 'corner-up-right',
  filters: 'filter',
  board: 'calendar',
  import: 'upload-cloud',
  retire: 'archive',
  restore: 'clock',
  revert: 'rotate-ccw',
};

export function HistoryScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ hymnId?: string }>();
  const { hymnId } = params;
  const describePublication = usePublicationText();
  const query = usePagedAdminQuery(
    ['history', hymnId],
    (api, before) => api.fetchHistory({ before, hymnId }),
    (page) => page.nextBefore
  );
  if (!query.data) return <AdminPendingScreen title={t('history.title')} query={query} />;

  return (
    <AdminScreen title={t('history.title')} background="page">
      <View style={[layout.fill, layout.column]}>
        <SectionedList
          rows={query.data.pages.flatMap((page) => page.publications)}
          getRowKey={({ version }) => String(version)}
          onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
          ListEmptyComponent={<EmptyState icon="clock" title={t('history.empty')} />}
          renderRow={(publication) => (
            <MenuRow
              {...describePublication(publication)}
              testID="history-row"
              icon={KIND_ICONS[publication.kind]}
              trailingIcon="chevron-right"
              onPress={() =>
                router.push({
                  pathname: '/admin/history/[version]',
                  params: { ...params, version: publication.version },
                })
              }
            />
          )}
        />
      </View>
    </AdminScreen>
  );
}
