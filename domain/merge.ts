import { dequal } from 'dequal';
import { findById } from './arrays';
import type { Category, Filters } from './filters';

/** `local` and `remote` were each edited from `base`. */
interface Conflict<Value> {
  base: Value;
  local: Value;
  remote: Value;
}

/** Returns `remote` with the fields that `local` changed. */
export function mergeFields<Values extends object>({
  base,
  local,
  remote,
}: Conflict<Values>): Values {
  const merged = { ...remote };
  for (const field in local) {
    if (!dequal(local[field], base[field])) merged[field] = local[field];
  }
  return merged;
}

/** Sets each entry's `order` to its index. */
export function assignOrder<Entry extends Category>(entries: Entry[]): Entry[] {
  return entries.map((entry, order) => ({ ...entry, order }));
}

/** Returns `entries` in the order of `reference`, followed by those that it lacks. */
function sortLike<Entry extends Category>(entries: Entry[], reference: Entry[]): Entry[] {
  return [
    ...reference.flatMap(({ id }) => findById(entries, id) ?? []),
    ...entries.filter(({ id }) => !findById(reference, id)),
  ];
}

function mergeEntries<Entry extends Category>(
  base: Entry[],
  local: Entry[],
  remote: Entry[]
): Entry[] {
  const keptEntries = local.flatMap((entry) => {
    const baseEntry = findById(base, entry.id);
    const remoteEntry = findById(remote, entry.id);
    if (!baseEntry) return [entry];
    if (remoteEntry) return [mergeFields({ base: baseEntry, local: entry, remote: remoteEntry })];
    const isEdited = !dequal({ ...entry, order: baseEntry.order }, baseEntry);
    return isEdited ? [entry] : [];
  });
  const addedEntries = remote.filter(({ id }) => !findById(base, id) && !findById(local, id));
  const mergedEntries = [...keptEntries, ...addedEntries];
  const isReorderedLocally = !dequal(sortLike(local, base), local);
  return assignOrder(isReorderedLocally ? mergedEntries : sortLike(mergedEntries, remote));
}

/** Returns `local`'s lists with the changes of `remote` that do not conflict. */
export function mergeFilters({ base, local, remote }: Conflict<Filters>): Filters {
  return {
    languages: mergeEntries(base.languages, local.languages, remote.languages),
    categories: mergeEntries(base.categories, local.categories, remote.categories),
    songbooks: mergeEntries(base.songbooks, local.songbooks, remote.songbooks),
  };
}
