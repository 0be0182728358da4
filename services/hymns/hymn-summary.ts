import type { FilterSelection } from '@/domain/filters';

/** What a list row shows. It never includes lyrics. */
export interface HymnSummary {
  id: string;
  songbookId: string;
  songbookAbbr: string;
  number: number;
  title: string;
  languageId: string;
}

/** The columns of a `HymnSummary`, from `hymns h` and `songbooks s`. */
export const SUMMARY_COLUMNS = `h.id, h.songbook_id AS songbookId, s.abbr AS songbookAbbr,
  h.number, h.title, h.language_id AS languageId`;

/** Returns a SQL condition on `hymns h`, and its parameters. */
export function buildSelectionCondition({ songbookId, languageId, categoryId }: FilterSelection) {
  const conditions = [
    { id: songbookId, sql: 'h.songbook_id = ?' },
    { id: languageId, sql: 'h.language_id = ?' },
    {
      id: categoryId,
      sql: 'EXISTS (SELECT 1 FROM hymn_categories WHERE hymn_row_id = h.row_id AND category_id = ?)',
    },
  ].filter(({ id }) => id !== null);
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE',
    params: conditions.map(({ id }) => id),
  };
}
