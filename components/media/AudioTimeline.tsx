import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Slider } from '@/components/ui/Slider';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useIsOnline } from '@/hooks/app/use-is-online';
import type { AudioState } from '@/services/media/audio-player';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

export function AudioTimeline({ state: { status, position, duration } }: { state: AudioState }) {
  const { t } = useTranslation();
  const { media } = useRuntime();
  const isOnline = useIsOnline();
  const timeText = `${formatDuration(position)} / ${formatDuration(duration)}`;

  function describeStatus(): string {
    if (status === 'buffering') return t('audio.buffering');
    if (status === 'paused' && !isOnline) return t('audio.offline');
    return duration === 0 ? t('audio.idle') : timeText;
  }

  return (
    <View style={layout.fill}>
      <View style={styles.slider}>
        <Slider
          testID="audio-seek"
          label={t('audio.position')}
          value={Math.floor(position)}
          valueText={timeText}
          minimum={0}
          maximum={Math.max(1, Math.floor(duration))}
          disabled={duration === 0}
          onChange={media.seekTo}
        />
      </View>
      <AppText testID="audio-time" variant="caption" color="textMuted" style={styles.status}>
        {describeStatus()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The slider keeps its full touch height, and overlaps the text beneath it.
  slider: { flexDirection: 'row', marginVertical: -spacing.sm, zIndex: 1 },
  status: { fontVariant: ['tabular-nums'] },
});
