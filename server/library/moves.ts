import type { MoveRequest } from '@/domain/admin-api';
import { findLowestFreeNumber, isMoveAllowed, isMoveApplicable } from '@/domain/numbering';
import type { Queryable } from '@/server/database/pool';
import { ApiError } from '@/server/http/api-error';
import { renumberHymns } from './hymn-writes';
import { readHymnNumbers, requireHymn } from './hymns';
import type { PublishTransaction } from './publish';
import { saveHymn } from './save-hymn';

/** Applies a swap, a rearrange or an undo in two statements, however many hymns it moves. */
export async function applyMove(transaction: PublishTransaction, move: MoveRequest): Promise<void> {
  if (!isMoveAllowed(move)) throw new ApiError(400, 'invalid_move', { field: 'after' });

  const numbers = [...Object.values(move.before), ...Object.values(move.after)];
  const storedHymns = await readHymnNumbers(transaction.client, move.songbookId, {
    min: numbers.reduce((left, right) => Math.min(left, right)),
    max: numbers.reduce((left, right) => Math.max(left, right)),
  });
  if (!isMoveApplicable(move, storedHymns)) throw new ApiError(409, 'stale_move');
  await renumberHymns(transaction, move.after);
}

export async function readLowestFreeNumber(database: Queryable, songbookId: string) {
  const hymns = await readHymnNumbers(database, songbookId);
  const number = findLowestFreeNumber(hymns.map((hymn) => hymn.number));
  if (number === null) throw new ApiError(409, 'songbook_full', { field: 'songbookId' });
  return number;
}

/** Moves a hymn to the lowest free number of another songbook, and returns its number. */
export async function transferHymn(
  transaction: PublishTransaction,
  id: string,
  songbookId: string
): Promise<number> {
  const hymn = await requireHymn(transaction.client, id);
  if (hymn.songbookId === songbookId) return hymn.number;

  const number = await readLowestFreeNumber(transaction.client, songbookId);
  await saveHymn(transaction, { ...hymn, songbookId, number });
  return number;
}
