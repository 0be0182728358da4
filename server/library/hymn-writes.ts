import type { NumberMap } from '@/domain/admin-api';
import type { HymnInput } from '@/domain/hymn';
import { queryRow } from '@/server/database/pool';
import type { PublishTransaction } from './publish';

const CONTENT_COLUMNS = [
  'songbook_id',
  'number',
  'title',
  'lyrics',
  'language_id',
  'category_ids',
  'author',
  'tune',
  'meter',
  'copyright',
  'audio_url',
  'youtube_url',
];
const WRITTEN_COLUMNS = [...CONTENT_COLUMNS, 'version', 'updated_at', 'updated_by'];

function qualifyColumns(table: string, columns: string[]): string {
  return columns.map((column) => `${table}.${column}`).join();
}

/**
 * Runs `statement`, whose $1 is the new version, and copies the rows that it replaces to
 * `hymn_revisions`. The copy reads the snapshot from before the statement, so it sees the old rows.
 */
function runHymnWrite(transaction: PublishTransaction, statement: string, params: unknown[]) {
  return queryRow<{ writtenCount: number; replacedCount: number }>(
    transaction.client,
    `WITH written AS (${statement} RETURNING hymns.id),
     replaced AS (
       INSERT INTO hymn_revisions
       SELECT $1, * FROM hymns WHERE id = ANY(ARRAY(SELECT id FROM written))
       RETURNING id
     )
     SELECT (SELECT count(*) FROM written) AS "writtenCount",
       (SELECT count(*) FROM replaced) AS "replacedCount"`,
    [transaction.version, ...params]
  );
}

/**
 * Creates or updates `hymns` in one statement, in which they may exchange numbers. A hymn equal to
 * the stored one is skipped. A transaction may change each hymn only once.
 */
export async function writeHymns(
  transaction: PublishTransaction,
  hymns: (HymnInput & { id: string })[]
): Promise<void> {
  const { writtenCount, replacedCount } = await runHymnWrite(
    transaction,
    `INSERT INTO hymns (id, ${WRITTEN_COLUMNS.join()})
     SELECT *, $1, $2, $3 FROM jsonb_to_recordset($4) AS input (
       id text, "songbookId" text, number int, title text, lyrics text, "languageId" text,
       "categoryIds" text[], author text, tune text, meter text, copyright text,
       "audioUrl" text, "youtubeUrl" text
     )
     ON CONFLICT (id) DO UPDATE
     SET (${WRITTEN_COLUMNS.join()}) = (${qualifyColumns('excluded', WRITTEN_COLUMNS)})
     WHERE (${qualifyColumns('hymns', CONTENT_COLUMNS)})
       IS DISTINCT FROM (${qualifyColumns('excluded', CONTENT_COLUMNS)})`,
    [transaction.updatedAt, transaction.updatedBy, JSON.stringify(hymns)]
  );
  transaction.hymnCounts.created += writtenCount - replacedCount;
  transaction.hymnCounts.updated += replacedCount;
}

export async function renumberHymns(
  transaction: PublishTransaction,
  newNumbers: NumberMap
): Promise<void> {
  const { writtenCount } = await runHymnWrite(
    transaction,
    `UPDATE hymns
     SET number = ($4::jsonb -> id)::int, version = $1, updated_at = $2, updated_by = $3
     WHERE id = ANY($5) AND number <> ($4::jsonb -> id)::int`,
    [transaction.updatedAt, transaction.updatedBy, newNumbers, Object.keys(newNumbers)]
  );
  transaction.hymnCounts.updated += writtenCount;
}

export async function deleteHymns(transaction: PublishTransaction, ids: string[]): Promise<void> {
  const statement = 'DELETE FROM hymns WHERE id = ANY($2)';
  const { writtenCount } = await runHymnWrite(transaction, statement, [ids]);
  transaction.hymnCounts.deleted += writtenCount;
}
