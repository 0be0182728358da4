import { Hono } from 'hono';
import { etag } from 'hono/etag';
import type { Pool } from 'pg';
import { z } from 'zod';
import { formatVersionTag } from '@/domain/sync-api';
import { sendDownload } from '@/server/http/download';
import { createDownloadCache } from '@/server/http/download-cache';
import { integerParamSchema, validateQuery, versionParamSchema } from '@/server/http/validation';
import { readBoards } from '@/server/library/boards';
import { readChanges } from '@/server/library/changes';
import { readFilters } from '@/server/library/filters';
import { readMeta } from '@/server/library/meta';
import { serializeHymns } from '@/server/library/serialize-hymns';

const changesQuerySchema = z.object({ version: versionParamSchema, updatedAt: integerParamSchema });

export function createSyncRoutes(pool: Pool) {
  // Two caches, so that requests for many different changes never evict the full downloads.
  const getFullDownload = createDownloadCache(pool);
  const getChangesDownload = createDownloadCache(pool);

  return new Hono()
    .get('/meta', async (context) =>
      context.json(await readMeta(pool), 200, { 'Cache-Control': 'no-cache' })
    )
    .get('/hymns', etag(), async (context) =>
      sendDownload(context, await getFullDownload('hymns', serializeHymns))
    )
    .get('/filters', etag(), async (context) =>
      sendDownload(context, await getFullDownload('filters', readFilters))
    )
    .get('/boards', etag(), async (context) =>
      sendDownload(context, await getFullDownload('boards', readBoards))
    )
    .get('/changes', validateQuery(changesQuerySchema), etag(), async (context) => {
      const since = context.req.valid('query');
      const download = await getChangesDownload(formatVersionTag(since), (snapshot, meta) =>
        readChanges(snapshot, since, meta)
      );
      return sendDownload(context, download);
    });
}
