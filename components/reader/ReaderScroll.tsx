import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { VideoButton } from '@/components/media/VideoButton';
import { useImmersiveState } from '@/contexts/ImmersiveContext';
import type { Reader } from '@/hooks/reader/use-reader';
import { useReaderGestures } from '@/hooks/reader/use-reader-gestures';
import { useReadingPosition } from '@/hooks/reader/use-reading-position';
import { useRecentHymnRecord } from '@/hooks/reader/use-recent-hymn-record';
import { claimIdleFocus } from '@/lib/focus';
import type { HymnDetail } from '@/services/hymns/read-hymn';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { CrossReferences } from './CrossReferences';
import { HymnPage } from './HymnPage';
import { PAGE_BUTTONS_CLEARANCE } from './PageButtons';

/** The scrolling part of the Reader. It is mounted anew for each hymn. */
export function ReaderScroll({ hymn, reader }: { hymn: HymnDetail; reader: Reader }) {
  const [isImmersive, setIsImmersive] = useImmersiveState();
  const { gesture, dragStyle } = useReaderGestures(reader);
  const scrollProps = useReadingPosition(reader.params);
  useRecentHymnRecord(hymn);
  useEffect(() => claimIdleFocus(scrollProps.ref.current), [scrollProps.ref]);

  const tapToShowBars = Gesture.Tap()
    .enabled(isImmersive)
    .maxDistance(spacing.md)
    .runOnJS(true)
    .onStart(() => setIsImmersive(false));

  return (
    <ScrollView
      {...scrollProps}
      testID="reader-scroll"
      tabIndex={0}
      contentContainerStyle={styles.content}
    >
      <GestureDetector gesture={Gesture.Race(gesture, tapToShowBars)} touchAction="pan-y">
        <Animated.View style={[styles.content, dragStyle]}>
          <View style={[layout.column, styles.page]}>
            <HymnPage
              hymn={hymn}
              caption={`${hymn.songbookName} · ${hymn.number}`}
              sungVerses={reader.listPosition?.entry.verses}
            >
              {!isImmersive && <VideoButton hymn={hymn} />}
            </HymnPage>
            {!isImmersive && <CrossReferences hymn={hymn} />}
          </View>
        </Animated.View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  page: { gap: spacing.xxl, padding: spacing.lg, paddingBottom: PAGE_BUTTONS_CLEARANCE },
});
