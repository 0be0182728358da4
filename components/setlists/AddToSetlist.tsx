import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HymnLabel } from '@/components/hymns/HymnRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { useShowToast } from '@/contexts/ToastContext';
import { MAX_SETLIST_ENTRIES } from '@/domain/setlist';
import { useSetlists } from '@/hooks/setlists/use-setlists';
import { NameDialog } from './NameDialog';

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

  return (
    <>
      <MenuRow icon="add" label={t('lists.create')} onPress={() => setIsNaming(true)} />
      {setlists.map(({ id, name, entries }) => (
        <MenuRow
          key={id}
          icon="list-outline"
          label={name}
          detail={t('common.hymnCount', { count: entries.length })}
          disabled={entries.length >= MAX_SETLIST_ENTRIES}
          onPress={() => confirmWrite(updateSetlist(id, { entries: [...entries, entry] }), name)}
        />
      ))}
      {isNaming && (
        <NameDialog
          title={t('lists.create')}
          onSubmit={(name) => confirmWrite(createSetlist({ name, entries: [entry] }), name)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
