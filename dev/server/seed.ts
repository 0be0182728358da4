import type { Pool } from 'pg';
import { ACCOUNTS } from '@/dev/google/accounts';
import { SAMPLE_SONGBOOK_PATHS } from '@/dev/sample-songbooks';
import { importOptionsSchema } from '@/domain/import-api';
import { createYoutubeWatchUrl } from '@/domain/links';
import { addAdmin } from '@/server/auth/admins';
import { resolveUserPath } from '@/server/cli/user-path';
import { readPaths } from '@/server/import/read-paths';
import { importPaths, previewImport } from '@/server/import/run-import';
import { readFilters } from '@/server/library/filters';
import { writeHymns } from '@/server/library/hymn-writes';
import { readHymns } from '@/server/library/hymns';
import { readMeta } from '@/server/library/meta';
import { publishVersion } from '@/server/library/publish';
import { getTunePath } from './static-files';

/** Big Buck Bunny, the Blender Foundation's openly licensed film. */
const SAMPLE_VIDEO_URL = createYoutubeWatchUrl('aqz-KE-bpKQ');

async function addSampleMedia(pool: Pool, origin: string): Promise<void> {
  const linksByNumber = new Map([
    [1, { audioUrl: origin + getTunePath('common-meter'), youtubeUrl: SAMPLE_VIDEO_URL }],
    [2, { audioUrl: origin + getTunePath('long-meter') }],
    [5, { audioUrl: origin + getTunePath('short-meter') }],
  ]);
  await publishVersion(pool, { kind: 'edit', adminId: null }, async (transaction) => {
    const { songbooks } = await readFilters(transaction.client);
    const songbookIds = songbooks.filter(({ abbr }) => abbr === 'SB').map(({ id }) => id);
    const hymns = await readHymns(transaction.client, { songbookIds });
    const linkedHymns = hymns.map((hymn) => ({ ...hymn, ...linksByNumber.get(hymn.number) }));
    await writeHymns(transaction, linkedHymns);
  });
}

async function hasNewSongbooks(pool: Pool, paths: string[]): Promise<boolean> {
  const preview = await previewImport(pool, await readPaths(paths), importOptionsSchema.parse({}));
  return preview.newFilters.songbooks.length > 0;
}

/**
 * Lists the stand-in's admin and loads the songbooks in `directories`, or else the samples.
 * Songbooks are loaded once, so that a restart keeps the edits made since.
 */
export async function seedDatabase(pool: Pool, origin: string, directories: string[]) {
  await addAdmin(pool, ACCOUNTS.admin.email);
  const isEmpty = (await readMeta(pool)).version === 0;
  const paths = directories.map(resolveUserPath);

  if (paths.length > 0 && (isEmpty || (await hasNewSongbooks(pool, paths)))) {
    await importPaths(pool, paths);
  } else if (isEmpty) {
    await importPaths(pool, SAMPLE_SONGBOOK_PATHS);
    await addSampleMedia(pool, origin);
  }
}
