import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { i18next } from '@/lib/i18n/i18n';
import { resolveLocale } from '@/lib/i18n/languages';
import { applyWindowAppearance } from '@/lib/window-appearance';
import { useSettings } from './use-settings';

const COLOR_SCHEMES = { system: null, light: 'light', paper: 'light', dark: 'dark' } as const;

/** Applies the language and theme settings outside React. */
export function useWindowAppearance(): void {
  const { language, theme } = useSettings().settings;
  const locale = resolveLocale(language, useLocales());
  useLayoutEffect(() => {
    if (i18next.language !== locale) i18next.changeLanguage(locale);
    applyWindowAppearance({ locale, colorScheme: COLOR_SCHEMES[theme] });
  }, [locale, theme]);
}
