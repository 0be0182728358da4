import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { HymnLabel } from '@/components/hymns/HymnRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { useShowToast } from '@/contexts/ToastContext';
import { MAX_SETLIST_ENTRIES } from '@/domain/setlist';
import { useSetlists } from '@/hooks/setlists/use-setlists';
import { NameForm } from './NameForm';
import { SetlistRow } from './SetlistRow';

export function AddToSetlist({ hymn, onDone }: { hymn: HymnLabel; onDone(): void }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { setlists, createSetlist, updateSetlist } = useSetlists();
  const [isNaming, setIsNaming] = useState(false);
  const entry = { hymnId: hymn.id, title: hymn.title, verses: null };

  async function confirmWrite(write: Promise<unknown>, name: string) {
    if (await write) showToast({ message: t('lists.added', { name }) });
    onDone();
  }

  // A dialog would be a second modal, and iOS can freeze when two close together.
  if (isNaming) {
    return (
      <NameForm
        onSubmit={(name) => confirmWrite(createSetlist({ name, entries: [entry] }), name)}
      />
    );
  }
  return (
    <ScrollView>
      <MenuRow icon="plus" label={t('lists.create')} onPress={() => setIsNaming(true)} />
      {setlists.map((setlist) => (
        <SetlistRow
          key={setlist.id}
          setlist={setlist}
          disabled={setlist.entries.length >= MAX_SETLIST_ENTRIES}
          onPress={() =>
            confirmWrite(
              updateSetlist(setlist.id, { entries: [...setlist.entries, entry] }),
              setlist.name
            )
          }
        />
      ))}
    </ScrollView>
  );
}
