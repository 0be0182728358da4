import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { useGoBack } from '@/hooks/app/use-go-back';
import { useSync } from '@/hooks/library/use-sync';

/** The share of the bar that stands for the server's write, which reports no progress of its own. */
const PUBLISH_SHARE = 0.4;

/** Follows a confirmed import through the server's write and this device's sync. */
export function ImportProgress({
  isPublished,
  hymnCount,
}: {
  isPublished: boolean;
  hymnCount: number;
}) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { isSyncing, progress } = useSync();

  if (isPublished && !isSyncing) {
    return (
      <EmptyState
        icon="check"
        title={t('import.done', { count: hymnCount })}
        detail={t('import.doneDetail')}
      >
        <Button variant="primary" label={t('common.done')} onPress={goBack} />
      </EmptyState>
    );
  }
  const title = isPublished ? t('sync.syncing') : t('import.publishing', { count: hymnCount });
  const fraction = isPublished
    ? PUBLISH_SHARE + (1 - PUBLISH_SHARE) * (progress ?? 0)
    : PUBLISH_SHARE / 2;
  return (
    <EmptyState icon="upload-cloud" title={title}>
      <View style={{ width: 240 }}>
        <ProgressTrack label={title} fraction={fraction} />
      </View>
    </EmptyState>
  );
}
