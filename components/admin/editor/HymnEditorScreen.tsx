import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminPendingScreen } from '@/components/admin/AdminPendingScreen';
import { NoSongbookScreen } from '@/components/admin/NoSongbookScreen';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { useRuntime } from '@/contexts/RuntimeContext';
import { findById } from '@/domain/arrays';
import { useAdminLibrary, useAdminQuery } from '@/hooks/admin/use-admin-query';
import { NEW_DRAFT_KEY } from '@/hooks/admin/use-editor';
import { findFreeNumber } from '@/services/admin/admin-library';
import { HymnEditor } from './HymnEditor';

export function HymnEditorScreen() {
  const { t } = useTranslation();
  const { id, songbookId } = useLocalSearchParams<{ id: string; songbookId?: string }>();
  const { hymnDrafts } = useRuntime().preferences;
  const isNew = id === NEW_DRAFT_KEY;
  const libraryQuery = useAdminLibrary();
  const hymnQuery = useAdminQuery(['hymn', id], async (api) => (isNew ? null : api.fetchHymn(id)));
  const library = libraryQuery.data;
  const hymn = hymnQuery.data;

  // Once open, the editor stays, even if another admin deletes the hymn.
  const [isEditable, setIsEditable] = useState(
    () => isNew || hymnDrafts.getSnapshot().some(({ key }) => key === id)
  );
  if (hymn && !isEditable) setIsEditable(true);

  const title = isNew ? t('editor.newTitle') : t('editor.editTitle');
  if (!library) return <AdminPendingScreen title={title} query={libraryQuery} />;
  if (hymn === undefined) return <AdminPendingScreen title={title} query={hymnQuery} />;
  if (!isEditable) return <NotFoundScreen />;
  const songbook = findById(library.songbooks, songbookId) ?? library.songbooks[0];
  if (!songbook || library.languages.length === 0) return <NoSongbookScreen title={title} />;

  const defaults = {
    songbookId: songbook.id,
    number: findFreeNumber(library, songbook.id) ?? undefined,
    languageId: songbook.languageId ?? undefined,
  };
  return (
    <HymnEditor
      key={id}
      title={title}
      draftKey={id}
      library={library}
      storedHymn={hymn}
      defaults={defaults}
    />
  );
}
