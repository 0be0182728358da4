import { readFileSync } from 'node:fs';
import { createInstance } from 'i18next';
import { ERROR_MESSAGES } from '@/domain/errors';
import { IMPORT_MESSAGES } from '@/domain/import-api';
import { LABEL_WORDS } from '@/domain/stanza-vocabulary';
import { INTERFACE_LANGUAGES, resolveLocale } from '@/lib/i18n/languages';
import { SYNC_ERROR_CODES } from '@/services/sync/sync-errors';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** These codes show `sync.offline`, so they have no message of their own. */
const OFFLINE_SYNC_CODES = ['unreachable', 'timeout'];

function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`)
  );
}

/** Returns the messages of `language` by dot-separated key. */
function readMessages(language) {
  const fileUrl = new URL(`../../../locales/${language}.json`, import.meta.url);
  return Object.fromEntries(flattenEntries(JSON.parse(readFileSync(fileUrl, 'utf8'))));
}

/** Maps each plural form to `_other`, the one form that every language has. */
function normalizeKey(key) {
  return key.replace(PLURAL_SUFFIX, '_other');
}

function findMissingKeys(keys, messages) {
  return keys.filter((key) => !messages[key]);
}

function listPlaceholders(message) {
  return (message.match(/{{.*?}}/g) ?? []).sort().join(' ');
}

const englishMessages = readMessages('en');
const englishKeys = [...new Set(Object.keys(englishMessages).map(normalizeKey))];

describe.each(Object.keys(INTERFACE_LANGUAGES))('locale %s', (language) => {
  const messages = readMessages(language);
  const keys = Object.keys(messages);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

  function expandPluralKeys(categories) {
    return englishKeys.flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? categories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key
    );
  }

  test('has every English key, in every plural form of the language', () => {
    expect(findMissingKeys(expandPluralKeys(pluralCategories), messages)).toEqual([]);
  });

  test('has no surplus key', () => {
    // i18next accepts `_zero` in every language.
    const allowedKeys = new Set(expandPluralKeys([...pluralCategories, 'zero']));
    expect(keys.filter((key) => !allowedKeys.has(key))).toEqual([]);
  });

  test('has the same placeholders as English', () => {
    const mismatchedKeys = keys.filter((key) => {
      const englishMessage = englishMessages[key] ?? englishMessages[normalizeKey(key)] ?? '';
      return listPlaceholders(messages[key]) !== listPlaceholders(englishMessage);
    });
    expect(mismatchedKeys).toEqual([]);
  });

  test('quotes a recognized chorus label in the lyrics hint', () => {
    const [, label] = messages['editor.lyricsHint'].match(/[“„«]\s*(\p{L}+)/u);
    expect(LABEL_WORDS.chorus).toContain(label.toLowerCase());
  });
});

test.each([
  ['es', '0 himnos'],
  ['fr', '0 cantique'],
  ['de', '0 Lieder'],
  ['pt', '0 hinos'],
])('locale %s formats a count of 0 as "%s"', async (language, expected) => {
  const translate = await createInstance().init({
    lng: language,
    resources: { [language]: { translation: readMessages(language) } },
  });
  expect(translate('common.hymnCount', { count: 0 })).toBe(expected);
});

test.each([
  ['errors', Object.keys(ERROR_MESSAGES)],
  ['import.messages', Object.keys(IMPORT_MESSAGES)],
  ['sync.errors', SYNC_ERROR_CODES.filter((code) => !OFFLINE_SYNC_CODES.includes(code))],
])('English has a message under %s for every code', (prefix, codes) => {
  const baseKeys = new Set(englishKeys.map((key) => key.replace(PLURAL_SUFFIX, '')));
  expect(codes.filter((code) => !baseKeys.has(`${prefix}.${code}`))).toEqual([]);
});

describe('resolveLocale', () => {
  const brazilianPortuguese = { languageCode: 'pt', regionCode: 'BR' };
  const swissGerman = { languageCode: 'de', regionCode: 'CH' };
  const korean = { languageCode: 'ko', regionCode: 'KR' };

  test('uses the first supported device locale for the "system" setting', () => {
    expect(resolveLocale('system', [korean, swissGerman, brazilianPortuguese])).toBe('de-CH');
  });

  test('prefers the setting to the device language', () => {
    expect(resolveLocale('fr', [swissGerman])).toBe('fr');
  });

  test('takes the region from the device locale that matches the setting', () => {
    expect(resolveLocale('pt', [swissGerman, brazilianPortuguese])).toBe('pt-BR');
  });

  test('omits a null region code', () => {
    expect(resolveLocale('system', [{ languageCode: 'es', regionCode: null }])).toBe('es');
  });

  test('skips a device locale with a null language code', () => {
    const unknownLocale = { languageCode: null, regionCode: 'US' };
    expect(resolveLocale('system', [unknownLocale, swissGerman])).toBe('de-CH');
  });

  test('falls back to English if no device language is supported', () => {
    expect(resolveLocale('system', [korean])).toBe('en');
  });
});
