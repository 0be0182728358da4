import { randomUUID } from 'node:crypto';
import {
  type Category,
  type Filters,
  getNameKey,
  type Language,
  MAX_ABBR_LENGTH,
  MAX_FILTER_NAME_LENGTH,
  type Songbook,
} from '@/domain/filters';
import {
  findLanguageTag,
  getLanguageName,
  normalizeLanguageTag,
} from '@/server/import/language-names';
import type { SongbookFields } from './field-schemas';

type LanguageFields = Pick<SongbookFields, 'language' | 'languageTag'>;

/** A stored list, and the entries that the import may add to it. */
function createDraftList<Entry extends Category>(storedEntries: Entry[]) {
  const entriesByName = new Map(storedEntries.map((entry) => [getNameKey(entry.name), entry]));
  const entriesById = new Map(storedEntries.map((entry) => [entry.id, entry]));
  const newEntries: Entry[] = [];
  const firstOrder = (storedEntries.at(-1)?.order ?? -1) + 1;
  return {
    newEntries,
    entriesById,
    findByName: (name: string) => entriesByName.get(getNameKey(name)),
    addEntry(fields: Omit<Entry, 'id' | 'order'>): Entry {
      const entry = { ...fields, id: randomUUID(), order: firstOrder + newEntries.length } as Entry;
      entriesByName.set(getNameKey(entry.name), entry);
      entriesById.set(entry.id, entry);
      newEntries.push(entry);
      return entry;
    },
  };
}

/** Resolves names to filter entries, drafting an entry for each name that is not stored. */
export function createFilterCatalog(stored: Filters) {
  const languages = createDraftList(stored.languages);
  const categories = createDraftList(stored.categories);
  const songbooks = createDraftList(stored.songbooks);
  const songbooksByAbbr = new Map(stored.songbooks.map((entry) => [getNameKey(entry.abbr), entry]));
  const languagesByTag = new Map(
    stored.languages.toReversed().map((entry) => [normalizeLanguageTag(entry.tag ?? ''), entry])
  );

  function resolveLanguageName(name: string, tag: string | null = null): Language {
    return (
      languages.findByName(name) ??
      languages.addEntry({ name, tag: tag ?? findLanguageTag(name) ?? null })
    );
  }

  function resolveLanguage({ language, languageTag }: LanguageFields): Language | undefined {
    if (language) return resolveLanguageName(language, languageTag);
    if (!languageTag) return undefined;
    return (
      languagesByTag.get(languageTag) ??
      resolveLanguageName(getLanguageName(languageTag), languageTag)
    );
  }

  function addSongbook(abbr: string, fields: SongbookFields): Songbook {
    const preferredName = fields.songbookName ?? abbr;
    const name = [preferredName, `${preferredName} (${abbr})`].find(
      (option) => option.length <= MAX_FILTER_NAME_LENGTH && !songbooks.findByName(option)
    );
    const languageId = resolveLanguage(fields)?.id ?? null;
    const songbook = songbooks.addEntry({ abbr, name: name ?? abbr, languageId });
    songbooksByAbbr.set(getNameKey(abbr), songbook);
    return songbook;
  }

  /** The abbreviation decides. Without one, a short name that is not stored serves as one. */
  function resolveSongbook(fields: SongbookFields): Songbook | undefined {
    const abbr = fields.songbook ?? fields.songbookName ?? '';
    const songbook =
      songbooksByAbbr.get(getNameKey(abbr)) ??
      (fields.songbook ? undefined : songbooks.findByName(abbr));
    if (songbook || !abbr || abbr.length > MAX_ABBR_LENGTH) return songbook;
    return addSongbook(abbr, fields);
  }

  return {
    lists: { languages, categories, songbooks },
    resolveLanguageName,
    resolveLanguage,
    resolveSongbook,
    resolveCategory: (name: string) => categories.findByName(name) ?? categories.addEntry({ name }),
  };
}

export type FilterCatalog = ReturnType<typeof createFilterCatalog>;
