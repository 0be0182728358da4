import { foldText } from '@/domain/fold';
import { getAbbrKey } from '@/domain/hymn-reference';
import type { SqlDatabase } from '@/lib/sqlite/types';

interface NamedEntry {
  id: string;
  name: string;
}

/** The `Key` properties hold folded text. */
export interface FilterNames {
  songbooks: (NamedEntry & { nameKey: string; abbr: string; abbrKey: string })[];
  categories: (NamedEntry & { nameKey: string })[];
}

const cache = new WeakMap<SqlDatabase, { revision: number; names: FilterNames }>();

/** Names are not in the index, since renaming a songbook or category rewrites none of its hymns. */
export async function getFilterNames(database: SqlDatabase): Promise<FilterNames> {
  const revision = database.revision.getSnapshot();
  const cached = cache.get(database);
  if (cached?.revision === revision) return cached.names;

  const [songbooks, categories] = await Promise.all([
    database.queryRows<NamedEntry & { abbr: string }>('SELECT id, name, abbr FROM songbooks'),
    database.queryRows<NamedEntry>('SELECT id, name FROM categories ORDER BY sort_order, id'),
  ]);
  const names = {
    songbooks: songbooks.map((songbook) => ({
      ...songbook,
      nameKey: foldText(songbook.name),
      abbrKey: getAbbrKey(songbook.abbr),
    })),
    categories: categories.map((category) => ({ ...category, nameKey: foldText(category.name) })),
  };
  cache.set(database, { revision, names });
  return names;
}
