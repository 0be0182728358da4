import { ApiError } from '@/server/http/api-error';
import { writeFilters } from './filter-writes';
import { readFilters } from './filters';
import { deleteHymns } from './hymn-writes';
import { readHymnNumbers } from './hymns';
import type { PublishTransaction } from './publish';

/** Deletes a songbook with its hymns, if it holds the `confirmedHymnCount` that the admin saw. */
export async function retireSongbook(
  transaction: PublishTransaction,
  songbookId: string,
  confirmedHymnCount: number
): Promise<void> {
  const filters = await readFilters(transaction.client);
  const songbooks = filters.songbooks.filter((songbook) => songbook.id !== songbookId);
  if (songbooks.length === filters.songbooks.length) throw new ApiError(404, 'not_found');

  const hymnIds = (await readHymnNumbers(transaction.client, songbookId)).map((hymn) => hymn.id);
  if (hymnIds.length !== confirmedHymnCount) {
    throw new ApiError(409, 'stale_state', { current: { hymnCount: hymnIds.length } });
  }
  await deleteHymns(transaction, hymnIds);
  await writeFilters(transaction, { ...filters, songbooks });
}
