import type { PublicationDetail } from '@/domain/history-api';
import { ApiError } from '@/server/http/api-error';
import { deleteBoard, hasSameBoardContent, writeBoard } from '@/server/library/board-writes';
import { findBoard } from '@/server/library/boards';
import { diffFilters } from '@/server/library/filter-diff';
import type { PublishTransaction } from '@/server/library/publish';
import { requirePublication } from './publications';
import { findUntouchedAdditions, revertEntries } from './revert-filters';
import { revertHymns } from './revert-hymns';

async function revertBoard(
  transaction: PublishTransaction,
  { before, after }: NonNullable<PublicationDetail['board']>
): Promise<void> {
  const board = after ?? before;
  if (!board) return;
  const current = await findBoard(transaction.client, board.id);
  if (!hasSameBoardContent(current, after) && !hasSameBoardContent(current, before)) {
    throw new ApiError(409, 'revert_board_changed', { params: { name: (current ?? board).name } });
  }
  if (before) await writeBoard(transaction, current, before);
  else if (current) await deleteBoard(transaction, current);
}

/**
 * Takes back the write `version` as a new write. It answers 409 rather than overwrite anything
 * that has changed since. A write that is already taken back changes nothing.
 */
export async function revertPublication(
  transaction: PublishTransaction,
  version: number
): Promise<void> {
  const { publication, filters, board } = await requirePublication(transaction.client, version);
  if (board) return revertBoard(transaction, board);
  if (!filters) return revertHymns(transaction, version);

  const entryChanges = diffFilters(filters.before, filters.after);
  if (publication.sampleHymns.length === 0) return revertEntries(transaction, entryChanges);

  // A retired songbook returns before its hymns, and an import's new entries leave after theirs.
  // A new entry stays if someone has edited or used it since.
  const additions = entryChanges.filter((change) => !change.before);
  const otherChanges = entryChanges.filter((change) => change.before);
  await revertEntries(transaction, otherChanges);
  await revertHymns(transaction, version);
  await revertEntries(transaction, await findUntouchedAdditions(transaction.client, additions));
}
