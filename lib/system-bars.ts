import { setVisibilityAsync } from 'expo-navigation-bar';
import { setStatusBarHidden } from 'expo-status-bar';
import { Platform } from 'react-native';

export function setSystemBarsHidden(isHidden: boolean): void {
  setStatusBarHidden(isHidden, 'fade');
  if (Platform.OS !== 'android') return;
  // It rejects if the activity is already gone, when there is no bar left to change.
  setVisibilityAsync(isHidden ? 'hidden' : 'visible').catch(() => {});
}
