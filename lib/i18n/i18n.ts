// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import de from '@/locales/de.json';
import en from '@/locales/en.json';
import es from '@/locales/es.json';
import fr from '@/locales/fr.json';
import pt from '@/locales/pt.json';
import { resolveLocale } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

i18next.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    es: { translation: es },
    fr: { translation: fr },
    de: { translation: de },
    pt: { translation: pt },
  },
  lng: resolveLocale('system', getLocales()),
  fallbackLng: 'en',
  initAsync: false,
  // React renders interpolated values as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

export { i18next };
