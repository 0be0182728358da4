import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { SyncProgress } from './SyncProgress';

/** Stands in for hymns that the running sync may bring. */
export function DownloadingState() {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="download-cloud"
        title={t('sync.downloading')}
        detail={t('sync.downloadingDetail')}
      />
      <SyncProgress />
    </>
  );
}
