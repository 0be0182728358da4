import type { CatalogEntry } from '@/domain/admin-api';
import { type Hymn, MAX_HYMN_NUMBER } from '@/domain/hymn';
import type { NumberedHymn } from '@/domain/numbering';
import type { Queryable } from '@/server/database/pool';
import { ApiError } from '@/server/http/api-error';

const CATALOG_COLUMNS = `id, songbook_id AS "songbookId", number, title,
  language_id AS "languageId", category_ids AS "categoryIds", version`;

/** Selects a `Hymn` from `hymns` or `hymn_revisions`. */
export const HYMN_COLUMNS = `${CATALOG_COLUMNS}, updated_at AS "updatedAt",
  updated_by AS "updatedBy", author, tune, meter, copyright, audio_url AS "audioUrl",
  youtube_url AS "youtubeUrl", lyrics`;

type HymnPosition = Pick<Hymn, 'songbookId' | 'number'>;

interface HymnSelection {
  ids?: string[];
  songbookIds?: string[];
}

/** Returns the hymns that match either list of `selection`, or all hymns without one. */
export async function readHymns(database: Queryable, selection?: HymnSelection): Promise<Hymn[]> {
  const { rows } = await database.query<Hymn>(
    `SELECT ${HYMN_COLUMNS} FROM hymns
     WHERE $1 OR id = ANY($2) OR songbook_id = ANY($3)
     ORDER BY songbook_id, number`,
    [selection === undefined, selection?.ids ?? [], selection?.songbookIds ?? []]
  );
  return rows;
}

export async function findHymn(database: Queryable, id: string): Promise<Hymn | null> {
  const [hymn] = await readHymns(database, { ids: [id] });
  return hymn ?? null;
}

export async function requireHymn(database: Queryable, id: string): Promise<Hymn> {
  const hymn = await findHymn(database, id);
  if (!hymn) throw new ApiError(404, 'not_found');
  return hymn;
}

export async function readCatalog(database: Queryable): Promise<CatalogEntry[]> {
  const { rows } = await database.query<CatalogEntry>(
    `SELECT ${CATALOG_COLUMNS} FROM hymns ORDER BY songbook_id, number`
  );
  return rows;
}

export async function readHymnNumbers(
  database: Queryable,
  songbookId: string,
  range = { min: 1, max: MAX_HYMN_NUMBER }
): Promise<NumberedHymn[]> {
  const { rows } = await database.query<NumberedHymn>(
    'SELECT id, number FROM hymns WHERE songbook_id = $1 AND number BETWEEN $2 AND $3',
    [songbookId, range.min, range.max]
  );
  return rows;
}

/** Returns the stored hymns that have the songbook and number of an element of `hymns`. */
export async function readNumberHolders(database: Queryable, hymns: HymnPosition[]) {
  const getKey = ({ songbookId, number }: HymnPosition) => `${songbookId} ${number}`;
  const songbookIds = new Set(hymns.map((hymn) => hymn.songbookId));
  const numbers = new Set(hymns.map((hymn) => hymn.number));
  const { rows } = await database.query<CatalogEntry>(
    `SELECT ${CATALOG_COLUMNS} FROM hymns WHERE songbook_id = ANY($1) AND number = ANY($2)
     ORDER BY number`,
    [[...songbookIds], [...numbers]]
  );
  const requestedKeys = new Set(hymns.map(getKey));
  return rows.filter((row) => requestedKeys.has(getKey(row)));
}
