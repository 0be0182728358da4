import pg from 'pg';
import { FILTER_KINDS, type FilterKind, type Filters, type Songbook } from '@/domain/filters';
import type { Queryable } from '@/server/database/pool';
import { ApiError } from '@/server/http/api-error';
import { diffFilters, type EntryChange, indexEntries } from './filter-diff';
import { countHymnsByEntry, readFilters } from './filters';
import type { PublishTransaction } from './publish';

const EXCLUSION_VIOLATION = '23P01';

const UPSERT_STATEMENTS: Record<FilterKind, string> = {
  languages: `
    INSERT INTO languages (id, name, sort_order, tag)
    SELECT * FROM jsonb_to_recordset($1) AS input (id text, name text, "order" int, tag text)
    ON CONFLICT (id) DO UPDATE
    SET name = excluded.name, sort_order = excluded.sort_order, tag = excluded.tag`,
  categories: `
    INSERT INTO categories (id, name, sort_order)
    SELECT * FROM jsonb_to_recordset($1) AS input (id text, name text, "order" int)
    ON CONFLICT (id) DO UPDATE SET name = excluded.name, sort_order = excluded.sort_order`,
  songbooks: `
    INSERT INTO songbooks (id, name, sort_order, abbr, language_id)
    SELECT * FROM jsonb_to_recordset($1)
      AS input (id text, name text, "order" int, abbr text, "languageId" text)
    ON CONFLICT (id) DO UPDATE
    SET name = excluded.name, sort_order = excluded.sort_order, abbr = excluded.abbr,
      language_id = excluded.language_id`,
};

async function assertDeletedEntriesUnused(database: Queryable, changes: EntryChange[]) {
  for (const kind of FILTER_KINDS) {
    const deletions = changes.filter((change) => change.kind === kind && !change.after);
    if (deletions.length === 0) continue;
    const hymnCounts = await countHymnsByEntry(database, kind);
    for (const { id, name } of deletions) {
      const count = hymnCounts.get(id);
      if (count) throw new ApiError(409, 'filter_in_use', { field: kind, params: { count, name } });
    }
  }
}

/** Returns the songbooks of `after`. A default language that the write deletes becomes null. */
function resolveSongbookLanguages(before: Filters, after: Filters): Songbook[] {
  const previousLanguages = indexEntries(before.languages);
  const languages = indexEntries(after.languages);
  return after.songbooks.map((songbook, index) => {
    if (songbook.languageId === null || languages.has(songbook.languageId)) return songbook;
    if (previousLanguages.has(songbook.languageId)) return { ...songbook, languageId: null };
    throw new ApiError(400, 'unknown_reference', { field: `songbooks.${index}.languageId` });
  });
}

async function replaceList(database: Queryable, kind: FilterKind, entries: { id: string }[]) {
  try {
    await database.query(
      `WITH deleted AS (DELETE FROM ${kind} WHERE id <> ALL($2)) ${UPSERT_STATEMENTS[kind]}`,
      [JSON.stringify(entries), entries.map((entry) => entry.id)]
    );
  } catch (error) {
    // PostgreSQL's lower() equates a few names that JavaScript's does not, such as "İ" and "I".
    if (error instanceof pg.DatabaseError && error.code === EXCLUSION_VIOLATION) {
      throw new ApiError(400, 'duplicate_name', { field: kind });
    }
    throw error;
  }
}

/** Replaces the three lists with `filters`. It refuses to delete an entry that a hymn uses. */
export async function writeFilters(
  transaction: PublishTransaction,
  filters: Filters
): Promise<void> {
  const { client } = transaction;
  const storedFilters = await readFilters(client);
  const changes = diffFilters(storedFilters, filters);
  if (changes.length === 0) return;

  await assertDeletedEntriesUnused(client, changes);
  await replaceList(client, 'languages', filters.languages);
  await replaceList(client, 'categories', filters.categories);
  await replaceList(client, 'songbooks', resolveSongbookLanguages(storedFilters, filters));
  transaction.filtersChange = {
    before: transaction.filtersChange?.before ?? storedFilters,
    after: await readFilters(client),
  };
}
