import { EMPTY_FILTER_SELECTION } from '@/domain/filters';
import { createHttpClient } from '@/lib/api/http-client';
import { createObservable } from '@/lib/observable';
import type { SqlDatabase } from '@/lib/sqlite/types';
import { openHymnDatabase } from '@/services/database/open-hymn-database';
import { createPreferences, loadPreferences } from '@/services/preferences/preferences';
import { searchHymns } from '@/services/search/search-hymns';
import { createSyncService } from '@/services/sync/sync-service';
import { createMemoryStorage } from './memory-storage';
import { createMemoryDriver } from './sqlite';

/** Cover titles, lyrics, prefixes, misspellings, numbers and names in `sync-library.ts`. */
const SEARCH_QUERIES = ['lantern', 'quiet riv', 'lanturn', 'senor', '赞美', 'SB 2', '3', 'morning'];

/** Starts the app's data layer. Pass a device's `driver` and `storage` to restart that device. */
export async function startDevice(
  serverUrl: string,
  {
    driver = createMemoryDriver(),
    storage = createMemoryStorage(),
    httpClient = createHttpClient(serverUrl),
  } = {}
) {
  const { database } = await openHymnDatabase(driver);
  const preferences = createPreferences(storage);
  await loadPreferences(preferences);
  const network = createObservable(true);
  const sync = createSyncService({ database, httpClient, preferences, network });
  return { driver, storage, database, preferences, network, sync };
}

/** Returns everything in the stored copy but its row ids, and the results of several searches. */
export async function readCopy(database: SqlDatabase) {
  const readTable = (table: string) => database.queryRows(`SELECT * FROM ${table} ORDER BY 1`);
  const hymnRows = await database.queryRows<Record<string, unknown>>(
    `SELECT *, (SELECT group_concat(category_id) FROM hymn_categories WHERE hymn_row_id = row_id)
       AS category_ids
     FROM hymns ORDER BY id`
  );
  return {
    meta: await readTable('library_meta'),
    hymns: hymnRows.map((row) => ({ ...row, row_id: undefined })),
    categoryLinkCount: (await readTable('hymn_categories')).length,
    languages: await readTable('languages'),
    categories: await readTable('categories'),
    songbooks: await readTable('songbooks'),
    boards: await readTable('boards'),
    searches: await Promise.all(
      SEARCH_QUERIES.map((query) => searchHymns(database, query, EMPTY_FILTER_SELECTION))
    ),
  };
}

/** Returns the copy that a new device gets from a full download. */
export async function downloadFullCopy(serverUrl: string) {
  const { database, sync } = await startDevice(serverUrl);
  const result = await sync.syncNow();
  if (result !== 'ok') throw new Error(`The full download ended with "${result}".`);
  const copy = await readCopy(database);
  await database.deleteFile();
  return copy;
}
