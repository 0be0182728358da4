import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdminScreen } from '@/components/admin/AdminScreen';
import { PublishBar } from '@/components/admin/PublishBar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useAdminWrite } from '@/hooks/admin/use-admin-write';
import { useGoBack } from '@/hooks/app/use-go-back';
import { layout } from '@/theme/layout';
import { SongbookTool, type SongbookToolProps } from './SongbookTool';

export function RetireScreen() {
  const { t } = useTranslation();
  return <SongbookTool title={t('retire.title')} Tool={RetireTool} />;
}

function RetireTool({ title, songbook, hymns, songbookSelect }: SongbookToolProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { publishWrite, isPublishing, failure } = useAdminWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  async function retireSongbook() {
    const isPublished = await publishWrite({
      kind: 'retire',
      sendRequest: (api) => api.retireSongbook(songbook.id, hymns.length),
      describeSuccess: () => t('retire.done', { name: songbook.name }),
    });
    if (isPublished) goBack();
  }

  return (
    <AdminScreen title={title} failure={failure}>
      <ScrollPage>
        <Card isPadded>
          <View style={layout.stack}>
            {songbookSelect}
            <AppText color="textMuted">{t('retire.hint')}</AppText>
          </View>
        </Card>
      </ScrollPage>
      <PublishBar
        variant="danger"
        label={title}
        isBusy={isPublishing}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={title}
          message={t('retire.question', { name: songbook.name, count: hymns.length })}
          confirmLabel={t('common.delete')}
          onConfirm={retireSongbook}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </AdminScreen>
  );
}
