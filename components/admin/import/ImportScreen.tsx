import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminScreen } from '@/components/admin/AdminScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { BYTES_PER_MEGABYTE, MAX_IMPORT_FILE_COUNT, MAX_UPLOAD_BYTES } from '@/domain/import-api';
import { type PickedFile, pickDirectoryFiles, pickFiles } from '@/lib/files';
import { ImportReview } from './ImportReview';

export function ImportScreen() {
  const { t } = useTranslation();
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [failure, setFailure] = useState<string>();

  function describeExceededLimit(picked: PickedFile[]): string | undefined {
    if (picked.length > MAX_IMPORT_FILE_COUNT)
      return t('import.messages.too_many_files', { limit: MAX_IMPORT_FILE_COUNT });
    const totalBytes = picked.reduce((total, { size }) => total + size, 0);
    if (totalBytes <= MAX_UPLOAD_BYTES) return undefined;
    return t('import.messages.too_large', { limit: MAX_UPLOAD_BYTES / BYTES_PER_MEGABYTE });
  }

  function acceptFiles(picked: PickedFile[]) {
    const exceededLimit = describeExceededLimit(picked);
    setFailure(exceededLimit);
    if (!exceededLimit) setFiles(picked);
  }
  const reportPickerFailure = () => setFailure(t('import.unreadable'));

  if (files.length > 0) return <ImportReview files={files} onReset={() => setFiles([])} />;
  return (
    <AdminScreen title={t('import.title')} failure={failure}>
      <EmptyState icon="upload-cloud" title={t('import.prompt')} detail={t('import.promptDetail')}>
        <Button
          variant="primary"
          icon="file"
          label={t('import.chooseFiles')}
          onPress={() => pickFiles().then(acceptFiles, reportPickerFailure)}
        />
        <Button
          icon="folder"
          label={t('import.chooseFolder')}
          onPress={() => pickDirectoryFiles().then(acceptFiles, reportPickerFailure)}
        />
      </EmptyState>
    </AdminScreen>
  );
}
