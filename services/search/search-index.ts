import { FOLD_VERSION, foldText } from '@/domain/fold';
import { insertRows } from '@/lib/sqlite/insert-rows';
import type { SqlDatabase, SqlExecutor } from '@/lib/sqlite/types';

interface IndexedHymn {
  rowId: number;
  title: string;
  lyrics: string;
  author: string | null;
  tune: string | null;
}

/** Increment when the tables below or their content change. */
const INDEX_FORMAT = 1;
const INDEX_VERSION = `${INDEX_FORMAT}.${FOLD_VERSION}`;
const REBUILD_BATCH_SIZE = 200;
const SEARCH_TABLES = ['search_headings', 'search_lyrics'];

// The tables store no text. Their input is already folded, so the tokenizer only splits on spaces.
const FTS_OPTIONS = "content = '', contentless_delete = 1, tokenize = 'ascii'";

/** Replaces the index with an empty one. */
export async function clearSearchIndex(transaction: SqlExecutor): Promise<void> {
  await transaction.executeScript(`
    DROP TABLE IF EXISTS search_headings;
    DROP TABLE IF EXISTS search_lyrics;
    CREATE VIRTUAL TABLE search_headings USING fts5(title, author, tune, ${FTS_OPTIONS});
    CREATE VIRTUAL TABLE search_lyrics USING fts5(lyrics, ${FTS_OPTIONS});
  `);
}

/** `hymns` should ascend by row id: FTS5 writes a new segment each time that one decreases. */
export async function addToSearchIndex(
  transaction: SqlExecutor,
  hymns: IndexedHymn[]
): Promise<void> {
  const headingRows = hymns.map(({ rowId, title, author, tune }) => ({
    rowid: rowId,
    title: foldText(title),
    author: foldText(author ?? ''),
    tune: foldText(tune ?? ''),
  }));
  const lyricsRows = hymns.map(({ rowId, lyrics }) => ({ rowid: rowId, lyrics: foldText(lyrics) }));
  await insertRows(transaction, 'search_headings', headingRows);
  await insertRows(transaction, 'search_lyrics', lyricsRows);
}

export async function removeFromSearchIndex(
  transaction: SqlExecutor,
  rowIds: number[]
): Promise<void> {
  for (const table of SEARCH_TABLES) {
    await transaction.runStatement(
      `DELETE FROM ${table} WHERE rowid IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(rowIds)]
    );
  }
}

/** Merges the segments that a bulk load leaves, each of which costs a seek per queried word. */
export async function optimizeSearchIndex(transaction: SqlExecutor): Promise<void> {
  for (const table of SEARCH_TABLES) {
    await transaction.runStatement(`INSERT INTO ${table} (${table}) VALUES ('optimize')`);
  }
}

async function rebuildSearchIndex(transaction: SqlExecutor): Promise<void> {
  await clearSearchIndex(transaction);
  let lastRowId: number | undefined = Number.MIN_SAFE_INTEGER;
  while (lastRowId !== undefined) {
    const hymns: (IndexedHymn & { firstLine: string })[] = await transaction.queryRows(
      `SELECT row_id AS rowId, title, first_line AS firstLine, author, tune, lyrics
       FROM hymns WHERE row_id > ? ORDER BY row_id LIMIT ?`,
      [lastRowId, REBUILD_BATCH_SIZE]
    );
    const keys = hymns.map(({ rowId, title, firstLine, tune }) => [
      rowId,
      foldText(title),
      foldText(firstLine),
      foldText(tune ?? '') || null,
    ]);
    await transaction.runStatement(
      `UPDATE hymns
       SET title_key = value ->> 1, first_line_key = value ->> 2, tune_key = value ->> 3
       FROM json_each(?) WHERE row_id = value ->> 0`,
      [JSON.stringify(keys)]
    );
    await addToSearchIndex(transaction, hymns);
    lastRowId = hymns.at(-1)?.rowId;
  }
  await optimizeSearchIndex(transaction);
}

async function readIndexVersion(database: SqlExecutor): Promise<string | undefined> {
  const tables = await database.queryRows("SELECT 1 FROM sqlite_schema WHERE name = 'search_meta'");
  if (tables.length === 0) return undefined;
  const [meta] = await database.queryRows<{ version: string }>('SELECT version FROM search_meta');
  return meta?.version;
}

/** Creates the index, or rebuilds it and the hymns' folded keys if another version wrote them. */
export async function ensureSearchIndex(database: SqlDatabase): Promise<void> {
  if ((await readIndexVersion(database)) === INDEX_VERSION) return;
  await database.runTransaction(async (transaction) => {
    await rebuildSearchIndex(transaction);
    await transaction.executeScript(
      'CREATE TABLE IF NOT EXISTS search_meta (version TEXT NOT NULL); DELETE FROM search_meta'
    );
    await transaction.runStatement('INSERT INTO search_meta VALUES (?)', [INDEX_VERSION]);
  });
}
