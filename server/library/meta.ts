import type { Meta } from '@/domain/sync-api';
import type { Queryable } from '@/server/database/pool';

export async function readMeta(database: Queryable): Promise<Meta> {
  const { rows } = await database.query<Meta>(
    'SELECT version, published_at AS "updatedAt" FROM publications ORDER BY version DESC LIMIT 1'
  );
  return rows[0] ?? { version: 0, updatedAt: 0 };
}
