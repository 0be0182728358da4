import { Hono } from 'hono';
import type { Pool } from 'pg';
import { saveBoardRequestSchema } from '@/domain/admin-api';
import { ApiError } from '@/server/http/api-error';
import type { AdminEnv } from '@/server/http/types';
import {
  limitResourceBody,
  validateBaseVersion,
  validateIdParam,
  validateJson,
} from '@/server/http/validation';
import { assertBaseVersion } from '@/server/library/base-version';
import { deleteBoard, writeBoard } from '@/server/library/board-writes';
import { findBoard } from '@/server/library/boards';
import { publishVersion } from '@/server/library/publish';

export function createBoardRoutes(pool: Pool) {
  const routes = new Hono<AdminEnv>();
  const validateBoard = validateJson(saveBoardRequestSchema);

  routes.put('/boards/:id', limitResourceBody, validateIdParam, validateBoard, async (context) => {
    const { id } = context.req.valid('param');
    const { baseVersion, ...input } = context.req.valid('json');
    const { meta, result: board } = await publishVersion(
      pool,
      { kind: 'board', adminId: context.var.admin.id },
      async (transaction) => {
        const storedBoard = await findBoard(transaction.client, id);
        assertBaseVersion(storedBoard, baseVersion);
        return writeBoard(transaction, storedBoard, { ...input, id });
      }
    );
    return context.json({ meta, board });
  });

  routes.delete('/boards/:id', validateIdParam, validateBaseVersion, async (context) => {
    const adminId = context.var.admin.id;
    const { meta } = await publishVersion(pool, { kind: 'board', adminId }, async (transaction) => {
      const storedBoard = await findBoard(transaction.client, context.req.valid('param').id);
      if (!storedBoard) throw new ApiError(404, 'not_found');
      assertBaseVersion(storedBoard, context.req.valid('query').baseVersion);
      await deleteBoard(transaction, storedBoard);
    });
    return context.json({ meta });
  });

  return routes;
}
