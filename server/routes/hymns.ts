import { Hono } from 'hono';
import { etag } from 'hono/etag';
import type { Pool } from 'pg';
import { saveHymnRequestSchema } from '@/domain/admin-api';
import { sendDownload } from '@/server/http/download';
import { createDownloadCache } from '@/server/http/download-cache';
import type { AdminEnv } from '@/server/http/types';
import {
  limitResourceBody,
  validateBaseVersion,
  validateIdParam,
  validateJson,
} from '@/server/http/validation';
import { assertBaseVersion } from '@/server/library/base-version';
import { deleteHymns } from '@/server/library/hymn-writes';
import { findHymn, readCatalog, requireHymn } from '@/server/library/hymns';
import { publishVersion } from '@/server/library/publish';
import { saveHymn } from '@/server/library/save-hymn';

export function createHymnRoutes(pool: Pool) {
  const routes = new Hono<AdminEnv>();
  const getDownload = createDownloadCache(pool);
  const validateHymn = validateJson(saveHymnRequestSchema);

  routes.get('/catalog', etag(), async (context) =>
    sendDownload(context, await getDownload('catalog', readCatalog))
  );

  routes.get('/hymns/:id', validateIdParam, async (context) =>
    context.json(await requireHymn(pool, context.req.valid('param').id))
  );

  routes.put('/hymns/:id', limitResourceBody, validateIdParam, validateHymn, async (context) => {
    const { id } = context.req.valid('param');
    const { baseVersion, ...input } = context.req.valid('json');
    const { meta, result: hymn } = await publishVersion(
      pool,
      { kind: baseVersion === null ? 'create' : 'edit', adminId: context.var.admin.id },
      async (transaction) => {
        assertBaseVersion(await findHymn(transaction.client, id), baseVersion);
        return saveHymn(transaction, { ...input, id });
      }
    );
    return context.json({ meta, hymn });
  });

  routes.delete('/hymns/:id', validateIdParam, validateBaseVersion, async (context) => {
    const { id } = context.req.valid('param');
    const { baseVersion } = context.req.valid('query');
    const adminId = context.var.admin.id;
    const { meta } = await publishVersion(
      pool,
      { kind: 'delete', adminId },
      async (transaction) => {
        assertBaseVersion(await requireHymn(transaction.client, id), baseVersion);
        await deleteHymns(transaction, [id]);
      }
    );
    return context.json({ meta });
  });

  return routes;
}
