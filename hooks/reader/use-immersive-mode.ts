import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useImmersiveState } from '@/contexts/ImmersiveContext';
import { useKeyActions } from '@/hooks/app/use-key-actions';
import { useHiddenSystemBars } from './use-hidden-system-bars';

/** Immersive mode ends on Escape, on Android's Back, and when the Reader loses the focus. */
export function useImmersiveMode(isFocused: boolean) {
  const [isImmersive, setIsImmersive] = useImmersiveState();
  useHiddenSystemBars(isImmersive);
  useKeyActions(isImmersive ? { Escape: () => setIsImmersive(false) } : {});

  useEffect(() => {
    if (isFocused) return () => setIsImmersive(false);
  }, [isFocused, setIsImmersive]);

  useEffect(() => {
    if (!isImmersive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsImmersive(false);
      return true;
    });
    return () => subscription.remove();
  }, [isImmersive, setIsImmersive]);

  return { isImmersive, setIsImmersive };
}
