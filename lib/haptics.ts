import { selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  // It rejects on devices without a vibration motor.
  selectionAsync().catch(() => {});
}
