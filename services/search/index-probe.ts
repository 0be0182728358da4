import type { SqlExecutor } from '@/lib/sqlite/types';

export interface IndexProbe {
  hasTitleMatch: boolean;
  hasCreditMatch: boolean;
  /**
   * The row ids of the lyrics that hold all but the phrase's last word, or null if there are many.
   * FTS5 expands a prefix by merging the postings of every word that starts with it, however rare
   * the words before it are, so reading a few hymns is cheaper.
   */
  lyricsShortlist: number[] | null;
}

const MAX_SHORTLIST_LENGTH = 16;

/** Returns the FTS5 expressions for a folded `phrase`, which never holds a quotation mark. */
export function getPhraseExpressions(phrase: string) {
  const prefix = `"${phrase}" *`;
  return {
    prefix,
    wholeWords: `"${phrase}"`,
    leadingWords: `"${phrase.replace(/ ?\S+$/, '')}"`,
    title: `title : ${prefix}`,
    credit: `{author tune} : ${prefix}`,
  };
}

/** Finds in one round trip which fields can match `phrase`. For most queries, one or none can. */
export async function probeIndex(database: SqlExecutor, phrase: string): Promise<IndexProbe> {
  const { title, credit, leadingWords } = getPhraseExpressions(phrase);
  const [row] = await database.queryRows<{ title: number; credit: number; lyrics: string }>(
    `SELECT EXISTS (SELECT 1 FROM search_headings(?)) AS title,
       EXISTS (SELECT 1 FROM search_headings(?)) AS credit,
       (SELECT json_group_array(rowid)
        FROM (SELECT rowid FROM search_lyrics(?) LIMIT ${MAX_SHORTLIST_LENGTH + 1})) AS lyrics`,
    [title, credit, leadingWords]
  );
  const rowIds: number[] = JSON.parse(row?.lyrics ?? '[]');
  return {
    hasTitleMatch: row?.title === 1,
    hasCreditMatch: row?.credit === 1,
    lyricsShortlist: phrase.includes(' ') && rowIds.length <= MAX_SHORTLIST_LENGTH ? rowIds : null,
  };
}
