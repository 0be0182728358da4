import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminPendingScreen } from '@/components/admin/AdminPendingScreen';
import { AdminScreen } from '@/components/admin/AdminScreen';
import { EntrySelect } from '@/components/admin/EntrySelect';
import { PublishBar } from '@/components/admin/PublishBar';
import { Card } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { EXPORT_FORMATS, type ExportFormat } from '@/domain/import-api';
import { useAdminApi } from '@/hooks/admin/use-admin-api';
import { useAdminFilters } from '@/hooks/admin/use-admin-query';
import { useErrorText } from '@/hooks/app/use-error-text';
import { saveFile } from '@/lib/files';

export function ExportScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ songbookId?: string }>();
  const { callApi } = useAdminApi();
  const { describeError } = useErrorText();
  const [songbookId, setSongbookId] = useState(params.songbookId);
  const [format, setFormat] = useState<ExportFormat>('json');
  const query = useAdminFilters();
  const download = useMutation({
    async mutationFn() {
      const { fileName, bytes } = await callApi((api) =>
        api.downloadExport({ format, songbookId })
      );
      await saveFile(fileName, bytes);
    },
  });
  if (!query.data) return <AdminPendingScreen title={t('export.title')} query={query} />;

  return (
    <AdminScreen
      title={t('export.title')}
      failure={download.error ? describeError(download.error) : undefined}
    >
      <ScrollPage>
        <Card isPadded>
          <EntrySelect
            label={t('fields.songbookId')}
            entries={query.data.songbooks}
            emptyLabel={t('filters.songbooks.all')}
            value={songbookId}
            onChange={(id) => setSongbookId(id || undefined)}
          />
        </Card>
        <Card title={t('export.format')}>
          {EXPORT_FORMATS.map((choice) => (
            <OptionRow
              key={choice}
              role="radio"
              label={t(`export.formats.${choice}`)}
              detail={t(`export.formatDetails.${choice}`)}
              isChecked={choice === format}
              onPress={() => setFormat(choice)}
            />
          ))}
        </Card>
      </ScrollPage>
      <PublishBar
        icon="download"
        label={t('export.action')}
        isBusy={download.isPending}
        onPress={() => download.mutate()}
      />
    </AdminScreen>
  );
}
