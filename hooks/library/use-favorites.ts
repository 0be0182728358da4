import { useRuntime } from '@/contexts/RuntimeContext';
import { usePreference } from '@/hooks/app/use-preference';

export function useFavorites() {
  const [favorites, updateFavorites] = usePreference(useRuntime().preferences.favorites);

  const pinHymn = (hymnId: string, pinnedAt: number) =>
    updateFavorites((current) =>
      [{ hymnId, pinnedAt }, ...current.filter((favorite) => favorite.hymnId !== hymnId)].sort(
        (left, right) => right.pinnedAt - left.pinnedAt
      )
    );
  const unpinHymn = (hymnId: string) =>
    updateFavorites((current) => current.filter((favorite) => favorite.hymnId !== hymnId));

  return { favorites, pinHymn, unpinHymn };
}
