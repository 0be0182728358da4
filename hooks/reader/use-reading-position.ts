import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAppStateChange } from '@/hooks/app/use-app-state-change';
import { isInstalledApp } from '@/lib/launch';
import type { ReaderParams } from '@/services/hymns/hymn-sequence';
import type { ReadingPosition } from '@/services/preferences/schemas';

/** Longer than a service, and short enough that next Sunday starts at the hymn board. */
const MAX_POSITION_AGE_MS = 3 * 60 * 60_000;

function useStoredPosition() {
  const { readingPosition } = useRuntime().preferences;
  return {
    readPosition() {
      const position = readingPosition.getSnapshot();
      return position && Date.now() - position.savedAt < MAX_POSITION_AGE_MS ? position : null;
    },
    // Without the stored position the app opens at the hymn list, so a failure needs no message.
    writePosition: (position: ReadingPosition | null) =>
      readingPosition.updateValue(() => position).catch(() => {}),
  };
}

/** Returns ScrollView props that restore the scroll offset if the system ended the app. */
export function useReadingPosition(params: ReaderParams) {
  const { readPosition, writePosition } = useStoredPosition();
  const isFocused = useIsFocused();
  const ref = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  useAppStateChange((status) => {
    if (!isFocused) return;
    const position = { params, scrollOffset: scrollOffset.current, savedAt: Date.now() };
    writePosition(status === 'active' ? null : position);
  });

  return {
    ref,
    scrollEventThrottle: 100,
    onScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
    onContentSizeChange() {
      const position = readPosition();
      if (position?.params.id !== params.id) return;
      ref.current?.scrollTo({ y: position.scrollOffset, animated: false });
      writePosition(null);
    },
  };
}

/** For the home screen: reopens the hymn that was open when the system ended the app. */
export function useReadingResumption(): void {
  const { readPosition } = useStoredPosition();
  const isFocused = useIsFocused();
  const resumeReading = useEffectEvent(() => {
    const position = readPosition();
    if (!position || !isFocused || !isInstalledApp()) return;
    router.push({ pathname: '/hymn/[id]', params: position.params });
  });
  useEffect(() => resumeReading(), []);
}
