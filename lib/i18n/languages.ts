/** Each interface language under its own name. */
export const INTERFACE_LANGUAGES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
};

interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

/**
 * Returns the locale for the language `setting`, or for the device's first supported language if
 * `setting` is not one. It keeps the device's region, which decides date and time formats.
 */
export function resolveLocale(setting: string, deviceLocales: DeviceLocale[]): string {
  const candidates = [setting, ...deviceLocales.map((locale) => locale.languageCode)];
  const language = candidates.find((code) => code && code in INTERFACE_LANGUAGES) ?? 'en';
  const region = deviceLocales.find((locale) => locale.languageCode === language)?.regionCode;
  return region ? `${language}-${region}` : language;
}
