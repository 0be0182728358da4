import { Appearance } from 'react-native';

export interface WindowAppearance {
  locale: string;
  /** Null follows the system. */
  colorScheme: 'light' | 'dark' | null;
}

/** Matches the system's own surfaces, such as the keyboard, to the app. */
export function applyWindowAppearance({ colorScheme }: WindowAppearance): void {
  Appearance.setColorScheme(colorScheme ?? 'unspecified');
}
