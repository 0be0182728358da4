import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useDetailHymnId } from '@/contexts/PaneContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useObservable } from '@/contexts/use-observable';
import { useOpenHymn } from '@/hooks/app/use-open-hymn';
import { layout } from '@/theme/layout';
import { sizes } from '@/theme/tokens';
import { PlayButton } from './PlayButton';

/** Keeps the loaded track within reach on screens other than its own hymn's. */
export function AudioDock() {
  const { t } = useTranslation();
  const { media } = useRuntime();
  const openHymn = useOpenHymn();
  const { track, status } = useObservable(media.audioState);
  const detailHymnId = useDetailHymnId();
  if (!track || track.hymnId === detailHymnId) return null;

  const hasFailed = status === 'failed';
  return (
    <BottomBar testID="audio-dock">
      <View style={layout.row}>
        <PlayButton testID="dock-play" track={track} />
        <Touchable
          label={`${track.title}, ${track.reference}`}
          onPress={() => openHymn({ id: track.hymnId })}
          style={styles.title}
        >
          <AppText variant="label" numberOfLines={1}>
            {track.title}
          </AppText>
          <AppText variant="caption" color={hasFailed ? 'danger' : 'textMuted'}>
            {hasFailed ? t('audio.unavailable') : track.reference}
          </AppText>
        </Touchable>
        <IconButton icon="x" color="textMuted" label={t('audio.stop')} onPress={media.closeTrack} />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
