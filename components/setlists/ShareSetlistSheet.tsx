import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { MAX_QR_BYTES, QrCode } from '@/components/ui/QrCode';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { createSetlistLink } from '@/domain/setlist-link';
import { useShareText } from '@/hooks/app/use-share-text';
import type { ResolvedEntry } from '@/hooks/setlists/use-resolved-entries';
import { layout } from '@/theme/layout';

interface ShareSetlistSheetProps {
  name: string;
  entries: ResolvedEntry[];
  onClose(): void;
}

function formatEntryLine({ reference, title, note }: ResolvedEntry): string {
  return [reference, title, note && `(${note})`].filter(Boolean).join(' ');
}

export function ShareSetlistSheet({ name, entries, onClose }: ShareSetlistSheetProps) {
  const { t } = useTranslation();
  const shareText = useShareText();
  const link = createSetlistLink(useRuntime().serverUrl, { name, entries });
  const text = [name, ...entries.map(formatEntryLine)].join('\n');
  return (
    <Sheet title={t('lists.share')} onClose={onClose}>
      <View style={[layout.stack, layout.gutters]}>
        {link.length <= MAX_QR_BYTES ? (
          <QrCode text={link} label={t('common.qrCode')} />
        ) : (
          <Banner message={t('lists.tooLongForQr')} />
        )}
        <Button
          variant="primary"
          icon="link"
          label={t('lists.shareLink')}
          onPress={() => shareText(link).then(onClose)}
        />
        <Button
          icon="file-text"
          label={t('lists.shareText')}
          onPress={() => shareText(text).then(onClose)}
        />
      </View>
    </Sheet>
  );
}
