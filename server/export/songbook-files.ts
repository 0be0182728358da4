import type { Pool } from 'pg';
import type { Filters, Songbook } from '@/domain/filters';
import type { Hymn } from '@/domain/hymn';
import { readSnapshot } from '@/server/database/pool';
import { indexEntries } from '@/server/library/filter-diff';
import { readFilters } from '@/server/library/filters';
import { readHymns } from '@/server/library/hymns';

function createNameResolver(filters: Filters) {
  const languages = new Map(filters.languages.map((language) => [language.id, language]));
  const categories = indexEntries(filters.categories);

  function describeLanguage(id: string | null) {
    const language = languages.get(id ?? '');
    return { language: language?.name ?? null, languageTag: language?.tag ?? null };
  }

  function describeHymn(hymn: Hymn) {
    const { id, number, title, lyrics, author, tune, meter, copyright, audioUrl, youtubeUrl } =
      hymn;
    const categoryNames = hymn.categoryIds
      .flatMap((categoryId) => categories.get(categoryId) ?? [])
      .map(({ name }) => name)
      .sort();
    const details = { author, tune, meter, copyright, audioUrl, youtubeUrl };
    return {
      id,
      number,
      title,
      lyrics,
      categories: categoryNames,
      ...describeLanguage(hymn.languageId),
      ...details,
    };
  }

  return function describeSongbook(songbook: Songbook, hymns: Hymn[]) {
    const { name, abbr, languageId } = songbook;
    return {
      songbook: { name, abbr, ...describeLanguage(languageId) },
      hymns: hymns.map(describeHymn),
    };
  };
}

/** The content of a songbook file: a songbook and its hymns, with names in place of filter ids. */
export type SongbookFile = ReturnType<ReturnType<typeof createNameResolver>>;

/** Returns the songbooks that `isSelected` accepts, in their order, all from one version. */
export function readSongbookFiles(
  pool: Pool,
  isSelected: (songbook: Songbook) => boolean
): Promise<SongbookFile[]> {
  return readSnapshot(pool, async (client) => {
    const filters = await readFilters(client);
    const describeSongbook = createNameResolver(filters);
    const files: SongbookFile[] = [];
    for (const songbook of filters.songbooks.filter(isSelected)) {
      files.push(
        describeSongbook(songbook, await readHymns(client, { songbookIds: [songbook.id] }))
      );
    }
    return files;
  });
}
