import { EMPTY_FILTER_SELECTION } from '@/domain/filters';
import { foldText } from '@/domain/fold';
import {
  getNumberRanges,
  type HymnReference,
  parseHymnReferences,
  parseTypedNumber,
} from '@/domain/hymn-reference';
import type { FilterNames } from './filter-names';
import {
  createResult,
  type IndexedResult,
  MAX_RESULT_COUNT,
  queryHymnRows,
  type SearchScope,
} from './hymn-rows';
import type { SearchResponse } from './types';

/** Returns the hymns at `references`, then those whose numbers start with the same digits. */
function queryNumberedHymns(scope: SearchScope, references: HymnReference[]) {
  const ranges = references.flatMap(({ songbookId, number }) =>
    getNumberRanges(number).map(([first, last]) => [songbookId, first, last])
  );
  return queryHymnRows<{ isTypedNumber: number }>(scope, {
    source: `SELECT row_id, value ->> 1 = value ->> 2 AS isTypedNumber
      FROM json_each(?1) CROSS JOIN hymns
      WHERE songbook_id = value ->> 0 AND number BETWEEN value ->> 1 AND value ->> 2`,
    extraColumns: ['isTypedNumber'],
    sortKeys: ['isTypedNumber DESC', 'number'],
    params: [JSON.stringify(ranges)],
    limit: MAX_RESULT_COUNT,
  });
}

/** Finds the hymns that `query` names by number, as "11" and "SB 12" do. */
export async function searchByNumber(
  scope: SearchScope,
  query: string,
  songbooks: FilterNames['songbooks']
): Promise<{ results: IndexedResult[]; jump: SearchResponse['jump'] }> {
  const number = parseTypedNumber(query);
  if (number !== null) {
    const references = songbooks.map(({ id }) => ({ songbookId: id, number }));
    const rows = await queryNumberedHymns(scope, references);
    return { results: rows.map((row) => createResult(row, 'reference')), jump: null };
  }

  const references = parseHymnReferences(query, songbooks);
  if (references.length === 0) return { results: [], jump: null };
  // The query names its songbook, which overrides the filters.
  const rows = await queryNumberedHymns(
    { ...scope, selection: EMPTY_FILTER_SELECTION },
    references
  );
  const results = rows.map((row) => createResult(row, 'reference'));
  const [target, alternative] = rows;
  if (!target?.isTypedNumber) return { results, jump: null };

  const isNumberFinished = /\s$/.test(query);
  const hasAlternative = isNumberFinished ? alternative?.isTypedNumber === 1 : rows.length > 1;
  // "S1" may be the start of "S1 5" rather than hymn 1 of S.
  const isAbbrPrefix = songbooks.some(({ abbr }) => foldText(abbr).startsWith(foldText(query)));
  return { results, jump: { hymnId: target.id, isImmediate: !hasAlternative && !isAbbrPrefix } };
}
