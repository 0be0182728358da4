import { isDeepStrictEqual } from 'node:util';
import { FILTER_KINDS, type FilterKind, type Filters, filtersSchema } from '@/domain/filters';
import type { Queryable } from '@/server/database/pool';
import { ApiError } from '@/server/http/api-error';
import { type EntryChange, indexEntries } from '@/server/library/filter-diff';
import { writeFilters } from '@/server/library/filter-writes';
import { countHymnsByEntry, readFilters } from '@/server/library/filters';
import type { PublishTransaction } from '@/server/library/publish';

function createConflictError(name: string): ApiError {
  return new ApiError(409, 'revert_filters_changed', { params: { name } });
}

function revertList<Kind extends FilterKind>(kind: Kind, current: Filters, changes: EntryChange[]) {
  const entries = indexEntries(current[kind]);
  for (const { id, name, before, after } of changes.filter((change) => change.kind === kind)) {
    const entry = entries.get(id);
    if (!isDeepStrictEqual(entry, after) && !isDeepStrictEqual(entry, before)) {
      throw createConflictError(entry?.name ?? name);
    }
    if (before) entries.set(id, before);
    else entries.delete(id);
  }

  const list = [...entries.values()];
  // A later entry may have taken the name or the abbreviation of one that returns.
  const duplicateIndex = filtersSchema.shape[kind].safeParse(list).error?.issues[0]?.path[0];
  const duplicate = list[Number(duplicateIndex)];
  if (duplicate) throw createConflictError(duplicate.name);
  return list as Filters[Kind];
}

/** Undoes `changes` entry by entry, and leaves every other entry as it is now. */
export async function revertEntries(transaction: PublishTransaction, changes: EntryChange[]) {
  const current = await readFilters(transaction.client);
  const languages = revertList('languages', current, changes);
  const categories = revertList('categories', current, changes);
  const songbooks = revertList('songbooks', current, changes).map((songbook) => ({
    ...songbook,
    languageId: languages.find((language) => language.id === songbook.languageId)?.id ?? null,
  }));
  await writeFilters(transaction, { languages, categories, songbooks });
}

/** Returns the `additions` whose entries are as they were added, and that no hymn uses. */
export async function findUntouchedAdditions(database: Queryable, additions: EntryChange[]) {
  const current = await readFilters(database);
  const untouchedAdditions: EntryChange[] = [];
  for (const kind of FILTER_KINDS) {
    const entries = indexEntries(current[kind]);
    const hymnCounts = await countHymnsByEntry(database, kind);
    untouchedAdditions.push(
      ...additions
        .filter((addition) => addition.kind === kind && !hymnCounts.has(addition.id))
        .filter((addition) => isDeepStrictEqual(entries.get(addition.id), addition.after))
    );
  }
  return untouchedAdditions;
}
