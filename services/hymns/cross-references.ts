import type { SqlExecutor } from '@/lib/sqlite/types';
import { type HymnSummary, SUMMARY_COLUMNS } from './hymn-summary';
import { listHymnsByNumber } from './list-hymns';

const MAX_RELATED_HYMNS = 10;
const MAX_SAME_TUNE_HYMNS = 30;

/** Selects the hymns in `scope` whose numbers are nearest to that of `origin`, on both sides. */
function selectNearestHymns(index: string, scope: string): string {
  const selectSide = (comparison: string, order: string) => `
    SELECT * FROM (
      SELECT row_id, 0 FROM hymns INDEXED BY ${index}
      WHERE (${scope}) = (SELECT ${scope} FROM origin) AND number ${comparison} (SELECT number FROM origin)
      ORDER BY number ${order} LIMIT ${MAX_RELATED_HYMNS + 1}
    )`;
  return `${selectSide('<', 'DESC')} UNION ALL ${selectSide('>=', 'ASC')}`;
}

/**
 * Returns hymns that share a category or the language: most shared categories first, then same
 * language, same songbook and nearest number. Of the hymns that share only the language, just the
 * nearest can rank, so the query reads no others.
 */
export function listRelatedHymns(database: SqlExecutor, hymnId: string) {
  return database.queryRows<HymnSummary>(
    `WITH origin AS (SELECT row_id, songbook_id, language_id, number FROM hymns WHERE id = ?),
     matches (row_id, is_category_match) AS (
       SELECT other.hymn_row_id, 1
       FROM origin
       CROSS JOIN hymn_categories own ON own.hymn_row_id = origin.row_id
       CROSS JOIN hymn_categories other ON other.category_id = own.category_id
       UNION ALL ${selectNearestHymns('hymns_by_songbook', 'songbook_id, language_id')}
       UNION ALL ${selectNearestHymns('hymns_by_language', 'language_id')}
     ),
     candidates AS (SELECT row_id, sum(is_category_match) AS shared_count FROM matches GROUP BY row_id)
     SELECT ${SUMMARY_COLUMNS}
     FROM origin CROSS JOIN candidates
     CROSS JOIN hymns h ON h.row_id = candidates.row_id AND h.row_id <> origin.row_id
     JOIN songbooks s ON s.id = h.songbook_id
     ORDER BY shared_count DESC, h.language_id = origin.language_id DESC,
       h.songbook_id = origin.songbook_id DESC, abs(h.number - origin.number), s.sort_order, h.number
     LIMIT ${MAX_RELATED_HYMNS}`,
    [hymnId]
  );
}

function listSameTuneHymns(database: SqlExecutor, hymnId: string) {
  return database.queryRows<HymnSummary>(
    `SELECT ${SUMMARY_COLUMNS}
     FROM hymns origin
     CROSS JOIN hymns h ON h.tune_key = origin.tune_key AND h.row_id <> origin.row_id
     JOIN songbooks s ON s.id = h.songbook_id
     WHERE origin.id = ?
     ORDER BY h.songbook_id = origin.songbook_id DESC, s.sort_order, h.number
     LIMIT ${MAX_SAME_TUNE_HYMNS}`,
    [hymnId]
  );
}

/** Returns the lists at the foot of the Reader. */
export async function readCrossReferences(database: SqlExecutor, hymn: HymnSummary) {
  const [withNumber, sameTune, related] = await Promise.all([
    listHymnsByNumber(database, hymn.number),
    listSameTuneHymns(database, hymn.id),
    listRelatedHymns(database, hymn.id),
  ]);
  const sameNumber = withNumber.filter(({ songbookId }) => songbookId !== hymn.songbookId);
  return { sameNumber, sameTune, related };
}
