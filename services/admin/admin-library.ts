import type { CatalogEntry } from '@/domain/admin-api';
import type { FilterKind, Filters, Songbook } from '@/domain/filters';
import { foldText } from '@/domain/fold';
import { formatHymnReference } from '@/domain/hymn';
import { findLowestFreeNumber } from '@/domain/numbering';

/** The server's hymns, without lyrics, and its filter lists. */
export interface AdminLibrary extends Filters {
  /** The lists are from this version or a later one. */
  versionTag: string;
  catalog: CatalogEntry[];
}

export interface SongbookHymn extends CatalogEntry {
  songbookAbbr: string;
}

/** Returns the hymns of `songbook`, by number. */
export function listSongbookHymns({ catalog }: AdminLibrary, songbook: Songbook): SongbookHymn[] {
  return catalog
    .filter((hymn) => hymn.songbookId === songbook.id)
    .map((hymn) => ({ ...hymn, songbookAbbr: songbook.abbr }))
    .sort((left, right) => left.number - right.number);
}

export function findFreeNumber({ catalog }: AdminLibrary, songbookId: string): number | null {
  return findLowestFreeNumber(
    catalog.filter((hymn) => hymn.songbookId === songbookId).map(({ number }) => number)
  );
}

/** Returns the number of hymns that use each entry of one filter list, by entry id. */
export function countFilterUsage({ catalog }: AdminLibrary, kind: FilterKind): Map<string, number> {
  const counts = new Map<string, number>();
  for (const hymn of catalog) {
    const usedIds = {
      songbooks: [hymn.songbookId],
      languages: [hymn.languageId],
      categories: hymn.categoryIds,
    };
    for (const id of usedIds[kind]) counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return counts;
}

export function filterByNumberOrTitle(hymns: SongbookHymn[], query: string): SongbookHymn[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return hymns;
  return hymns.filter(({ songbookAbbr, number, title }) =>
    foldText(`${formatHymnReference(songbookAbbr, number)} ${title}`).includes(foldedQuery)
  );
}
