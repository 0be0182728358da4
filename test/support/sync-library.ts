import { hymnInputSchema } from '@/domain/hymn';
import { writeFilters } from '@/server/library/filter-writes';
import { writeHymns } from '@/server/library/hymn-writes';
import { publishVersion } from '@/server/library/publish';

/** In the order of their foreign keys. */
const LIBRARY_TABLES = [
  'publications',
  'languages',
  'categories',
  'songbooks',
  'hymns',
  'hymn_revisions',
  'boards',
];

export const FILTERS = {
  languages: [{ id: 'en', name: 'English', tag: 'en', order: 0 }],
  categories: [
    { id: 'morning', name: 'Morning', order: 0 },
    { id: 'harvest', name: 'Harvest', order: 1 },
  ],
  songbooks: [
    { id: 'bay', name: 'Songs of the Bay', abbr: 'SB', languageId: 'en', order: 0 },
    { id: 'hills', name: 'Hill Psalter', abbr: 'HP', languageId: null, order: 1 },
  ],
};

export function buildHymn(number, fields = {}) {
  const input = hymnInputSchema.parse({
    songbookId: 'bay',
    number,
    title: `Evening Song ${number}`,
    lyrics: 'A lantern by the quiet river\nStill burns to guide the boats to shore',
    languageId: 'en',
    categoryIds: ['morning'],
    ...fields,
  });
  return { ...input, id: `hymn-${number}` };
}

export function publishWrite(pool, write) {
  return publishVersion(pool, { kind: 'import', adminId: null }, write);
}

export function publishHymns(pool, hymns) {
  return publishWrite(pool, (transaction) => writeHymns(transaction, hymns));
}

/** Publishes `FILTERS` and the hymns "hymn-1" to "hymn-`hymnCount`". */
export function publishLibrary(pool, hymnCount) {
  const hymns = Array.from({ length: hymnCount }, (_, index) => buildHymn(index + 1));
  return publishWrite(pool, async (transaction) => {
    await writeFilters(transaction, FILTERS);
    await writeHymns(transaction, hymns);
  });
}

/** Copies the library's rows, and returns a function that puts them back, as a restore does. */
export async function backUpLibrary(pool) {
  const tableJson = new Map();
  for (const table of LIBRARY_TABLES) {
    const { rows } = await pool.query(`SELECT json_agg(${table})::text AS json FROM ${table}`);
    tableJson.set(table, rows[0].json);
  }
  return async function restoreLibrary() {
    for (const table of LIBRARY_TABLES.toReversed()) await pool.query(`DELETE FROM ${table}`);
    for (const [table, json] of tableJson) {
      const sql = `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`;
      await pool.query(sql, [json]);
    }
  };
}
