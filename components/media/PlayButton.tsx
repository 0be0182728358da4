import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useAudioState } from '@/hooks/media/use-audio-state';
import type { AudioTrack } from '@/services/media/audio-player';

const APPEARANCES = {
  paused: { icon: 'play', labelKey: 'audio.play' },
  failed: { icon: 'rotate-cw', labelKey: 'common.retry' },
  buffering: { icon: 'pause', labelKey: 'audio.pause' },
  playing: { icon: 'pause', labelKey: 'audio.pause' },
} as const;

export function PlayButton({ track, testID }: { track: AudioTrack; testID: string }) {
  const { t } = useTranslation();
  const colors = useTheme();
  const { media } = useRuntime();
  const isOnline = useIsOnline();
  const { status } = useAudioState(track);
  const isRunning = status === 'playing' || status === 'buffering';
  return (
    <IconButton
      testID={testID}
      icon={APPEARANCES[status].icon}
      label={t(APPEARANCES[status].labelKey)}
      color="onAccent"
      isBusy={status === 'buffering'}
      // Buffered audio plays on after the network is lost, so it must remain possible to pause.
      disabled={!isOnline && !isRunning}
      onPress={() => (isRunning ? media.pauseTrack() : media.playTrack(track))}
      style={{ backgroundColor: colors.accent }}
    />
  );
}
