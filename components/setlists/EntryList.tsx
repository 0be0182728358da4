import { Card } from '@/components/ui/Card';
import { useOpenHymn } from '@/hooks/app/use-open-hymn';
import type { ResolvedEntry } from '@/hooks/setlists/use-resolved-entries';
import { EntryRow } from './EntryRow';

export function EntryList({ entries, listId }: { entries: ResolvedEntry[]; listId: string }) {
  const openHymn = useOpenHymn();
  const openEntry = (id: string, index: number) =>
    openHymn({ id, list: listId, entry: String(index) });
  return (
    <Card>
      {entries.map((entry, index) => (
        <EntryRow key={entry.key} entry={entry} onPress={() => openEntry(entry.hymnId, index)} />
      ))}
    </Card>
  );
}
