import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/app/Screen';
import { SharedSetlist } from '@/components/setlists/SharedSetlist';
import { EmptyState } from '@/components/ui/EmptyState';
import { decodeSetlistPayload } from '@/domain/setlist-link';

export default function SharedListScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const result = decodeSetlistPayload(String(params['#'] ?? params.payload ?? ''));
  return (
    <Screen title={t('lists.sharedTitle')} background="grouped">
      {'setlist' in result ? (
        <SharedSetlist setlist={result.setlist} />
      ) : (
        <EmptyState
          icon="link"
          title={t('lists.linkError')}
          detail={t(`lists.linkErrors.${result.error}`)}
        />
      )}
    </Screen>
  );
}
