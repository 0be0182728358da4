import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { useSync } from '@/hooks/library/use-sync';

/** Overlays the top edge of a screen, so that the list beneath does not shift. */
export function SyncProgress() {
  const { t } = useTranslation();
  const { progress } = useSync();
  if (progress === null) return null;
  return (
    <View style={styles.overlay}>
      <ProgressTrack label={t('sync.syncing')} fraction={progress} />
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', top: 0, left: 0, right: 0 } });
