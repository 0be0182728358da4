import type { HymnChange } from '@/domain/history-api';
import type { Queryable } from '@/server/database/pool';
import { HYMN_COLUMNS } from '@/server/library/hymns';

interface ChangeSelection {
  hymnId?: string;
  offset?: number;
  limit?: number;
}

/**
 * Returns the hymns that the write `version` changed. The row that it wrote is still in `hymns`
 * unless a later write has moved it to `hymn_revisions`.
 */
export async function readHymnChanges(
  database: Queryable,
  version: number,
  { hymnId, offset, limit }: ChangeSelection = {}
): Promise<HymnChange[]> {
  const { rows } = await database.query<HymnChange>(
    `WITH states AS NOT MATERIALIZED (
       SELECT * FROM hymn_revisions UNION ALL SELECT NULL::int, * FROM hymns
     ),
     changed AS (
       SELECT DISTINCT ON (id) id, songbook_id, number FROM states
       WHERE $1 IN (version, replaced_version) AND ($2::text IS NULL OR id = $2)
       ORDER BY id, version DESC
     ),
     page AS (SELECT * FROM changed ORDER BY songbook_id, number, id OFFSET $3 LIMIT $4)
     SELECT id AS "hymnId",
       (SELECT to_json(hymn) FROM (
         SELECT ${HYMN_COLUMNS} FROM hymn_revisions WHERE id = page.id AND replaced_version = $1
       ) AS hymn) AS before,
       (SELECT to_json(hymn) FROM (
         SELECT ${HYMN_COLUMNS} FROM states WHERE id = page.id AND version = $1
       ) AS hymn) AS after,
       (SELECT version FROM hymns WHERE id = page.id) AS "currentVersion"
     FROM page
     ORDER BY songbook_id, number, id`,
    [version, hymnId, offset, limit]
  );
  return rows;
}
