import { foldText } from '@/domain/fold';

/** The language and script of a tag. A region does not make another language. */
const LANGUAGE_AND_SCRIPT = /^[a-z]{2,3}(?:-[a-z]{4})?(?![a-z])/i;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

const englishNames = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });
let tagsByName: Map<string, string> | undefined;

/** Returns "en" for "en-US" and "zh-Hant" for "zh-hant-TW", or undefined if `tag` is malformed. */
export function normalizeLanguageTag(tag = ''): string | undefined {
  return Intl.getCanonicalLocales(LANGUAGE_AND_SCRIPT.exec(tag)?.[0])[0];
}

export function getLanguageName(tag: string): string {
  const normalizedTag = normalizeLanguageTag(tag);
  return (normalizedTag && englishNames.of(normalizedTag)) ?? tag;
}

function indexTagsByName(): Map<string, string> {
  const codes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
  const tags = Intl.getCanonicalLocales(codes).filter((tag) => englishNames.of(tag));
  return new Map(
    tags.flatMap((tag) => {
      const nativeName = new Intl.DisplayNames([tag, 'en'], { type: 'language' }).of(tag) ?? tag;
      return [tag, nativeName, getLanguageName(tag)].map((name) => [foldText(name), tag]);
    })
  );
}

/** Returns "de" for "German", "Deutsch" or "de". Knows the languages of ISO 639-1. */
export function findLanguageTag(name: string): string | undefined {
  tagsByName ??= indexTagsByName();
  return tagsByName.get(foldText(name));
}
