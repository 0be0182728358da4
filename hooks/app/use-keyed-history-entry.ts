import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * expo-router records the browser's first history entry without route keys, so going back to it
 * remounts the whole app. An empty update records it again. Delete this once the router keys it.
 */
export function useKeyedHistoryEntry(): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    // The router accepts updates only after its container has mounted.
    const timer = setTimeout(() => router.setParams({}));
    return () => clearTimeout(timer);
  }, []);
}
