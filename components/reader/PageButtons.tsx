import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { TouchableProps } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { durations, spacing } from '@/theme/tokens';

const FADE_DELAY_MS = 2_500;
const FADED_OPACITY = 0.55;

/** The bottom padding that keeps the last line of a page clear of the buttons. */
export const PAGE_BUTTONS_CLEARANCE = 88;

interface PageButtonsProps extends PropsWithChildren {
  /** The buttons return to full opacity whenever it changes. */
  pageKey: string | number;
  previousLabel: string;
  nextLabel: string;
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
}

/** Round previous and next buttons that float over a page. `children` stand between them. */
export function PageButtons(props: PageButtonsProps) {
  const { pageKey, previousLabel, nextLabel, onPrevious, onNext, children } = props;
  const opacity = useSharedValue(1);

  // biome-ignore lint/correctness/useExhaustiveDependencies: pageKey restarts the fade
  useEffect(() => {
    const fade = withTiming(FADED_OPACITY, { duration: durations.long });
    opacity.set(1);
    opacity.set(withDelay(FADE_DELAY_MS, fade, ReduceMotion.Never));
  }, [pageKey, opacity]);

  return (
    <View style={styles.buttons}>
      <Animated.View style={{ opacity }}>
        <RoundButton
          testID="page-previous"
          icon="chevron-left"
          label={previousLabel}
          onPress={onPrevious}
        />
      </Animated.View>
      {children}
      <Animated.View style={{ opacity }}>
        <RoundButton testID="page-next" icon="chevron-right" label={nextLabel} onPress={onNext} />
      </Animated.View>
    </View>
  );
}

function RoundButton(props: TouchableProps & { icon: IconName }) {
  const colors = useTheme();
  return (
    <IconButton
      {...props}
      color="onAccent"
      disabled={!props.onPress}
      style={{ backgroundColor: colors.accent }}
    />
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
