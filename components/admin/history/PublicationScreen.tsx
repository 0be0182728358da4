import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdminPendingScreen } from '@/components/admin/AdminPendingScreen';
import { AdminScreen } from '@/components/admin/AdminScreen';
import { PublishBar } from '@/components/admin/PublishBar';
import { SectionDiff } from '@/components/admin/SectionDiff';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { ScrollPage } from '@/components/ui/ScrollPage';
import type { PublicationKind } from '@/domain/history-api';
import { useAdminFilters, usePagedAdminQuery } from '@/hooks/admin/use-admin-query';
import { useDiffSections } from '@/hooks/admin/use-diff-sections';
import { useHistoryActions } from '@/hooks/admin/use-history-actions';
import { usePublicationText } from '@/hooks/admin/use-publication-text';
import { HymnChangeView } from './HymnChangeView';

const RENUMBERING_KINDS: PublicationKind[] = ['swap', 'rearrange', 'undo', 'transfer'];
const REPLACEMENT_LISTS = { songbookId: 'songbooks', languageId: 'languages' } as const;

export function PublicationScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ version: string; hymnId?: string }>();
  const version = Number(params.version);
  const describePublication = usePublicationText();
  const { describeFilters, describeBoard } = useDiffSections();
  const actions = useHistoryActions(version);
  const { incompleteRestore, isPublishing, restoreHymn } = actions;
  const [isConfirming, setIsConfirming] = useState(false);
  const filtersQuery = useAdminFilters();
  const query = usePagedAdminQuery(
    ['publication', params],
    (api, offset) => api.fetchPublication(version, { offset, hymnId: params.hymnId }),
    (page) => page.nextOffset
  );

  const firstPage = query.data?.pages[0];
  const currentFilters = filtersQuery.data;
  if (!firstPage) return <AdminPendingScreen title={t('history.title')} query={query} />;
  if (!currentFilters)
    return <AdminPendingScreen title={t('history.title')} query={filtersQuery} />;

  const { publication, filters, board } = firstPage;
  const { label, detail } = describePublication(publication);
  const changes = query.data?.pages.flatMap((page) => page.changes) ?? [];
  const { created, updated, deleted } = publication.counts;
  // One hymn's history must not offer to take back the hymns that it does not show.
  const isRevertible = !params.hymnId || created + updated + deleted === changes.length;
  const isRestorable = !RENUMBERING_KINDS.includes(publication.kind);

  return (
    <AdminScreen title={t('history.title')} failure={actions.failure}>
      <ScrollPage>
        <View>
          <AppText role="heading" aria-level={2} variant="serifHeading">
            {label}
          </AppText>
          <AppText color="textMuted">{detail}</AppText>
        </View>
        {changes.length > 0 && (
          <Card>
            {changes.map((change) => (
              <HymnChangeView
                key={change.hymnId}
                change={change}
                filters={currentFilters}
                isInitiallyOpen={changes.length === 1}
                isBusy={isPublishing}
                onRestore={
                  isRestorable
                    ? () => restoreHymn(change.hymnId, { baseVersion: change.currentVersion })
                    : undefined
                }
              />
            ))}
          </Card>
        )}
        {query.hasNextPage && (
          <Button
            label={t('history.showMore')}
            isBusy={query.isFetching}
            onPress={() => query.fetchNextPage()}
          />
        )}
        {filters && (
          <Card isPadded>
            <SectionDiff
              before={describeFilters(filters.before)}
              after={describeFilters(filters.after)}
            />
          </Card>
        )}
        {board && (
          <Card isPadded>
            <SectionDiff
              before={board.before ? describeBoard(board.before) : {}}
              after={board.after ? describeBoard(board.after) : {}}
            />
          </Card>
        )}
      </ScrollPage>
      {isRevertible && (
        <PublishBar
          icon="rotate-ccw"
          label={t('history.revert')}
          isBusy={isPublishing}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('history.revert')}
          message={t('history.revertDetail', { change: label })}
          confirmLabel={t('history.revert')}
          onConfirm={actions.revertPublication}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {incompleteRestore && (
        <OptionSheet
          title={t(`history.replacements.${incompleteRestore.missingField}`)}
          options={currentFilters[REPLACEMENT_LISTS[incompleteRestore.missingField]].map(
            ({ id, name }) => ({ id, label: name })
          )}
          selectedIds={[]}
          onSelect={(id) =>
            restoreHymn(incompleteRestore.hymnId, {
              ...incompleteRestore.request,
              [incompleteRestore.missingField]: id,
            })
          }
          onClose={actions.cancelRestore}
        />
      )}
    </AdminScreen>
  );
}
