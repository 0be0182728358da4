import type { Category, Filters } from '@/domain/filters';
import type { Board } from '@/domain/setlist';
import { type Changes, formatVersionTag, type Meta } from '@/domain/sync-api';
import type { Library } from '@/lib/api/library-api';
import { insertRows } from '@/lib/sqlite/insert-rows';
import type { SqlDatabase, SqlExecutor, SqlValue } from '@/lib/sqlite/types';
import { optimizeSearchIndex } from '@/services/search/search-index';
import { deleteAllHymns, deleteHymns, insertHymns } from './hymn-rows';

async function replaceRows(
  transaction: SqlExecutor,
  table: string,
  rows: Record<string, SqlValue>[]
): Promise<void> {
  await transaction.runStatement(`DELETE FROM ${table}`);
  await insertRows(transaction, table, rows);
}

function buildFilterRow({ id, name, order }: Category) {
  return { id, name, sort_order: order };
}

async function writeFilters(transaction: SqlExecutor, filters: Filters): Promise<void> {
  const languageRows = filters.languages.map((language) => ({
    ...buildFilterRow(language),
    tag: language.tag,
  }));
  const songbookRows = filters.songbooks.map((songbook) => ({
    ...buildFilterRow(songbook),
    abbr: songbook.abbr,
    language_id: songbook.languageId,
  }));
  await replaceRows(transaction, 'languages', languageRows);
  await replaceRows(transaction, 'categories', filters.categories.map(buildFilterRow));
  await replaceRows(transaction, 'songbooks', songbookRows);
}

function writeBoards(transaction: SqlExecutor, boards: Board[]): Promise<void> {
  const rows = boards.map(({ id, name, date, entries, version }) => ({
    id,
    name,
    date,
    entries_json: JSON.stringify(entries),
    version,
  }));
  return replaceRows(transaction, 'boards', rows);
}

function writeMeta(transaction: SqlExecutor, { version, updatedAt }: Meta): Promise<void> {
  const row = { singleton: 1, version, updated_at: updatedAt };
  return replaceRows(transaction, 'library_meta', [row]);
}

/** Returns the version of the stored copy, or undefined before the first sync. */
export async function readStoredMeta(executor: SqlExecutor): Promise<Meta | undefined> {
  const [meta] = await executor.queryRows<Meta>(
    'SELECT version, updated_at AS updatedAt FROM library_meta'
  );
  return meta;
}

export function isSameVersion(storedMeta: Meta | undefined, meta: Meta): boolean {
  return storedMeta !== undefined && formatVersionTag(storedMeta) === formatVersionTag(meta);
}

export async function hasStoredHymns(executor: SqlExecutor): Promise<boolean> {
  return (await executor.queryRows('SELECT 1 FROM hymns LIMIT 1')).length > 0;
}

/** Replaces the stored copy and its version in one transaction. */
export function replaceLibraryCopy(
  database: SqlDatabase,
  library: Library,
  onProgress?: (fraction: number) => void
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteAllHymns(transaction);
    await insertHymns(transaction, library.hymns, onProgress);
    await optimizeSearchIndex(transaction);
    await writeFilters(transaction, library.filters);
    await writeBoards(transaction, library.boards);
    await writeMeta(transaction, library.meta);
  });
}

/**
 * Applies the `changes` since `baseMeta` in one transaction. Returns false, and writes nothing, if
 * the copy is no longer at `baseMeta`: another tab has synced, or a corrupt file was replaced.
 */
export function patchLibraryCopy(
  database: SqlDatabase,
  baseMeta: Meta,
  changes: Changes,
  onProgress?: (fraction: number) => void
): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    if (!isSameVersion(await readStoredMeta(transaction), baseMeta)) return false;
    const changedHymnIds = changes.hymns.map((hymn) => hymn.id);
    await deleteHymns(transaction, changes.deletedHymnIds.concat(changedHymnIds));
    await insertHymns(transaction, changes.hymns, onProgress);
    if (changes.filters) await writeFilters(transaction, changes.filters);
    if (changes.boards) await writeBoards(transaction, changes.boards);
    await writeMeta(transaction, changes.meta);
    return true;
  });
}
