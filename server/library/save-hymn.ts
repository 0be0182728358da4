import type { FilterKind } from '@/domain/filters';
import type { Hymn, HymnInput } from '@/domain/hymn';
import type { Queryable } from '@/server/database/pool';
import { ApiError } from '@/server/http/api-error';
import { findUnknownIds } from './filters';
import { writeHymns } from './hymn-writes';
import { readNumberHolders, requireHymn } from './hymns';
import type { PublishTransaction } from './publish';

const REFERENCE_FIELDS = [
  { field: 'songbookId', kind: 'songbooks' },
  { field: 'languageId', kind: 'languages' },
  { field: 'categoryIds', kind: 'categories' },
] as const;

/** Returns the first reference in `hymns` to a filter entry that is not stored, or null. */
export async function findUnknownReference(
  database: Queryable,
  hymns: HymnInput[]
): Promise<{ field: string; kind: FilterKind; id: string } | null> {
  for (const { field, kind } of REFERENCE_FIELDS) {
    const ids = new Set(hymns.flatMap((hymn) => hymn[field]));
    const [id] = await findUnknownIds(database, kind, [...ids]);
    if (id) return { field, kind, id };
  }
  return null;
}

/** Checks one hymn against the library, writes it, and returns it as published. */
export async function saveHymn(
  transaction: PublishTransaction,
  hymn: HymnInput & { id: string }
): Promise<Hymn> {
  const { client } = transaction;
  const unknownReference = await findUnknownReference(client, [hymn]);
  if (unknownReference) {
    throw new ApiError(400, 'unknown_reference', { field: unknownReference.field });
  }
  const [numberHolder] = await readNumberHolders(client, [hymn]);
  if (numberHolder && numberHolder.id !== hymn.id) {
    throw new ApiError(409, 'duplicate_number', {
      field: 'number',
      params: { number: hymn.number },
    });
  }
  await writeHymns(transaction, [hymn]);
  return requireHymn(client, hymn.id);
}
