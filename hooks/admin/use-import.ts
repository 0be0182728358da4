import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ImportOptions, importOptionsSchema, type Resolution } from '@/domain/import-api';
import { useDebouncedValue } from '@/hooks/app/use-debounced-value';
import type { PickedFile } from '@/lib/files';
import { useAdminApi } from './use-admin-api';
import { useAdminWrite } from './use-admin-write';

const PREVIEW_DEBOUNCE_MS = 400;

function createImportBody(files: PickedFile[], options: ImportOptions & { baseVersion?: number }) {
  const body = new FormData();
  body.append('options', JSON.stringify(options));
  for (const file of files) body.append('files', file.formValue);
  return body;
}

/** Previews `files` again after each change of options, and publishes exactly what was previewed. */
export function useImport(files: PickedFile[]) {
  const { t } = useTranslation();
  const importId = useId();
  const { callApi } = useAdminApi();
  const { publishWrite, isPublishing, failure } = useAdminWrite();
  const [options, setOptions] = useState(() => importOptionsSchema.parse({}));
  const [isPublished, setIsPublished] = useState(false);
  const previewedOptions = useDebouncedValue(options, PREVIEW_DEBOUNCE_MS);
  const preview = useQuery({
    queryKey: ['importPreview', importId, previewedOptions],
    queryFn: () => callApi((api) => api.previewImport(createImportBody(files, previewedOptions))),
    placeholderData: keepPreviousData,
  });

  async function confirmImport() {
    const body = createImportBody(files, {
      ...previewedOptions,
      baseVersion: preview.data?.baseVersion,
    });
    const hasSucceeded = await publishWrite({
      kind: 'import',
      sendRequest: (api) => api.confirmImport(body),
      describeSuccess: () => t('import.published'),
    });
    setIsPublished(hasSucceeded);
    if (!hasSucceeded) preview.refetch();
  }

  const changeOptions = (changes: Partial<ImportOptions>) => setOptions({ ...options, ...changes });

  function resolveProblems(items: { key: string }[], resolution: Resolution) {
    const resolutions = Object.fromEntries(items.map(({ key }) => [key, resolution]));
    changeOptions({ resolutions: { ...options.resolutions, ...resolutions } });
  }

  return {
    options,
    preview,
    isPreviewing: preview.isFetching || options !== previewedOptions,
    isPublishing,
    isPublished,
    failure,
    changeOptions,
    resolveProblems,
    confirmImport,
  };
}

export type ImportSession = ReturnType<typeof useImport>;
