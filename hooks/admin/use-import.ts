import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findById } from '@/domain/arrays';
import { getNameKey, type Songbook } from '@/domain/filters';
import { type ImportOptions, importOptionsSchema, type Resolution } from '@/domain/import-api';
import { useDebouncedValue } from '@/hooks/app/use-debounced-value';
import type { PickedFile } from '@/lib/files';
import { useAdminApi } from './use-admin-api';
import { useAdminFilters } from './use-admin-query';
import { useAdminWrite } from './use-admin-write';
import { useLeavePrompt } from './use-leave-prompt';

const PREVIEW_DEBOUNCE_MS = 400;

/** Contains a space, so that it equals no stored id. */
export const NEW_SONGBOOK_ID = 'new songbook';

/** The server would take a stored abbreviation to mean that songbook, rather than a new one. */
function checkNewAbbr(
  abbr: string | null,
  songbooks: Songbook[]
): 'required' | 'duplicate_abbr' | undefined {
  const key = getNameKey(abbr?.trim() ?? '');
  if (key === '') return 'required';
  return songbooks.some((songbook) => getNameKey(songbook.abbr) === key)
    ? 'duplicate_abbr'
    : undefined;
}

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
  const songbooks = useAdminFilters().data?.songbooks ?? [];
  const [targetId, setTargetId] = useState<string>();
  const hasDecisions =
    Object.keys({ ...options.resolutions, ...options.columnMappings }).length > 0;
  const leavePrompt = useLeavePrompt(hasDecisions && !isPublished);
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

  function changeTarget(id: string) {
    setTargetId(id);
    changeOptions({ songbookAbbr: findById(songbooks, id)?.abbr ?? null, songbookName: null });
  }

  function resolveProblems(items: { key: string }[], resolution: Resolution) {
    const resolutions = Object.fromEntries(items.map(({ key }) => [key, resolution]));
    changeOptions({ resolutions: { ...options.resolutions, ...resolutions } });
  }

  return {
    options,
    songbooks,
    targetId,
    targetError:
      targetId === NEW_SONGBOOK_ID ? checkNewAbbr(options.songbookAbbr, songbooks) : undefined,
    leavePrompt,
    preview,
    isPreviewing: preview.isFetching || options !== previewedOptions,
    isPublishing,
    isPublished,
    failure,
    changeOptions,
    changeTarget,
    resolveProblems,
    confirmImport,
  };
}

export type ImportSession = ReturnType<typeof useImport>;
