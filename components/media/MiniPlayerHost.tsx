import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '@/components/ui/IconButton';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useStyles } from '@/contexts/ThemeContext';
import { useObservable } from '@/contexts/use-observable';
import { useFloatingPosition } from '@/hooks/media/use-floating-position';
import type { Video } from '@/services/media/media-player';
import type { Palette } from '@/theme/palettes';
import { FLOATING_SHADOW, radii, sizes } from '@/theme/tokens';
import { MIN_PLAYER_SIZE, VideoPlayer } from './VideoPlayer';
import { VideoTitleBar } from './VideoTitleBar';

const PANEL_SIZE = { width: 240, height: MIN_PLAYER_SIZE + sizes.touchTarget };

/** Mounted above the navigator, so that the player survives every change of screen. */
export function MiniPlayerHost() {
  const video = useObservable(useRuntime().media.videoState);
  return video?.placement === 'mini' ? <MiniPlayer video={video} /> : null;
}

function MiniPlayer({ video }: { video: Video }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { dragGesture, moveToNextCorner, positionStyle } = useFloatingPosition(PANEL_SIZE);
  return (
    <Animated.View testID="video-mini" style={[styles.panel, positionStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <VideoTitleBar title={video.title}>
            <IconButton
              icon="move"
              color="onChrome"
              label={t('video.move')}
              onPress={moveToNextCorner}
            />
          </VideoTitleBar>
        </View>
      </GestureDetector>
      <VideoPlayer
        key={video.videoId}
        video={video}
        width={PANEL_SIZE.width}
        height={MIN_PLAYER_SIZE}
      />
    </Animated.View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    panel: {
      position: 'absolute',
      top: 0,
      left: 0,
      width: PANEL_SIZE.width,
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.toast,
      boxShadow: FLOATING_SHADOW,
    },
  });
