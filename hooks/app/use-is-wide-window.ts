import { useWindowDimensions } from 'react-native';
import { sizes } from '@/theme/tokens';

/** A large phone on its side passes the width, but is too short for two panes. */
export function useIsWideWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= sizes.wideBreakpoint && height >= sizes.shortBreakpoint;
}
