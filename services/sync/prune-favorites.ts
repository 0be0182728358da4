import type { SqlDatabase } from '@/lib/sqlite/types';
import type { Preferences } from '@/services/preferences/preferences';

/** Removes each favorite whose hymn is missing from a synced copy. */
export async function pruneFavorites(
  database: SqlDatabase,
  favorites: Preferences['favorites']
): Promise<void> {
  // library_meta has a row only when the copy is complete, so an unsynced database matches nothing.
  const rows = await database.queryRows<{ hymnId: string }>(
    `SELECT value AS hymnId FROM library_meta, json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM hymns WHERE hymns.id = value)`,
    [JSON.stringify(favorites.getSnapshot().map((favorite) => favorite.hymnId))]
  );
  if (rows.length === 0) return;
  const missingIds = new Set(rows.map((row) => row.hymnId));
  await favorites.updateValue((stored) => stored.filter(({ hymnId }) => !missingIds.has(hymnId)));
}
