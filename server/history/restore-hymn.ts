import type { RestoreRequest } from '@/domain/history-api';
import type { Hymn } from '@/domain/hymn';
import type { Queryable } from '@/server/database/pool';
import { ApiError } from '@/server/http/api-error';
import { assertBaseVersion } from '@/server/library/base-version';
import { findUnknownIds } from '@/server/library/filters';
import { findHymn, readNumberHolders } from '@/server/library/hymns';
import { readLowestFreeNumber } from '@/server/library/moves';
import type { PublishTransaction } from '@/server/library/publish';
import { findUnknownReference, saveHymn } from '@/server/library/save-hymn';
import { readHymnChanges } from './hymn-changes';

async function chooseNumber(database: Queryable, songbookId: string, preferredNumber: number) {
  const holders = await readNumberHolders(database, [{ songbookId, number: preferredNumber }]);
  return holders.length === 0 ? preferredNumber : readLowestFreeNumber(database, songbookId);
}

/** Publishes the hymn `id` as it was before `version`. See `restoreRequestSchema` for the rules. */
export async function restoreHymn(
  transaction: PublishTransaction,
  { version, id }: { version: number; id: string },
  request: RestoreRequest
) {
  const { client } = transaction;
  const [change] = await readHymnChanges(client, version, { hymnId: id });
  const revision = change?.before;
  if (!revision) throw new ApiError(404, 'not_found');
  const current = await findHymn(client, id);
  assertBaseVersion(current, request.baseVersion);

  const songbookId = current?.songbookId ?? request.songbookId ?? revision.songbookId;
  const droppedIds = await findUnknownIds(client, 'categories', revision.categoryIds);
  const restored: Hymn = {
    ...revision,
    songbookId,
    number: current?.number ?? (await chooseNumber(client, songbookId, revision.number)),
    languageId: request.languageId ?? revision.languageId,
    categoryIds: revision.categoryIds.filter((categoryId) => !droppedIds.includes(categoryId)),
  };
  const unknownReference = await findUnknownReference(client, [restored]);
  if (unknownReference) {
    throw new ApiError(409, 'unknown_reference', { field: unknownReference.field });
  }

  return {
    hymn: await saveHymn(transaction, restored),
    isRenumbered: !current && restored.number !== revision.number,
    droppedCategoryCount: droppedIds.length,
  };
}
