import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/app/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { MenuRow } from '@/components/ui/MenuRow';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useGoBack } from '@/hooks/app/use-go-back';
import { useResolvedEntries } from '@/hooks/setlists/use-resolved-entries';
import { useSetlists } from '@/hooks/setlists/use-setlists';
import type { SavedSetlist } from '@/services/preferences/schemas';
import { EntriesEditor } from './EntriesEditor';
import { EntryList } from './EntryList';
import { NameDialog } from './NameDialog';
import { ShareSetlistSheet } from './ShareSetlistSheet';

export function SetlistScreen({ setlist: { id, name, entries } }: { setlist: SavedSetlist }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { updateSetlist, deleteSetlist } = useSetlists();
  const resolvedEntries = useResolvedEntries(entries) ?? [];
  const isEmpty = entries.length === 0;
  const [isEditing, setIsEditing] = useState(isEmpty);
  const [dialog, setDialog] = useState<'share' | 'rename' | 'delete' | null>(null);
  const closeDialog = () => setDialog(null);

  return (
    <Screen title={name} background="grouped">
      <ScrollPage>
        {isEditing ? (
          <EntriesEditor
            entries={entries}
            onChange={(changed) => updateSetlist(id, { entries: changed })}
          />
        ) : (
          <EntryList entries={resolvedEntries} listId={id} />
        )}
        {isEditing && !isEmpty && (
          <Button variant="primary" label={t('common.done')} onPress={() => setIsEditing(false)} />
        )}
        <Card>
          {!isEditing && (
            <MenuRow icon="edit-2" label={t('lists.edit')} onPress={() => setIsEditing(true)} />
          )}
          {!isEmpty && (
            <MenuRow icon="share" label={t('lists.share')} onPress={() => setDialog('share')} />
          )}
          <MenuRow icon="type" label={t('lists.rename')} onPress={() => setDialog('rename')} />
          <MenuRow icon="trash-2" label={t('lists.delete')} onPress={() => setDialog('delete')} />
        </Card>
      </ScrollPage>
      {dialog === 'share' && (
        <ShareSetlistSheet name={name} entries={resolvedEntries} onClose={closeDialog} />
      )}
      {dialog === 'rename' && (
        <NameDialog
          title={t('lists.rename')}
          initialName={name}
          onSubmit={(changed) => updateSetlist(id, { name: changed })}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={t('lists.delete')}
          message={t('lists.deleteDetail', { name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            goBack();
            deleteSetlist(id);
          }}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
