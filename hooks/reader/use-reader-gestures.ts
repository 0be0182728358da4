import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSettings } from '@/hooks/app/use-settings';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '@/services/preferences/schemas';
import { durations } from '@/theme/tokens';
import type { Reader } from './use-reader';

const SWIPE_ACTIVATION_DISTANCE = 24;
const SWIPE_FAILURE_DISTANCE = 12;
const PAGE_TURN_DISTANCE = 72;
const DRAG_RESISTANCE = 0.4;

/** Swiping sideways turns the page, and pinching sizes the text. */
export function useReaderGestures({ showPrevious, showNext }: Reader) {
  const { settings, updateSettings } = useSettings();
  const { fontSize } = settings;
  const dragOffset = useSharedValue(0);
  const pinchStartSize = useSharedValue(fontSize);

  const turnPage = (translationX: number) => (translationX > 0 ? showPrevious : showNext)?.();
  const setFontSize = (size: number) => updateSettings({ fontSize: size });

  const swipe = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_FAILURE_DISTANCE, SWIPE_FAILURE_DISTANCE])
    // The left edge belongs to the system's Back gesture.
    .hitSlop({ left: -SWIPE_ACTIVATION_DISTANCE })
    .onUpdate(({ translationX }) => dragOffset.set(translationX * DRAG_RESISTANCE))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= PAGE_TURN_DISTANCE) {
        scheduleOnRN(turnPage, translationX);
      }
      dragOffset.set(withTiming(0, { duration: durations.short }));
    });

  const pinch = Gesture.Pinch()
    .onStart(() => pinchStartSize.set(fontSize))
    .onUpdate(({ scale }) => {
      const scaledSize = Math.round(pinchStartSize.get() * scale);
      const size = Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, scaledSize));
      if (size !== fontSize) scheduleOnRN(setFontSize, size);
    });

  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragOffset.get() }] }));
  return { gesture: Gesture.Race(pinch, swipe), dragStyle };
}
