import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Dimensions, View } from 'react-native';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

const appStateListeners = new Set<(status: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

// FlashList renders no row until it has measured itself.
jest.mocked(View.prototype.measureLayout).mockImplementation((_ancestor, onSuccess) => {
  onSuccess(0, 0, PHONE_WINDOW.width, 56);
});

export function setAppState(status: AppStateStatus): Promise<void> {
  return act(async () => {
    for (const listener of appStateListeners) listener(status);
  });
}

export function setWindowSize(size: typeof PHONE_WINDOW): void {
  act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));
}
