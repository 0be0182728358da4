import { foldText } from '@/domain/fold';
import type { Hymn } from '@/domain/hymn';
import { getFirstLine } from '@/domain/stanzas';
import { insertRows } from '@/lib/sqlite/insert-rows';
import type { SqlExecutor } from '@/lib/sqlite/types';
import {
  addToSearchIndex,
  clearSearchIndex,
  removeFromSearchIndex,
} from '@/services/search/search-index';

// A batch is folded in one task on the main thread, so its size bounds the longest task.
const MAX_BATCH_HYMN_COUNT = 100;
const MAX_BATCH_LYRICS_LENGTH = 50_000;

type StoredHymn = Hymn & { rowId: number };

function* splitIntoBatches(hymns: Hymn[]): Generator<Hymn[]> {
  let batch: Hymn[] = [];
  let lyricsLength = 0;
  for (const hymn of hymns) {
    batch.push(hymn);
    lyricsLength += hymn.lyrics.length;
    if (batch.length === MAX_BATCH_HYMN_COUNT || lyricsLength >= MAX_BATCH_LYRICS_LENGTH) {
      yield batch;
      batch = [];
      lyricsLength = 0;
    }
  }
  if (batch.length > 0) yield batch;
}

function buildHymnRow(hymn: StoredHymn) {
  const firstLine = getFirstLine(hymn.lyrics);
  return {
    row_id: hymn.rowId,
    id: hymn.id,
    songbook_id: hymn.songbookId,
    number: hymn.number,
    title: hymn.title,
    language_id: hymn.languageId,
    title_key: foldText(hymn.title),
    first_line: firstLine,
    first_line_key: foldText(firstLine),
    tune_key: foldText(hymn.tune ?? '') || null,
    author: hymn.author,
    tune: hymn.tune,
    meter: hymn.meter,
    copyright: hymn.copyright,
    audio_url: hymn.audioUrl,
    youtube_url: hymn.youtubeUrl,
    lyrics: hymn.lyrics,
  };
}

function buildCategoryRows({ rowId, categoryIds }: StoredHymn) {
  return categoryIds.map((categoryId) => ({ hymn_row_id: rowId, category_id: categoryId }));
}

/** Inserts and indexes `hymns`. `onProgress` receives the fraction that is written. */
export async function insertHymns(
  transaction: SqlExecutor,
  hymns: Hymn[],
  onProgress?: (fraction: number) => void
): Promise<void> {
  const [lastRow] = await transaction.queryRows<{ rowId: number | null }>(
    'SELECT max(row_id) AS rowId FROM hymns'
  );
  let insertedCount = 0;
  for (const batch of splitIntoBatches(hymns)) {
    const firstRowId = (lastRow?.rowId ?? 0) + insertedCount + 1;
    const storedHymns = batch.map((hymn, index) => ({ ...hymn, rowId: firstRowId + index }));
    await insertRows(transaction, 'hymns', storedHymns.map(buildHymnRow));
    await insertRows(transaction, 'hymn_categories', storedHymns.flatMap(buildCategoryRows));
    await addToSearchIndex(transaction, storedHymns);
    insertedCount += batch.length;
    onProgress?.(insertedCount / hymns.length);
  }
}

/** Ignores the ids in `hymnIds` that are not stored. */
export async function deleteHymns(transaction: SqlExecutor, hymnIds: string[]): Promise<void> {
  const rows = await transaction.queryRows<{ rowId: number }>(
    'SELECT row_id AS rowId FROM hymns WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(hymnIds)]
  );
  const rowIds = rows.map((row) => row.rowId);
  const params = [JSON.stringify(rowIds)];
  await removeFromSearchIndex(transaction, rowIds);
  await transaction.runStatement(
    'DELETE FROM hymn_categories WHERE hymn_row_id IN (SELECT value FROM json_each(?))',
    params
  );
  await transaction.runStatement(
    'DELETE FROM hymns WHERE row_id IN (SELECT value FROM json_each(?))',
    params
  );
}

export async function deleteAllHymns(transaction: SqlExecutor): Promise<void> {
  await clearSearchIndex(transaction);
  await transaction.executeScript('DELETE FROM hymn_categories; DELETE FROM hymns');
}
