import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useSync } from '@/hooks/library/use-sync';

/** The Sync action as the way out of an empty state. */
export function SyncPrompt() {
  const { t } = useTranslation();
  const { isSyncing, startSync } = useSync();
  return (
    <Button
      variant="primary"
      icon="refresh-cw"
      label={t('sync.action')}
      isBusy={isSyncing}
      onPress={startSync}
    />
  );
}
