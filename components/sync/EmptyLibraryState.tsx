import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useSync } from '@/hooks/library/use-sync';
import { DownloadingState } from './DownloadingState';
import { SyncPrompt } from './SyncPrompt';

/** The hymn list before its first successful sync. */
export function EmptyLibraryState() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, isSyncing, errorText } = useSync();

  if (isSyncing) return <DownloadingState />;
  const isOffline = !isOnline || status === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'book-open'}
      title={isOffline ? t('hymns.emptyOffline') : t('hymns.empty')}
      detail={status === 'error' ? errorText : undefined}
    >
      <SyncPrompt />
    </EmptyState>
  );
}
