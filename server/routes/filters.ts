import { Hono } from 'hono';
import type { Pool } from 'pg';
import { saveFiltersRequestSchema } from '@/domain/admin-api';
import { retireRequestSchema } from '@/domain/history-api';
import { ApiError } from '@/server/http/api-error';
import type { AdminEnv } from '@/server/http/types';
import {
  limitListBody,
  limitResourceBody,
  validateIdParam,
  validateJson,
} from '@/server/http/validation';
import { diffFilters } from '@/server/library/filter-diff';
import { writeFilters } from '@/server/library/filter-writes';
import { readFilters } from '@/server/library/filters';
import { publishVersion } from '@/server/library/publish';
import { retireSongbook } from '@/server/library/retire-songbook';

export function createFilterRoutes(pool: Pool) {
  const routes = new Hono<AdminEnv>();

  routes.put('/filters', limitListBody, validateJson(saveFiltersRequestSchema), async (context) => {
    const { base, ...input } = context.req.valid('json');
    const { meta, result: filters } = await publishVersion(
      pool,
      { kind: 'filters', adminId: context.var.admin.id },
      async (transaction) => {
        const current = await readFilters(transaction.client);
        if (diffFilters(base, current).length > 0) {
          throw new ApiError(409, 'stale_state', { current });
        }
        await writeFilters(transaction, input);
        return readFilters(transaction.client);
      }
    );
    return context.json({ meta, filters });
  });

  routes.post(
    '/songbooks/:id/retire',
    limitResourceBody,
    validateIdParam,
    validateJson(retireRequestSchema),
    async (context) => {
      const { id } = context.req.valid('param');
      const { hymnCount } = context.req.valid('json');
      const adminId = context.var.admin.id;
      const { meta } = await publishVersion(pool, { kind: 'retire', adminId }, (transaction) =>
        retireSongbook(transaction, id, hymnCount)
      );
      return context.json({ meta });
    }
  );

  return routes;
}
