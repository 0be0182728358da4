import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdminScreen } from '@/components/admin/AdminScreen';
import { DiscardDialog } from '@/components/admin/DiscardDialog';
import { PublishBar } from '@/components/admin/PublishBar';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { SectionedList } from '@/components/ui/SectionedList';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ImportPreview } from '@/domain/import-api';
import { useImport } from '@/hooks/admin/use-import';
import { useErrorText } from '@/hooks/app/use-error-text';
import type { PickedFile } from '@/lib/files';
import { layout } from '@/theme/layout';
import { ImportFileRow } from './ImportFileRow';
import { ImportHymnRow } from './ImportHymnRow';
import { ImportProgress } from './ImportProgress';
import { ImportSummary } from './ImportSummary';
import { ImportTargetCard } from './ImportTargetCard';

const STATUS_ORDER = ['problem', 'changed', 'new', 'skipped', 'unchanged'] as const;

/** Returns the files that need attention, and then every hymn, by status. */
function listPreviewRows({ files, hymns }: ImportPreview) {
  return [
    ...files.filter(({ problems, notes, table }) => table || problems.length + notes.length > 0),
    ...STATUS_ORDER.flatMap((status) => hymns.filter((hymn) => hymn.status === status)),
  ];
}

export function ImportReview({ files, onReset }: { files: PickedFile[]; onReset(): void }) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const session = useImport(files);
  const { data: preview, error, refetch } = session.preview;
  const writeCount = preview ? preview.counts.new + preview.counts.changed : 0;
  const describeCount = (status: (typeof STATUS_ORDER)[number]) =>
    t(`import.statuses.${status}`, { total: preview?.counts[status] });
  const countsText = STATUS_ORDER.filter(
    (status) => status !== 'problem' && preview?.counts[status]
  )
    .map(describeCount)
    .join(' · ');

  if (session.isPublishing || session.isPublished) {
    return (
      <AdminScreen title={t('import.title')}>
        <ImportProgress isPublished={session.isPublished} hymnCount={writeCount} />
      </AdminScreen>
    );
  }
  return (
    <AdminScreen title={t('import.title')} background="page" failure={session.failure}>
      <View style={[layout.fill, layout.column]}>
        <SectionedList
          rows={preview ? listPreviewRows(preview) : []}
          getRowKey={(item) => item.key}
          getSectionTitle={(item) =>
            'status' in item ? describeCount(item.status) : t('import.files')
          }
          renderRow={(item) =>
            'status' in item ? (
              <ImportHymnRow key={item.key} hymn={item} session={session} />
            ) : (
              <ImportFileRow key={item.key} file={item} session={session} />
            )
          }
          ListHeaderComponent={
            <View style={[layout.stack, layout.padded]}>
              <ImportTargetCard session={session} />
              {preview && <ImportSummary preview={preview} session={session} />}
            </View>
          }
          ListEmptyComponent={
            error ? <ErrorState detail={describeError(error)} onRetry={refetch} /> : <Skeleton />
          }
        />
      </View>
      <PublishBar
        summary={session.isPreviewing ? t('import.reading', { count: files.length }) : countsText}
        label={t('common.confirm')}
        disabled={
          session.isPreviewing ||
          session.targetError !== undefined ||
          writeCount === 0 ||
          preview?.unresolvedCount !== 0
        }
        onPress={session.confirmImport}
      >
        <Button label={t('common.cancel')} onPress={onReset} />
      </PublishBar>
      {session.leavePrompt && <DiscardDialog prompt={session.leavePrompt} />}
    </AdminScreen>
  );
}
