import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useReducedMotion } from 'react-native-reanimated';
import { JumpSheetHost } from '@/components/jump/JumpSheetHost';
import { MiniPlayerHost } from '@/components/media/MiniPlayerHost';
import { useTheme } from '@/contexts/ThemeContext';
import { useKeyedHistoryEntry } from '@/hooks/app/use-keyed-history-entry';
import { useWindowAppearance } from '@/hooks/app/use-window-appearance';
import { useBackgroundSync } from '@/hooks/library/use-background-sync';
import { SplitStackLayout } from './SplitStackLayout';
import { ToastHost } from './ToastHost';

/** The root stack, and the overlays that outlive any one screen. */
export function AppNavigator() {
  const colors = useTheme();
  const isMotionReduced = useReducedMotion();
  useWindowAppearance();
  useBackgroundSync();
  useKeyedHistoryEntry();
  return (
    <>
      <StatusBar style="light" />
      <Stack
        layout={(props) => <SplitStackLayout {...props} />}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          // From iOS 26, Back starts anywhere on the screen, which would take the Reader's swipe.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colors.page },
        }}
      />
      <JumpSheetHost />
      <ToastHost />
      <MiniPlayerHost />
    </>
  );
}
