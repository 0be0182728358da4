import { useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { ScreenSlot } from './ScreenSlot';

/** In a browser, the navigator only covers the other tabs, which leaves them within reach of Tab. */
export function TabScene({ routeKey, children }: PropsWithChildren<{ routeKey: string }>) {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return <ScreenSlot isHidden={Platform.OS === 'web' && !isSelected}>{children}</ScreenSlot>;
}
