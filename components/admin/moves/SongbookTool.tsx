import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminPendingScreen } from '@/components/admin/AdminPendingScreen';
import { EntrySelect } from '@/components/admin/EntrySelect';
import { NoSongbookScreen } from '@/components/admin/NoSongbookScreen';
import { findById } from '@/domain/arrays';
import type { Songbook } from '@/domain/filters';
import { useAdminLibrary } from '@/hooks/admin/use-admin-query';
import {
  type AdminLibrary,
  listSongbookHymns,
  type SongbookHymn,
} from '@/services/admin/admin-library';

export interface SongbookToolProps {
  title: string;
  library: AdminLibrary;
  songbook: Songbook;
  hymns: SongbookHymn[];
  songbookSelect: ReactElement;
}

/** Loads the songbook that the route names, and mounts `Tool` anew whenever it changes. */
export function SongbookTool({
  title,
  Tool,
}: {
  title: string;
  Tool: ComponentType<SongbookToolProps>;
}) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ songbookId?: string }>();
  const query = useAdminLibrary();
  const library = query.data;
  if (!library) return <AdminPendingScreen title={title} query={query} />;
  const songbook = findById(library.songbooks, params.songbookId) ?? library.songbooks[0];
  if (!songbook) return <NoSongbookScreen title={title} />;

  return (
    <Tool
      key={songbook.id}
      title={title}
      library={library}
      songbook={songbook}
      hymns={listSongbookHymns(library, songbook)}
      songbookSelect={
        <EntrySelect
          label={t('fields.songbookId')}
          entries={library.songbooks}
          value={songbook.id}
          onChange={(songbookId) => router.setParams({ songbookId })}
        />
      }
    />
  );
}
