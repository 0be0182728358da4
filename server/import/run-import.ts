import type { Pool } from 'pg';
import { type ImportPreview, importOptionsSchema } from '@/domain/import-api';
import type { Meta } from '@/domain/sync-api';
import { readSnapshot } from '@/server/database/pool';
import { ApiError } from '@/server/http/api-error';
import { writeFilters } from '@/server/library/filter-writes';
import { writeHymns } from '@/server/library/hymn-writes';
import { readMeta } from '@/server/library/meta';
import { type PublishTransaction, publishVersion } from '@/server/library/publish';
import { type HymnWrite, listChangedFields } from './plan/merge-hymn';
import { type ImportPlan, planImport } from './plan/plan-import';
import { describePlan } from './plan/preview';
import { readFiles } from './read-files';
import { readPaths } from './read-paths';
import { formatProblems } from './report';
import type { ImportSettings, InputFile } from './types';

/** Small enough that serializing one statement does not delay other requests. */
const WRITE_BATCH_SIZE = 1_000;

interface PublishRequest {
  /** Null for the command line. */
  adminId: string | null;
  /** The version that was previewed. Without it, the import applies to the current version. */
  baseVersion?: number;
}

interface ImportOutcome {
  meta: Meta;
  preview: ImportPreview;
}

async function writePlan(transaction: PublishTransaction, plan: ImportPlan): Promise<void> {
  const { storedFilters, newFilters } = plan;
  await writeFilters(transaction, {
    languages: [...storedFilters.languages, ...newFilters.languages],
    categories: [...storedFilters.categories, ...newFilters.categories],
    songbooks: [...storedFilters.songbooks, ...newFilters.songbooks],
  });

  const movedHymns: HymnWrite[] = [];
  const otherHymns: HymnWrite[] = [];
  for (const [{ stored }, hymn] of plan.writes) {
    const changedFields = stored ? listChangedFields(stored, hymn) : [];
    const isMoved = changedFields.includes('number') || changedFields.includes('songbook');
    if (isMoved) movedHymns.push(hymn);
    else if (!stored || changedFields.length > 0) otherHymns.push(hymn);
  }
  // First and in one statement, since these may exchange numbers or vacate one for a new hymn.
  await writeHymns(transaction, movedHymns);
  for (let offset = 0; offset < otherHymns.length; offset += WRITE_BATCH_SIZE) {
    await writeHymns(transaction, otherHymns.slice(offset, offset + WRITE_BATCH_SIZE));
  }
}

export function assertResolved(preview: ImportPreview): void {
  const count = preview.unresolvedCount;
  if (count === 0) return;
  throw new ApiError(422, 'import_rejected', {
    params: { count },
    message: formatProblems(preview),
  });
}

export async function previewImport(
  pool: Pool,
  inputs: InputFile[],
  settings: ImportSettings
): Promise<ImportPreview> {
  const files = await readFiles(inputs, settings);
  return readSnapshot(pool, async (client) => {
    const { version } = await readMeta(client);
    return describePlan(await planImport(client, files, settings), version);
  });
}

/** Publishes all of `inputs` as one version, or nothing. Files are read before the write lock. */
export async function publishImport(
  pool: Pool,
  inputs: InputFile[],
  settings: ImportSettings,
  { adminId, baseVersion }: PublishRequest
): Promise<ImportOutcome> {
  const files = await readFiles(inputs, settings);
  const { meta, result } = await publishVersion(
    pool,
    { kind: 'import', adminId },
    async (transaction) => {
      const currentVersion = transaction.version - 1;
      if (currentVersion !== (baseVersion ?? currentVersion))
        throw new ApiError(409, 'stale_state');
      const plan = await planImport(transaction.client, files, settings);
      const preview = await describePlan(plan, currentVersion);
      assertResolved(preview);
      await writePlan(transaction, plan);
      return preview;
    }
  );
  return { meta, preview: result };
}

/** Publishes the files and directories at `paths`. Rejects with a message that lists problems. */
export async function importPaths(
  pool: Pool,
  paths: string[],
  settings: ImportSettings = importOptionsSchema.parse({})
): Promise<ImportOutcome> {
  return publishImport(pool, await readPaths(paths), settings, { adminId: null });
}
