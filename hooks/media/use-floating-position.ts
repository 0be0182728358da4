import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durations, sizes, spacing } from '@/theme/tokens';

/** Leaves the tab bar, or the audio bar and the page buttons, uncovered. */
const BOTTOM_CLEARANCE = 136;

/** Positions a floating panel as fractions of its free travel, so that a rotation keeps it in view. */
export function useFloatingPosition(panel: { width: number; height: number }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const xFraction = useSharedValue(1);
  const yFraction = useSharedValue(1);
  const left = insets.left + spacing.sm;
  const top = insets.top + sizes.headerHeight + spacing.sm;
  const xTravel = Math.max(1, width - insets.right - spacing.sm - panel.width - left);
  const yTravel = Math.max(1, height - insets.bottom - BOTTOM_CLEARANCE - panel.height - top);

  const dragGesture = Gesture.Pan().onChange(({ changeX, changeY }) => {
    xFraction.set(clamp(xFraction.get() + changeX / xTravel, 0, 1));
    yFraction.set(clamp(yFraction.get() + changeY / yTravel, 0, 1));
  });

  /** Moves clockwise. */
  function moveToNextCorner() {
    const corner = { x: Math.round(xFraction.get()), y: Math.round(yFraction.get()) };
    xFraction.set(withTiming(1 - corner.y, { duration: durations.long }));
    yFraction.set(withTiming(corner.x, { duration: durations.long }));
  }

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: left + xFraction.get() * xTravel },
      { translateY: top + yFraction.get() * yTravel },
    ],
  }));
  return { dragGesture, moveToNextCorner, positionStyle };
}
