import { Hono } from 'hono';
import type { Pool } from 'pg';
import { moveRequestSchema, transferRequestSchema } from '@/domain/admin-api';
import type { AdminEnv } from '@/server/http/types';
import {
  limitListBody,
  limitResourceBody,
  validateIdParam,
  validateJson,
} from '@/server/http/validation';
import { applyMove, transferHymn } from '@/server/library/moves';
import { publishVersion } from '@/server/library/publish';

export function createMoveRoutes(pool: Pool) {
  const routes = new Hono<AdminEnv>();

  routes.post('/hymns/moves', limitListBody, validateJson(moveRequestSchema), async (context) => {
    const move = context.req.valid('json');
    const adminId = context.var.admin.id;
    const { meta } = await publishVersion(pool, { kind: move.type, adminId }, (transaction) =>
      applyMove(transaction, move)
    );
    return context.json({ meta });
  });

  routes.post(
    '/hymns/:id/transfer',
    limitResourceBody,
    validateIdParam,
    validateJson(transferRequestSchema),
    async (context) => {
      const { id } = context.req.valid('param');
      const { songbookId } = context.req.valid('json');
      const { meta, result: number } = await publishVersion(
        pool,
        { kind: 'transfer', adminId: context.var.admin.id },
        (transaction) => transferHymn(transaction, id, songbookId)
      );
      return context.json({ meta, number });
    }
  );

  return routes;
}
