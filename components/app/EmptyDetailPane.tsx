import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSetJumpDigits } from '@/contexts/JumpContext';
import { PaneContext } from '@/contexts/PaneContext';
import { Screen } from './Screen';

export function EmptyDetailPane() {
  const { t } = useTranslation();
  const setJumpDigits = useSetJumpDigits();
  return (
    <PaneContext value="detail">
      <Screen isTab title="Descant">
        <EmptyState
          icon="music"
          title={t('reader.chooseHymn')}
          detail={Platform.OS === 'web' ? t('reader.keyboardHint') : undefined}
        >
          <Button icon="hash" label={t('jump.title')} onPress={() => setJumpDigits('')} />
        </EmptyState>
      </Screen>
    </PaneContext>
  );
}
