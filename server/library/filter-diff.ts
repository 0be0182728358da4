import { isDeepStrictEqual } from 'node:util';
import { type Category, FILTER_KINDS, type FilterKind, type Filters } from '@/domain/filters';

/** `before` is undefined for an added entry, and `after` is undefined for a deleted one. */
export interface EntryChange {
  kind: FilterKind;
  id: string;
  name: string;
  before: Category | undefined;
  after: Category | undefined;
}

export function indexEntries(entries: Category[]): Map<string, Category> {
  return new Map(entries.map((entry) => [entry.id, entry]));
}

/** Returns the entries that differ. An entry's index in its array is not a difference. */
export function diffFilters(before: Filters, after: Filters): EntryChange[] {
  return FILTER_KINDS.flatMap((kind) => {
    const beforeEntries = indexEntries(before[kind]);
    const afterEntries = indexEntries(after[kind]);
    return [...new Map([...beforeEntries, ...afterEntries]).values()]
      .map(({ id, name }) => ({
        kind,
        id,
        name,
        before: beforeEntries.get(id),
        after: afterEntries.get(id),
      }))
      .filter((change) => !isDeepStrictEqual(change.before, change.after));
  });
}
