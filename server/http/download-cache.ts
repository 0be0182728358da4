import type { Pool, PoolClient } from 'pg';
import { formatVersionTag, type Meta } from '@/domain/sync-api';
import { readSnapshot } from '@/server/database/pool';
import { readMeta } from '@/server/library/meta';
import { createDownload, type Download } from './download';

const MAX_CACHED_DOWNLOADS = 32;

type ReadValue = (client: PoolClient, meta: Meta) => Promise<unknown>;

function buildDownload(pool: Pool, readValue: ReadValue): Promise<Download> {
  return readSnapshot(pool, async (client) => {
    const meta = await readMeta(client);
    return createDownload(formatVersionTag(meta), await readValue(client, meta));
  });
}

/**
 * Returns a function that builds the download of each `key` once per library version. It reads the
 * version on every call, so a write through another server shows at once.
 */
export function createDownloadCache(pool: Pool) {
  const downloads = new Map<string, Promise<Download>>();
  let cachedVersionTag = '';

  return async function getDownload(key: string, readValue: ReadValue): Promise<Download> {
    const versionTag = formatVersionTag(await readMeta(pool));
    if (versionTag !== cachedVersionTag || downloads.size > MAX_CACHED_DOWNLOADS) downloads.clear();
    cachedVersionTag = versionTag;

    let download = downloads.get(key);
    if (!download) {
      download = buildDownload(pool, readValue);
      downloads.set(key, download);
      download.catch(() => downloads.delete(key));
    }
    return download;
  };
}
