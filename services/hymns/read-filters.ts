import type { Category, FilterKind, Filters, Language, Songbook } from '@/domain/filters';
import type { SqlExecutor } from '@/lib/sqlite/types';

export async function readFilters(database: SqlExecutor): Promise<Filters> {
  const selectEntries = <Entry>(table: FilterKind, columns: string) =>
    database.queryRows<Entry>(
      `SELECT ${columns}, sort_order AS "order" FROM ${table} ORDER BY sort_order, id`
    );
  const [languages, categories, songbooks] = await Promise.all([
    selectEntries<Language>('languages', 'id, name, tag'),
    selectEntries<Category>('categories', 'id, name'),
    selectEntries<Songbook>('songbooks', 'id, name, abbr, language_id AS languageId'),
  ]);
  return { languages, categories, songbooks };
}

const USAGE_QUERIES: Record<FilterKind, string> = {
  songbooks: 'SELECT songbook_id AS id, row_id FROM hymns',
  languages: 'SELECT language_id AS id, row_id FROM hymns',
  categories: 'SELECT category_id AS id, hymn_row_id AS row_id FROM hymn_categories',
};
const IN_SONGBOOK = 'WHERE row_id IN (SELECT row_id FROM hymns WHERE songbook_id = ?)';

/** Returns the entries of one list that hymns use, within `songbookId` unless it is null. */
export function listUsedFilterEntries(
  database: SqlExecutor,
  kind: FilterKind,
  songbookId: string | null
) {
  return database.queryRows<{ id: string; name: string; hymnCount: number }>(
    `SELECT entry.id, entry.name, usage.hymnCount
     FROM (
       SELECT id, count(*) AS hymnCount
       FROM (${USAGE_QUERIES[kind]}) ${songbookId === null ? '' : IN_SONGBOOK}
       GROUP BY id
     ) usage
     JOIN ${kind} entry ON entry.id = usage.id
     ORDER BY entry.sort_order, entry.id`,
    songbookId === null ? [] : [songbookId]
  );
}
