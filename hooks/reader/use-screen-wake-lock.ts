import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

// A browser may refuse the lock, as in battery saver mode. Reading works without it.
const ignoreRefusal = () => {};

/** Keeps the display on while the current screen has the focus. */
export function useScreenWakeLock(isEnabled: boolean): void {
  const tag = useId();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isEnabled || !isFocused) return;
    let activation = activateKeepAwakeAsync(tag).catch(ignoreRefusal);
    // Browsers release the lock whenever the page is hidden.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') activation = activateKeepAwakeAsync(tag).catch(ignoreRefusal);
    });
    return () => {
      subscription.remove();
      activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
    };
  }, [isEnabled, isFocused, tag]);
}
