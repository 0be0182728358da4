import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DownloadingState } from '@/components/sync/DownloadingState';
import { SyncPrompt } from '@/components/sync/SyncPrompt';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PendingState } from '@/components/ui/PendingState';
import { useSync } from '@/hooks/library/use-sync';
import type { Reader } from '@/hooks/reader/use-reader';

/** Stands in for a hymn that is loading, or that the device does not have. */
export function MissingHymnState({ reader: { query, listPosition } }: { reader: Reader }) {
  const { t } = useTranslation();
  const { isSyncing } = useSync();
  if (query.data === undefined || query.isPlaceholderData) return <PendingState query={query} />;
  if (isSyncing) return <DownloadingState />;
  if (listPosition) {
    return (
      <EmptyState
        icon="book-open"
        title={listPosition.entry.title}
        detail={t('lists.unavailable')}
      />
    );
  }
  return (
    <EmptyState icon="book-open" title={t('reader.notFound')} detail={t('reader.notFoundDetail')}>
      <SyncPrompt />
      <Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
