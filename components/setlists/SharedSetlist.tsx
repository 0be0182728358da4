import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { DownloadingState } from '@/components/sync/DownloadingState';
import { SyncPrompt } from '@/components/sync/SyncPrompt';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRuntime } from '@/contexts/RuntimeContext';
import { APP_SCHEME } from '@/domain/auth-api';
import type { Setlist } from '@/domain/setlist';
import { encodeSetlistPayload } from '@/domain/setlist-link';
import { useOpenLink } from '@/hooks/app/use-open-link';
import { useSync } from '@/hooks/library/use-sync';
import { useResolvedEntries } from '@/hooks/setlists/use-resolved-entries';
import { useSetlists } from '@/hooks/setlists/use-setlists';
import { EntryList } from './EntryList';

const SHARED_SETLIST_ID = 'shared';

/** A list that arrived in a link. Nothing is stored until the reader saves it. */
export function SharedSetlist({ setlist }: { setlist: Setlist }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { isSyncing } = useSync();
  const { setlists, createSetlist } = useSetlists();
  const entries = useResolvedEntries(setlist.entries);
  const payload = encodeSetlistPayload(setlist);
  const hasKnownHymn = entries?.some(({ reference }) => reference !== null);

  const { sharedSetlist } = useRuntime();
  useEffect(
    () => sharedSetlist.setValue({ ...setlist, id: SHARED_SETLIST_ID }),
    [sharedSetlist, setlist]
  );

  async function saveSetlist() {
    const savedCopy = setlists.find((saved) => encodeSetlistPayload(saved) === payload);
    const id = savedCopy?.id ?? (await createSetlist(setlist));
    if (id !== null) router.replace({ pathname: '/lists/[id]', params: { id } });
  }

  if (!entries) return <Skeleton />;
  if (!hasKnownHymn && isSyncing) return <DownloadingState />;
  if (!hasKnownHymn) {
    return (
      <EmptyState icon="link" title={t('lists.linkError')} detail={t('lists.linkErrors.foreign')}>
        <SyncPrompt />
      </EmptyState>
    );
  }
  return (
    <ScrollPage>
      <AppText role="heading" aria-level={2} variant="serifHeading">
        {setlist.name}
      </AppText>
      <EntryList entries={entries} listId={SHARED_SETLIST_ID} />
      <Button variant="primary" label={t('lists.saveShared')} onPress={saveSetlist} />
      {Platform.OS === 'web' && (
        <Button
          icon="smartphone"
          label={t('lists.openInApp')}
          // expo-router drops the fragment of a custom-scheme URL. This one never reaches a server.
          onPress={() => openLink(`${APP_SCHEME}://list?payload=${payload}`)}
        />
      )}
    </ScrollPage>
  );
}
