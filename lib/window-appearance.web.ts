import type { WindowAppearance } from './window-appearance';

/** Matches scroll bars, form controls and the screen reader's voice to the app. */
export function applyWindowAppearance({ locale, colorScheme }: WindowAppearance): void {
  document.documentElement.lang = locale;
  document.documentElement.style.colorScheme = colorScheme ?? 'light dark';
}
