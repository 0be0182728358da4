import type { HymnChange } from '@/domain/history-api';
import type { Hymn } from '@/domain/hymn';
import type { Queryable } from '@/server/database/pool';
import { CHANGED_HYMNS, STATES_OF_WRITE } from '@/server/library/hymn-states';
import { HYMN_COLUMNS } from '@/server/library/hymns';

interface ChangeSelection {
  hymnId?: string;
  offset?: number;
  limit?: number;
}

function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Returns the hymns that the write `version` changed, by songbook and number. */
export async function readHymnChanges(
  database: Queryable,
  version: number,
  { hymnId, offset, limit }: ChangeSelection = {}
): Promise<HymnChange[]> {
  const page = await database.query<{ id: string }>(
    `SELECT id FROM ${CHANGED_HYMNS} WHERE $2::text IS NULL OR id = $2
     ORDER BY songbook_id, number, id OFFSET $3 LIMIT $4`,
    [version, hymnId, offset, limit]
  );
  const ids = page.rows.map((row) => row.id);
  const states = await database.query<Hymn>(
    `SELECT ${HYMN_COLUMNS} FROM ${STATES_OF_WRITE} WHERE id = ANY($2)`,
    [version, ids]
  );
  const current = await database.query<Pick<Hymn, 'id' | 'version'>>(
    'SELECT id, version FROM hymns WHERE id = ANY($1)',
    [ids]
  );

  const replacedHymns = indexById(states.rows.filter((hymn) => hymn.version < version));
  const writtenHymns = indexById(states.rows.filter((hymn) => hymn.version === version));
  const currentHymns = indexById(current.rows);
  return ids.map((id) => ({
    hymnId: id,
    before: replacedHymns.get(id) ?? null,
    after: writtenHymns.get(id) ?? null,
    currentVersion: currentHymns.get(id)?.version ?? null,
  }));
}
