import type { Clause } from './close-clauses';
import { bindFilterConditions, type HymnRow, queryHymnRows, type SearchScope } from './hymn-rows';

export interface Candidate extends HymnRow {
  author: string | null;
  tune: string | null;
  lyrics: string;
}

/** The row ids that match one clause in each table, as JSON arrays. */
interface Postings {
  headings: string;
  lyrics: string;
}

const MIN_SCORE_FRACTION = 0.6;
/** Stands in for the library's size in a clause's inverse document frequency. */
const NOMINAL_HYMN_COUNT = 10_000;

function queryPostings({ database, selection }: SearchScope, clauses: Clause[]) {
  const params = [JSON.stringify(clauses.map(({ expression }) => expression))];
  const conditions = bindFilterConditions(selection, params).join(' AND ');
  const filter = conditions && `CROSS JOIN hymns ON row_id = hit.rowid AND ${conditions}`;
  return database.queryRows<Postings>(
    `SELECT
       (SELECT json_group_array(hit.rowid) FROM search_headings(value) AS hit ${filter}) AS headings,
       (SELECT json_group_array(hit.rowid) FROM search_lyrics(value) AS hit ${filter}) AS lyrics
     FROM json_each(?1) ORDER BY key`,
    params
  );
}

/** bm25() is unsuitable: its statistics still count the rows deleted from a contentless table. */
function sumScores(clauses: Clause[], postings: Postings[], table: keyof Postings) {
  const scoresByRowId = new Map<number, number>();
  clauses.forEach(({ weight }, index) => {
    const rowIds: number[] = JSON.parse(postings[index]?.[table] ?? '[]');
    const score = weight * Math.log(1 + NOMINAL_HYMN_COUNT / rowIds.length);
    for (const rowId of rowIds) scoresByRowId.set(rowId, (scoresByRowId.get(rowId) ?? 0) + score);
  });
  return scoresByRowId;
}

/** Returns the hymns in `scope` that match the rarest and the most of `clauses`. */
export async function findCandidates(
  scope: SearchScope,
  clauses: Clause[],
  limit: number
): Promise<Candidate[]> {
  const postings = await queryPostings(scope, clauses);
  const scoresByRowId = sumScores(clauses, postings, 'lyrics');
  sumScores(clauses, postings, 'headings').forEach((score, rowId) => {
    scoresByRowId.set(rowId, Math.max(score, scoresByRowId.get(rowId) ?? 0));
  });
  for (const { rowId } of scope.found) scoresByRowId.delete(rowId);
  if (scoresByRowId.size === 0) return [];

  // Ties at the cut-off are all kept, so that songbook order decides between them, not row id.
  const scores = Float64Array.from(scoresByRowId.values()).sort().reverse();
  const minScore = Math.max((scores[0] ?? 0) * MIN_SCORE_FRACTION, scores[limit - 1] ?? 0);
  const entries: [rowId: number, score: number][] = [];
  scoresByRowId.forEach((score, rowId) => {
    if (score >= minScore) entries.push([rowId, score]);
  });
  return queryHymnRows<Candidate>(scope, {
    source: 'SELECT value ->> 0 AS row_id, value ->> 1 AS score FROM json_each(?1)',
    extraColumns: ['author', 'tune', 'lyrics'],
    sortKeys: ['score DESC'],
    params: [JSON.stringify(entries)],
    limit,
  });
}
