import { useTranslation } from 'react-i18next';
import { findById } from '@/domain/arrays';
import { formatHymnReference } from '@/domain/hymn';
import type { SetlistEntry } from '@/domain/setlist';
import { useHymnsById } from '@/hooks/library/use-hymns-by-id';

export interface ResolvedEntry extends SetlistEntry {
  /** Unique within the list, which may hold a hymn twice. */
  key: string;
  /** The hymn's current address, such as "SB 12", or null if the device does not have it. */
  reference: string | null;
  /** Names the sung verses, or says that the hymn is unavailable. */
  note: string | undefined;
}

/** Joins a list's entries with the hymns' current numbers and titles. Undefined while loading. */
export function useResolvedEntries(entries: SetlistEntry[]): ResolvedEntry[] | undefined {
  const { t } = useTranslation();
  const hymnIds = entries.map(({ hymnId }) => hymnId);
  const { data: hymns, isPlaceholderData } = useHymnsById(hymnIds);
  if (!hymns) return undefined;

  return entries.map((entry, index) => {
    const { hymnId, verses } = entry;
    const hymn = findById(hymns, hymnId);
    const repeatCount = hymnIds.slice(0, index).filter((id) => id === hymnId).length;
    const versesNote = verses
      ? t('lists.sungVerses', { count: verses.length, verses: verses.join(', ') })
      : undefined;
    return {
      ...entry,
      key: `${hymnId} ${repeatCount}`,
      title: hymn?.title ?? entry.title,
      reference: hymn ? formatHymnReference(hymn.songbookAbbr, hymn.number) : null,
      note: hymn || isPlaceholderData ? versesNote : t('lists.unavailable'),
    };
  });
}
