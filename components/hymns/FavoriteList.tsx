import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { PendingState } from '@/components/ui/PendingState';
import { SectionedList } from '@/components/ui/SectionedList';
import { useShowToast } from '@/contexts/ToastContext';
import { useFavorites } from '@/hooks/library/use-favorites';
import { useHymnsById } from '@/hooks/library/use-hymns-by-id';
import { playSelectionHaptic } from '@/lib/haptics';
import { FavoriteRow } from './FavoriteRow';

export function FavoriteList() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { favorites, pinHymn, unpinHymn } = useFavorites();
  const query = useHymnsById(favorites.map(({ hymnId }) => hymnId));

  async function unpinWithUndo(id: string) {
    const favorite = favorites.find(({ hymnId }) => hymnId === id);
    if (!favorite || !(await unpinHymn(id))) return;
    playSelectionHaptic();
    showToast({
      message: t('favorites.unpinned'),
      action: { label: t('common.undo'), onPress: () => pinHymn(id, favorite.pinnedAt) },
    });
  }

  if (!query.data) return <PendingState query={query} />;
  if (query.data.length === 0) return <EmptyState icon="star" title={t('favorites.empty')} />;
  return (
    <SectionedList
      rows={query.data}
      getRowKey={(hymn) => hymn.id}
      // The key keeps a recycled row from inheriting another hymn's swipe offset.
      renderRow={(hymn) => (
        <FavoriteRow key={hymn.id} hymn={hymn} onUnpin={() => unpinWithUndo(hymn.id)} />
      )}
    />
  );
}
