import type { CorpusSongbook } from '@/bench/support/types';
import type { Hymn } from '@/domain/hymn';
import type { Library } from '@/lib/api/library-api';
import type { SqlDatabase } from '@/lib/sqlite/types';
import { openHymnDatabase } from '@/services/database/open-hymn-database';
import { replaceLibraryCopy } from '@/services/sync/library-copy';
import { createMemoryDriver } from './sqlite';

const META = { version: 1, updatedAt: 1_700_000_000_000 };

function buildFilterEntries(names: string[]) {
  return [...new Set(names)].map((name, order) => ({ id: name, name, order }));
}

function buildHymns({ songbook, hymns }: CorpusSongbook): Hymn[] {
  return hymns.map(({ categories, ...fields }) => ({
    id: `${songbook.abbr}-${fields.number}`,
    songbookId: songbook.abbr,
    languageId: songbook.language,
    categoryIds: [...new Set(categories)],
    author: null,
    tune: null,
    meter: null,
    copyright: null,
    audioUrl: null,
    youtubeUrl: null,
    updatedBy: 'import',
    ...META,
    ...fields,
  }));
}

/**
 * Ids are predictable: a hymn's is "SB-12", a songbook's is its abbreviation, and a language's or
 * category's is its name.
 */
export function buildLibrary(corpus: CorpusSongbook[]): Library {
  const songbooks = corpus.map((file) => file.songbook);
  const hymns = corpus.flatMap(buildHymns);
  const filters = {
    languages: buildFilterEntries(songbooks.map((songbook) => songbook.language)).map((entry) => ({
      ...entry,
      tag: songbooks.find((songbook) => songbook.language === entry.name)?.languageTag ?? null,
    })),
    categories: buildFilterEntries(hymns.flatMap((hymn) => hymn.categoryIds)),
    songbooks: songbooks.map(({ name, abbr, language }, order) => ({
      id: abbr,
      name,
      abbr,
      languageId: language,
      order,
    })),
  };
  return { meta: META, hymns, filters, boards: [] };
}

/** Returns a migrated, indexed in-memory database that holds `buildLibrary(corpus)`. */
export async function openCorpusDatabase(corpus: CorpusSongbook[]): Promise<SqlDatabase> {
  const { database } = await openHymnDatabase(createMemoryDriver());
  await replaceLibraryCopy(database, buildLibrary(corpus));
  return database;
}
