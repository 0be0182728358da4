import type { Hymn } from '@/domain/hymn';
import type { SqlExecutor } from '@/lib/sqlite/types';
import { type HymnSummary, SUMMARY_COLUMNS } from './hymn-summary';

type HymnContent = Pick<
  Hymn,
  'lyrics' | 'author' | 'tune' | 'meter' | 'copyright' | 'audioUrl' | 'youtubeUrl'
>;

export interface HymnDetail extends HymnSummary, HymnContent {
  songbookName: string;
  languageTag: string | null;
  /** The adjacent hymns in the songbook. */
  previousId: string | null;
  nextId: string | null;
}

export async function readHymn(database: SqlExecutor, hymnId: string): Promise<HymnDetail | null> {
  const [hymn] = await database.queryRows<HymnDetail>(
    `SELECT ${SUMMARY_COLUMNS}, s.name AS songbookName, l.tag AS languageTag,
       h.lyrics, h.author, h.tune, h.meter, h.copyright,
       h.audio_url AS audioUrl, h.youtube_url AS youtubeUrl,
       (SELECT id FROM hymns WHERE songbook_id = h.songbook_id AND number < h.number
        ORDER BY number DESC LIMIT 1) AS previousId,
       (SELECT id FROM hymns WHERE songbook_id = h.songbook_id AND number > h.number
        ORDER BY number LIMIT 1) AS nextId
     FROM hymns h
     JOIN songbooks s ON s.id = h.songbook_id
     LEFT JOIN languages l ON l.id = h.language_id
     WHERE h.id = ?`,
    [hymnId]
  );
  return hymn ?? null;
}
