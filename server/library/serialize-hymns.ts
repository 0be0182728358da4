import type { PoolClient } from 'pg';
import { HYMN_COLUMNS } from './hymns';

const BATCH_SIZE = 500;

/**
 * Returns all hymns as a JSON array. They are read in batches, because the whole library as objects
 * and as one string takes several times the memory of its bytes, and blocks other requests.
 */
export async function serializeHymns(snapshot: PoolClient): Promise<Buffer> {
  await snapshot.query(
    `DECLARE all_hymns NO SCROLL CURSOR FOR
     SELECT ${HYMN_COLUMNS} FROM hymns ORDER BY songbook_id, number`
  );
  const fetchBatch = async () => (await snapshot.query(`FETCH ${BATCH_SIZE} all_hymns`)).rows;

  const chunks: Buffer[] = [];
  for (let hymns = await fetchBatch(); hymns.length > 0; hymns = await fetchBatch()) {
    const separator = chunks.length > 0 ? ',' : '';
    chunks.push(Buffer.from(separator + hymns.map((hymn) => JSON.stringify(hymn)).join()));
  }
  return Buffer.concat([Buffer.from('['), ...chunks, Buffer.from(']')]);
}
