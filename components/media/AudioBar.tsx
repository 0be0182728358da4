import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '@/components/ui/BottomBar';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { LiveText } from '@/components/ui/LiveText';
import { usePane } from '@/contexts/PaneContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { formatHymnReference } from '@/domain/hymn';
import { useOpenLink } from '@/hooks/app/use-open-link';
import { useAudioState } from '@/hooks/media/use-audio-state';
import type { HymnSummary } from '@/services/hymns/hymn-summary';
import { layout } from '@/theme/layout';
import { AudioDock } from './AudioDock';
import { AudioTimeline } from './AudioTimeline';
import { PlayButton } from './PlayButton';

/** The Reader's controls for its own hymn's audio. */
export function AudioBar({ hymn, link }: { hymn: HymnSummary; link: string }) {
  const { t } = useTranslation();
  const colors = useTheme();
  const { media } = useRuntime();
  const pane = usePane();
  const openLink = useOpenLink();
  const reference = formatHymnReference(hymn.songbookAbbr, hymn.number);
  const track = { hymnId: hymn.id, title: hymn.title, reference, link };
  const state = useAudioState(track);
  const { isLooping, isSlow } = state;

  return (
    <>
      {state.track === null && pane === 'window' && <AudioDock />}
      <BottomBar testID="audio-bar">
        <View style={layout.row}>
          <PlayButton testID="audio-play" track={track} />
          {state.status === 'failed' ? (
            <View style={[layout.chipRow, layout.fill, { justifyContent: 'space-between' }]}>
              <LiveText role="alert" color="danger">
                {t('audio.unavailable')}
              </LiveText>
              <Chip label={t('common.openExternally')} onPress={() => openLink(link)} />
            </View>
          ) : (
            <>
              <AudioTimeline state={state} />
              <IconButton
                role="checkbox"
                icon="repeat"
                label={t('audio.repeat')}
                aria-checked={isLooping}
                color={isLooping ? 'onAccent' : 'text'}
                onPress={() => media.setOptions({ isLooping: !isLooping })}
                style={isLooping && { backgroundColor: colors.accent }}
              />
              <Chip
                role="checkbox"
                label="¾×"
                aria-label={`${t('audio.slower')}, ¾×`}
                isOn={isSlow}
                onPress={() => media.setOptions({ isSlow: !isSlow })}
              />
            </>
          )}
        </View>
      </BottomBar>
    </>
  );
}
