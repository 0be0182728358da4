import type { FilterKind } from '@/domain/filters';
import type { HistoryPage, Publication, PublicationDetail } from '@/domain/history-api';
import { type Queryable, queryRow } from '@/server/database/pool';
import { ApiError } from '@/server/http/api-error';

const PAGE_SIZE = 30;

const PUBLICATION_COLUMNS = `version, published_at AS "publishedAt", admin_email AS "adminEmail",
  kind, source_version AS "sourceVersion", hymn_counts AS counts, sample_hymns AS "sampleHymns",
  coalesce(board_change #>> '{after,name}', board_change #>> '{before,name}') AS "boardName"`;

export async function readHistoryPage(
  database: Queryable,
  { before, hymnId }: { before?: number; hymnId?: string }
): Promise<HistoryPage> {
  const { rows } = await database.query<Publication>(
    `SELECT ${PUBLICATION_COLUMNS} FROM publications
     WHERE ($1::int IS NULL OR version < $1)
       AND ($2::text IS NULL OR version IN (
         SELECT version FROM hymns WHERE id = $2
         UNION
         SELECT unnest(ARRAY[version, replaced_version]) FROM hymn_revisions WHERE id = $2
       ))
     ORDER BY version DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [before, hymnId]
  );
  const firstOfNextPage = rows[PAGE_SIZE];
  return {
    publications: rows.slice(0, PAGE_SIZE),
    nextBefore: firstOfNextPage ? firstOfNextPage.version + 1 : null,
  };
}

export async function requirePublication(database: Queryable, version: number) {
  const { rows } = await database.query<Publication & Pick<PublicationDetail, 'filters' | 'board'>>(
    `SELECT ${PUBLICATION_COLUMNS}, filters_change AS filters, board_change AS board
     FROM publications WHERE version = $1`,
    [version]
  );
  if (!rows[0]) throw new ApiError(404, 'not_found');
  const { filters, board, ...publication } = rows[0];
  return { publication, filters, board };
}

/** Returns the name that a filter entry had when it was deleted. */
export async function readDeletedEntryName(database: Queryable, kind: FilterKind, id: string) {
  const { name } = await queryRow<{ name: string }>(
    database,
    `SELECT entry ->> 'name' AS name
     FROM publications, jsonb_array_elements(filters_change -> 'before' -> $1) AS entry
     WHERE entry ->> 'id' = $2
     ORDER BY version DESC LIMIT 1`,
    [kind, id]
  );
  return name;
}
