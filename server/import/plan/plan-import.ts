import {
  type Category,
  FILTER_KINDS,
  type Filters,
  MAX_FILTER_ENTRIES,
  type Songbook,
} from '@/domain/filters';
import type { Queryable } from '@/server/database/pool';
import { mapInSlices, yieldIfDue } from '@/server/import/event-loop';
import { createMessage } from '@/server/import/messages';
import type { ImportSettings, SourceFile, SourceHymn, SourceSongbook } from '@/server/import/types';
import { readFilters } from '@/server/library/filters';
import { readHymns } from '@/server/library/hymns';
import { assignNumbers } from './assign-numbers';
import {
  type Candidate,
  createCandidate,
  findTargetSongbook,
  isValidCandidate,
  resolveProblem,
  selectLanguage,
  type ValidCandidate,
} from './candidates';
import { createFilterCatalog, type FilterCatalog } from './filter-catalog';
import { type HymnWrite, mergeHymn } from './merge-hymn';

export interface PlannedFile extends SourceFile {
  candidates: Candidate[];
  /** The songbook of a songbook file without hymns. */
  emptySongbook?: Songbook;
}

export interface ImportPlan {
  settings: ImportSettings;
  catalog: FilterCatalog;
  files: PlannedFile[];
  /** Has no entry for a hymn that is skipped or has an unresolved problem. */
  writes: Map<Candidate, HymnWrite>;
  storedFilters: Filters;
  newFilters: Filters;
}

/** A new songbook takes the language of its first hymn, unless the file gives it another. */
function getOwnSongbook({ language, languageTag, songbook }: SourceHymn): SourceSongbook {
  return { language, languageTag, ...songbook };
}

async function planFile(
  file: SourceFile,
  settings: ImportSettings,
  catalog: FilterCatalog
): Promise<PlannedFile> {
  const fileTarget = file.songbook && findTargetSongbook(file.songbook, settings, catalog);
  if (fileTarget && file.hymns.length === 0) {
    return {
      ...file,
      candidates: [],
      emptySongbook: fileTarget.songbook,
      problem: fileTarget.problem,
    };
  }
  const candidates = await mapInSlices(file.hymns, (hymn, index) =>
    createCandidate(
      `${file.key}-${index}`,
      { ...hymn, ...selectLanguage([hymn, file.songbook], settings) },
      fileTarget ?? findTargetSongbook(getOwnSongbook(hymn), settings, catalog)
    )
  );
  if (candidates.some(({ songbook }) => songbook)) return { ...file, candidates };
  // A missing songbook is reported once for the file rather than for each hymn.
  return { ...file, candidates: [], problem: file.problem ?? candidates[0]?.problem };
}

async function planWrites(
  candidates: ValidCandidate[],
  settings: ImportSettings,
  catalog: FilterCatalog
) {
  const writes = new Map<Candidate, HymnWrite>();
  for (const candidate of candidates) {
    const isAccepted =
      !candidate.problem || resolveProblem(candidate, settings).resolution === 'append';
    if (isAccepted && candidate.number !== null) {
      writes.set(candidate, mergeHymn(candidate, candidate.number, catalog));
    }
    await yieldIfDue();
  }
  return writes;
}

/** A book can bring 180 categories, and the order of their first use means nothing to a reader. */
function orderByName(categories: Category[]): Category[] {
  const firstOrder = categories[0]?.order ?? 0;
  const { compare } = new Intl.Collator('en');
  return categories
    .toSorted((left, right) => compare(left.name, right.name))
    .map((category, index) => ({ ...category, order: firstOrder + index }));
}

/** Returns the drafted entries that are in use, so that a skipped hymn creates none. */
function selectNewFilters(
  { lists }: FilterCatalog,
  files: PlannedFile[],
  hymns: HymnWrite[]
): Filters {
  const usedIds = new Set([
    ...hymns.flatMap((hymn) => [hymn.songbookId, hymn.languageId, ...hymn.categoryIds]),
    ...files.map(({ emptySongbook }) => emptySongbook?.id ?? null),
  ]);
  const isUsed = ({ id }: { id: string }) => usedIds.has(id);
  const songbooks = lists.songbooks.newEntries.filter(isUsed);
  for (const { languageId } of songbooks) usedIds.add(languageId);
  return {
    songbooks,
    languages: lists.languages.newEntries.filter(isUsed),
    categories: orderByName(lists.categories.newEntries.filter(isUsed)),
  };
}

/** Decides what importing `sourceFiles` would write. It writes nothing. */
export async function planImport(
  database: Queryable,
  sourceFiles: SourceFile[],
  settings: ImportSettings
): Promise<ImportPlan> {
  const storedFilters = await readFilters(database);
  const catalog = createFilterCatalog(storedFilters);
  const files: PlannedFile[] = [];
  for (const file of sourceFiles) files.push(await planFile(file, settings, catalog));

  const candidates = files.flatMap((file) => file.candidates).filter(isValidCandidate);
  const storedHymns = await readHymns(database, {
    ids: candidates.flatMap(({ fields }) => fields.id ?? []),
    songbookIds: [...new Set(candidates.map(({ songbook }) => songbook.id))],
  });
  await assignNumbers(candidates, storedHymns, settings);
  const writes = await planWrites(candidates, settings, catalog);
  const newFilters = selectNewFilters(catalog, files, [...writes.values()]);

  const lastFile = files.at(-1);
  const getListLength = (kind: keyof Filters) =>
    storedFilters[kind].length + newFilters[kind].length;
  if (lastFile && FILTER_KINDS.some((kind) => getListLength(kind) > MAX_FILTER_ENTRIES)) {
    lastFile.problem = createMessage('too_many_filters', { limit: MAX_FILTER_ENTRIES });
    lastFile.isOverLimit = true;
  }
  return { settings, catalog, files, writes, storedFilters, newFilters };
}
