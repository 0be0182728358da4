import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import type { ImportPreview, Resolution } from '@/domain/import-api';
import type { ImportSession } from '@/hooks/admin/use-import';

const RESOLUTIONS: Resolution[] = ['skip', 'append'];
const MAX_LISTED_NAMES = 8;

/** What the import adds to the filter lists, and its open problems with ways to resolve them all. */
export function ImportSummary({
  preview,
  session,
}: {
  preview: ImportPreview;
  session: ImportSession;
}) {
  const { t } = useTranslation();
  const { songbooks, languages, categories } = preview.newFilters;
  const newNames = [...songbooks.map(({ name }) => name), ...languages, ...categories];
  const names =
    newNames.slice(0, MAX_LISTED_NAMES).join(', ') +
    (newNames.length > MAX_LISTED_NAMES ? '…' : '');
  const unresolvedItems = [...preview.files, ...preview.hymns].filter(
    ({ resolution }) => resolution === null
  );

  function renderBulkAction(resolution: Resolution) {
    const items = unresolvedItems.filter(({ allowedResolutions }) =>
      allowedResolutions.includes(resolution)
    );
    if (items.length < 2) return null;
    return (
      <Chip
        key={resolution}
        label={t(`import.bulkResolutions.${resolution}`)}
        onPress={() => session.resolveProblems(items, resolution)}
      />
    );
  }

  return (
    <>
      {newNames.length > 0 && (
        <AppText variant="small" color="textMuted">
          {t('import.newFilters', { names })}
        </AppText>
      )}
      {preview.unresolvedCount > 0 && (
        <Banner isError message={t('import.unresolved', { count: preview.unresolvedCount })}>
          {RESOLUTIONS.map(renderBulkAction)}
        </Banner>
      )}
    </>
  );
}
