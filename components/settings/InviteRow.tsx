import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { QrCode } from '@/components/ui/QrCode';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useShareText } from '@/hooks/app/use-share-text';
import { layout } from '@/theme/layout';

/** Opens a QR code that brings a visitor to the web app. */
export function InviteRow() {
  const { t } = useTranslation();
  const { serverUrl } = useRuntime();
  const shareText = useShareText();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <MenuRow
        icon="user-plus"
        label={t('more.invite')}
        trailingIcon="chevron-right"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('more.invite')} onClose={closeSheet}>
          <View style={[layout.stack, layout.gutters]}>
            <AppText color="textMuted">{t('more.inviteDetail')}</AppText>
            <QrCode text={serverUrl} label={t('common.qrCode')} />
            <AppText variant="strong" style={layout.centeredText}>
              {serverUrl}
            </AppText>
            <Button
              icon="link"
              label={t('lists.shareLink')}
              onPress={() => shareText(serverUrl).then(closeSheet)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
