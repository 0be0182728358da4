import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/app/Screen';
import { HymnList } from '@/components/hymns/HymnList';
import { SyncButton } from '@/components/sync/SyncButton';
import { useSetJumpDigits } from '@/contexts/JumpContext';
import { useReadingResumption } from '@/hooks/reader/use-reading-position';

export default function HymnsScreen() {
  const { t } = useTranslation();
  const setJumpDigits = useSetJumpDigits();
  useReadingResumption();
  return (
    <Screen
      isTab
      title={t('hymns.title')}
      titleAction={{ hint: t('jump.title'), onPress: () => setJumpDigits('') }}
      actions={<SyncButton />}
    >
      <HymnList />
    </Screen>
  );
}
