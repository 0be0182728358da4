import { isDeepStrictEqual } from 'node:util';
import type { HymnChange } from '@/domain/history-api';
import type { Hymn } from '@/domain/hymn';
import type { Queryable } from '@/server/database/pool';
import { ApiError } from '@/server/http/api-error';
import { deleteHymns, writeHymns } from '@/server/library/hymn-writes';
import { readHymns, readNumberHolders } from '@/server/library/hymns';
import type { PublishTransaction } from '@/server/library/publish';
import { findUnknownReference } from '@/server/library/save-hymn';
import { readHymnChanges } from './hymn-changes';
import { readDeletedEntryName } from './publications';

/** Versions are not compared, so a write can be taken back once the later ones have been. */
function hasSameContent(left: Hymn | null, right: Hymn | null): boolean {
  const getContent = (hymn: Hymn | null) => ({ ...hymn, version: 0, updatedAt: 0, updatedBy: '' });
  return isDeepStrictEqual(getContent(left), getContent(right));
}

function assertNoConflicts(
  code: 'revert_hymn_changed' | 'revert_number_taken',
  conflicts: Pick<Hymn, 'title' | 'number'>[]
): void {
  if (!conflicts[0]) return;
  const { title, number } = conflicts[0];
  throw new ApiError(409, code, { params: { count: conflicts.length, title, number } });
}

/** Returns the hymns that are now neither as the write left them nor as it found them. */
async function findHymnsChangedSince(database: Queryable, changes: HymnChange[]): Promise<Hymn[]> {
  const rewritten = changes.filter(
    ({ after, currentVersion }) => after?.version !== currentVersion
  );
  const currentHymns = await readHymns(database, { ids: rewritten.map(({ hymnId }) => hymnId) });
  const currentHymnsById = new Map(currentHymns.map((hymn) => [hymn.id, hymn]));
  return rewritten.flatMap(({ hymnId, before, after }) => {
    const current = currentHymnsById.get(hymnId) ?? null;
    if (hasSameContent(current, after) || hasSameContent(current, before)) return [];
    return current ?? after ?? [];
  });
}

export async function revertHymns(transaction: PublishTransaction, version: number): Promise<void> {
  const { client } = transaction;
  const changes = await readHymnChanges(client, version);
  assertNoConflicts('revert_hymn_changed', await findHymnsChangedSince(client, changes));

  const revisions = changes.flatMap((change) => change.before ?? []);
  const changedIds = new Set(changes.map((change) => change.hymnId));
  const numberHolders = await readNumberHolders(client, revisions);
  const otherNumberHolders = numberHolders.filter((hymn) => !changedIds.has(hymn.id));
  assertNoConflicts('revert_number_taken', otherNumberHolders);

  const unknownReference = await findUnknownReference(client, revisions);
  if (unknownReference) {
    const name = await readDeletedEntryName(client, unknownReference.kind, unknownReference.id);
    throw new ApiError(409, 'revert_filters_changed', { params: { name } });
  }

  const createdIds = changes.filter((change) => !change.before).map((change) => change.hymnId);
  await deleteHymns(transaction, createdIds);
  await writeHymns(transaction, revisions);
}
