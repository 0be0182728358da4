import { isDeepStrictEqual } from 'node:util';
import type { Board, BoardInput } from '@/domain/setlist';
import type { PublishTransaction } from './publish';

const BOARD_RETENTION_MS = 60 * 24 * 60 * 60 * 1000;

export function hasSameBoardContent(left: BoardInput | null, right: BoardInput | null): boolean {
  const getContent = (board: BoardInput | null) => [board?.name, board?.date, board?.entries];
  return isDeepStrictEqual(getContent(left), getContent(right));
}

/** Every change to a board sends all boards to every device, so old ones stay in history only. */
async function deleteExpiredBoards({ client, updatedAt }: PublishTransaction): Promise<void> {
  const cutoffTime = updatedAt - BOARD_RETENTION_MS;
  await client.query(
    `DELETE FROM boards USING publications
     WHERE publications.version = boards.version AND published_at < $1 AND date < $2`,
    [cutoffTime, new Date(cutoffTime).toISOString().slice(0, 10)]
  );
}

/** Replaces `storedBoard`, which is null for a new board, and returns the board as published. */
export async function writeBoard(
  transaction: PublishTransaction,
  storedBoard: Board | null,
  { id, name, date, entries }: BoardInput & { id: string }
): Promise<Board> {
  const board = { id, name, date, entries, version: transaction.version };
  if (storedBoard && hasSameBoardContent(storedBoard, board)) return storedBoard;

  await deleteExpiredBoards(transaction);
  await transaction.client.query(
    `INSERT INTO boards (id, name, date, entries, version) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO UPDATE SET name = $2, date = $3, entries = $4, version = $5`,
    [id, name, date, JSON.stringify(entries), board.version]
  );
  transaction.boardChange = { before: storedBoard, after: board };
  return board;
}

export async function deleteBoard(transaction: PublishTransaction, storedBoard: Board) {
  await transaction.client.query('DELETE FROM boards WHERE id = $1', [storedBoard.id]);
  transaction.boardChange = { before: storedBoard, after: null };
}
