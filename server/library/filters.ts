import type { FilterKind, Filters } from '@/domain/filters';
import { type Queryable, queryRow } from '@/server/database/pool';

const REFERENCE_EXPRESSIONS: Record<FilterKind, string> = {
  languages: 'language_id',
  categories: 'unnest(category_ids)',
  songbooks: 'songbook_id',
};

function buildListQuery(kind: FilterKind, columns: string): string {
  return `(
    SELECT coalesce(json_agg(entry ORDER BY "order", id), '[]')
    FROM (SELECT ${columns}, sort_order AS "order" FROM ${kind}) AS entry
  ) AS ${kind}`;
}

export function readFilters(database: Queryable): Promise<Filters> {
  return queryRow<Filters>(
    database,
    `SELECT ${buildListQuery('languages', 'id, name, tag')},
       ${buildListQuery('categories', 'id, name')},
       ${buildListQuery('songbooks', 'id, name, abbr, language_id AS "languageId"')}`
  );
}

/** Returns the elements of `ids` that name no stored entry. */
export async function findUnknownIds(
  database: Queryable,
  kind: FilterKind,
  ids: string[]
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT unnest($1::text[]) AS id EXCEPT SELECT id FROM ${kind} WHERE id = ANY($1)`,
    [ids]
  );
  return rows.map((row) => row.id);
}

/** Returns the count of hymns that use each entry, by entry id. Unused entries are absent. */
export async function countHymnsByEntry(
  database: Queryable,
  kind: FilterKind
): Promise<Map<string, number>> {
  const { rows } = await database.query<[string, number]>({
    text: `SELECT entry_id, count(*)
           FROM (SELECT ${REFERENCE_EXPRESSIONS[kind]} AS entry_id FROM hymns) AS used
           GROUP BY entry_id`,
    rowMode: 'array',
  });
  return new Map(rows);
}
