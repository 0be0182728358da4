import { Hono } from 'hono';
import { compress } from 'hono/compress';
import type { Pool } from 'pg';
import { z } from 'zod';
import { type PublicationDetail, restoreRequestSchema } from '@/domain/history-api';
import { idSchema } from '@/domain/text';
import { readHymnChanges } from '@/server/history/hymn-changes';
import { readHistoryPage, requirePublication } from '@/server/history/publications';
import { restoreHymn } from '@/server/history/restore-hymn';
import { revertPublication } from '@/server/history/revert-publication';
import type { AdminEnv } from '@/server/http/types';
import {
  integerParamSchema,
  limitResourceBody,
  validateJson,
  validateParams,
  validateQuery,
  versionParamSchema,
} from '@/server/http/validation';
import { publishVersion } from '@/server/library/publish';

const CHANGES_PER_PAGE = 50;

const validateVersion = validateParams(z.object({ version: versionParamSchema }));
const validatePageQuery = validateQuery(
  z.object({ before: versionParamSchema.optional(), hymnId: idSchema.optional() })
);
const validateDetailQuery = validateQuery(
  z.object({ offset: integerParamSchema.default(0), hymnId: idSchema.optional() })
);

export function createHistoryRoutes(pool: Pool) {
  const routes = new Hono<AdminEnv>().basePath('/history');

  routes.get('/', validatePageQuery, compress(), async (context) =>
    context.json(await readHistoryPage(pool, context.req.valid('query')))
  );

  routes.get('/:version', validateVersion, validateDetailQuery, compress(), async (context) => {
    const { version } = context.req.valid('param');
    const query = context.req.valid('query');
    const publicationFields = await requirePublication(pool, version);
    const changes = await readHymnChanges(pool, version, { ...query, limit: CHANGES_PER_PAGE + 1 });
    const detail: PublicationDetail = {
      ...publicationFields,
      changes: changes.slice(0, CHANGES_PER_PAGE),
      nextOffset: changes.length > CHANGES_PER_PAGE ? query.offset + CHANGES_PER_PAGE : null,
    };
    return context.json(detail);
  });

  routes.post('/:version/revert', validateVersion, async (context) => {
    const { version } = context.req.valid('param');
    const { meta } = await publishVersion(
      pool,
      { kind: 'revert', adminId: context.var.admin.id, sourceVersion: version },
      (transaction) => revertPublication(transaction, version)
    );
    return context.json({ meta });
  });

  routes.post(
    '/:version/hymns/:id/restore',
    limitResourceBody,
    validateParams(z.object({ version: versionParamSchema, id: idSchema })),
    validateJson(restoreRequestSchema),
    async (context) => {
      const params = context.req.valid('param');
      const { meta, result } = await publishVersion(
        pool,
        { kind: 'restore', adminId: context.var.admin.id, sourceVersion: params.version },
        (transaction) => restoreHymn(transaction, params, context.req.valid('json'))
      );
      return context.json({ meta, ...result });
    }
  );

  return routes;
}
