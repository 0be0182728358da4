import type { Board } from '@/domain/setlist';
import type { Queryable } from '@/server/database/pool';

export async function readBoards(database: Queryable): Promise<Board[]> {
  const { rows } = await database.query<Board>(
    'SELECT id, name, date, entries, version FROM boards ORDER BY date, name, id'
  );
  return rows;
}

export async function findBoard(database: Queryable, id: string): Promise<Board | null> {
  return (await readBoards(database)).find((board) => board.id === id) ?? null;
}
