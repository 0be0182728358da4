import type { Changes, Meta } from '@/domain/sync-api';
import { type Queryable, queryRow } from '@/server/database/pool';
import { ApiError } from '@/server/http/api-error';
import { readBoards } from './boards';
import { readFilters } from './filters';
import { readHymns } from './hymns';

/** A device parses the changes in one piece, whereas it streams the full download. */
const MAX_CHANGED_HYMNS = 2_000;

interface ChangeSummary {
  isPublished: boolean;
  hasFilterChanges: boolean;
  hasBoardChanges: boolean;
  hymnIds: string[];
}

/** Returns what differs between the version `since` and `meta`, the version of `snapshot`. */
export async function readChanges(snapshot: Queryable, since: Meta, meta: Meta): Promise<Changes> {
  const summary = await queryRow<ChangeSummary>(
    snapshot,
    `SELECT
       EXISTS (SELECT FROM publications WHERE version = $1 AND published_at = $2) AS "isPublished",
       EXISTS (SELECT FROM publications WHERE version > $1 AND filters_change IS NOT NULL)
         AS "hasFilterChanges",
       EXISTS (SELECT FROM publications WHERE version > $1 AND board_change IS NOT NULL)
         AS "hasBoardChanges",
       ARRAY(
         SELECT id::text FROM hymns WHERE version > $1
         UNION
         SELECT id FROM hymn_revisions WHERE replaced_version > $1 AND version <= $1
         LIMIT ${MAX_CHANGED_HYMNS + 1}
       ) AS "hymnIds"`,
    [since.version, since.updatedAt]
  );
  if (!summary.isPublished) throw new ApiError(410, 'version_unknown');
  if (summary.hymnIds.length > MAX_CHANGED_HYMNS) throw new ApiError(410, 'too_many_changes');

  const hymns = await readHymns(snapshot, { ids: summary.hymnIds });
  const existingIds = new Set(hymns.map((hymn) => hymn.id));
  return {
    meta,
    hymns,
    deletedHymnIds: summary.hymnIds.filter((id) => !existingIds.has(id)),
    filters: summary.hasFilterChanges ? await readFilters(snapshot) : null,
    boards: summary.hasBoardChanges ? await readBoards(snapshot) : null,
  };
}
