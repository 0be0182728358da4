import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useFavorites } from '@/hooks/library/use-favorites';
import { playSelectionHaptic } from '@/lib/haptics';

export function PinButton({ hymnId }: { hymnId: string }) {
  const { t } = useTranslation();
  const { favorites, pinHymn, unpinHymn } = useFavorites();
  const isPinned = favorites.some((favorite) => favorite.hymnId === hymnId);

  function togglePin() {
    playSelectionHaptic();
    if (isPinned) unpinHymn(hymnId);
    else pinHymn(hymnId, Date.now());
  }

  return (
    <IconButton
      testID="reader-pin"
      icon={isPinned ? 'star-fill' : 'star'}
      color={isPinned ? 'accentOnChrome' : 'onChrome'}
      label={isPinned ? t('favorites.unpin') : t('favorites.pin')}
      onPress={togglePin}
    />
  );
}
