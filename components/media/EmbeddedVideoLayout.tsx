import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePane } from '@/contexts/PaneContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useObservable } from '@/contexts/use-observable';
import { layout } from '@/theme/layout';
import { sizes } from '@/theme/tokens';
import { MIN_PLAYER_SIZE, VideoPlayer } from './VideoPlayer';
import { VideoTitleBar } from './VideoTitleBar';

const ASPECT_RATIO = 16 / 9;
const MAX_WINDOW_FRACTION = 0.38;

/**
 * Shows the embedded player above `children`, or beside them on a phone on its side. The player
 * closes when its hymn leaves the screen.
 */
export function EmbeddedVideoLayout({ hymnId, children }: PropsWithChildren<{ hymnId: string }>) {
  const colors = useTheme();
  const { media } = useRuntime();
  const video = useObservable(media.videoState);
  const isFocused = useIsFocused();
  const windowSize = useWindowDimensions();
  const paneWidth = windowSize.width - (usePane() === 'detail' ? sizes.listPaneWidth : 0);

  useEffect(() => {
    if (!isFocused) return;
    return () => {
      const current = media.videoState.getSnapshot();
      if (current?.placement === 'embedded' && current.hymnId === hymnId) media.closeVideo();
    };
  }, [media, hymnId, isFocused]);

  const isBeside = windowSize.height < sizes.shortBreakpoint;
  const maxHeight = Math.min(paneWidth / ASPECT_RATIO, windowSize.height * MAX_WINDOW_FRACTION);
  const height = Math.max(MIN_PLAYER_SIZE, maxHeight);
  const maxWidth = Math.min(
    height * ASPECT_RATIO,
    paneWidth * (isBeside ? MAX_WINDOW_FRACTION : 1)
  );
  const width = Math.max(MIN_PLAYER_SIZE, maxWidth);

  return (
    <View style={[layout.fill, isBeside && { flexDirection: 'row' }]}>
      {isFocused && video?.placement === 'embedded' && video.hymnId === hymnId && (
        <View
          testID="video-panel"
          style={[{ backgroundColor: colors.chrome }, isBeside && { width }]}
        >
          <VideoTitleBar title={video.title} />
          <VideoPlayer video={video} width={width} height={height} />
        </View>
      )}
      <View style={layout.fill}>{children}</View>
    </View>
  );
}
