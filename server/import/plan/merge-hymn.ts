import { randomUUID } from 'node:crypto';
import { CREDIT_FIELDS, type HymnInput } from '@/domain/hymn';
import type { ImportField } from '@/domain/import-api';
import type { ValidCandidate } from './candidates';
import type { FilterCatalog } from './filter-catalog';

/** The language of a new hymn if neither its file, the import nor its songbook names one. */
export const UNSPECIFIED_LANGUAGE = 'Unspecified';

const OPTIONAL_FIELDS = [...CREDIT_FIELDS, 'audioUrl', 'youtubeUrl'] as const;
const PLAIN_FIELDS = ['number', 'title', 'lyrics', ...OPTIONAL_FIELDS] as const;

export type HymnWrite = HymnInput & { id: string };

/** Returns the hymn to store: the file's fields, and the stored value of each that it lacks. */
export function mergeHymn(
  candidate: ValidCandidate,
  number: number,
  catalog: FilterCatalog
): HymnWrite {
  const { source, fields, songbook, stored } = candidate;
  const mergeField = (field: (typeof OPTIONAL_FIELDS)[number]) =>
    stored && source[field] === undefined ? stored[field] : fields[field];
  const categoryIds = fields.categories?.map((name) => catalog.resolveCategory(name).id);
  return {
    id: stored?.id ?? fields.id ?? randomUUID(),
    songbookId: songbook.id,
    number,
    title: fields.title ?? stored?.title ?? candidate.title,
    lyrics: fields.lyrics,
    languageId:
      catalog.resolveLanguage(fields)?.id ??
      stored?.languageId ??
      songbook.languageId ??
      catalog.resolveLanguageName(UNSPECIFIED_LANGUAGE).id,
    categoryIds: categoryIds ? [...new Set(categoryIds)].sort() : (stored?.categoryIds ?? []),
    author: mergeField('author'),
    tune: mergeField('tune'),
    meter: mergeField('meter'),
    copyright: mergeField('copyright'),
    audioUrl: mergeField('audioUrl'),
    youtubeUrl: mergeField('youtubeUrl'),
  };
}

export function listChangedFields(before: HymnInput, after: HymnInput): ImportField[] {
  const fields: ImportField[] = PLAIN_FIELDS.filter((field) => before[field] !== after[field]);
  if (before.songbookId !== after.songbookId) fields.push('songbook');
  if (before.languageId !== after.languageId) fields.push('language');
  if (before.categoryIds.join() !== after.categoryIds.join()) fields.push('categories');
  return fields;
}
