import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useShowToast } from '@/contexts/ToastContext';
import { type Hymn, type HymnInput, hymnSchema, MAX_CATEGORIES_PER_HYMN } from '@/domain/hymn';
import {
  createHymnFormValues,
  type HymnFormValues,
  hymnFormSchema,
  hymnFormValuesSchema,
} from '@/domain/hymn-form';
import { mergeFields } from '@/domain/merge';
import { useErrorText } from '@/hooks/app/use-error-text';
import { createRandomId } from '@/lib/random-id';
import type { Draft } from '@/services/preferences/draft-schemas';
import type { Refusal } from './use-admin-write';
import { type DraftBase, useEditor } from './use-editor';

const SELECT_FIELDS = ['songbookId', 'languageId', 'categoryIds'] as const;

function createStoredBase(hymn: Hymn): DraftBase<HymnFormValues> {
  return { id: hymn.id, baseVersion: hymn.version, baseValues: createHymnFormValues(hymn) };
}

/** Edits `storedHymn`, or a new hymn that starts from `defaults`. */
export function useHymnEditor(
  draftKey: string,
  storedHymn: Hymn | null,
  defaults: Partial<HymnInput>
) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { describeCode } = useErrorText();
  const editor = useEditor(useRuntime().preferences.hymnDrafts, draftKey, () =>
    storedHymn
      ? createStoredBase(storedHymn)
      : { id: createRandomId(), baseVersion: null, baseValues: createHymnFormValues(defaults) }
  );
  const { draft, updateDraft, setRebasedDraft, publishAndClose } = editor;
  const { id, baseVersion } = draft;
  const form = useForm({ resolver: zodResolver(hymnFormSchema), defaultValues: draft.values });

  const recordValues = useEffectEvent((values: HymnFormValues) =>
    updateDraft({ values: { ...values } })
  );
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => recordValues(values),
      }),
    [form]
  );

  // An untouched form follows the stored hymn, as after a restore from its history.
  const adoptStoredHymn = useEffectEvent((hymn: Hymn | null) => {
    if (!hymn || hymn.version === baseVersion || editor.isDirty) return;
    const base = createStoredBase(hymn);
    form.reset(base.baseValues);
    updateDraft({ ...base, values: base.baseValues });
  });
  useEffect(() => adoptStoredHymn(storedHymn), [storedHymn]);

  /** A text field with an error takes the focus and scrolls into view, which a select cannot. */
  function announceSelectError() {
    const field = SELECT_FIELDS.find((name) => form.getFieldState(name).invalid);
    if (!field) return;
    const code = form.getFieldState(field).error?.message ?? '';
    showToast({
      message: `${t(`fields.${field}`)}: ${describeCode(code, { max: MAX_CATEGORIES_PER_HYMN })}`,
    });
  }

  function handleSaveRefusal({ code, field, current }: Refusal): boolean {
    if (code === 'stale_state') {
      const stored = hymnSchema.safeParse(current).data;
      const local = form.getValues();
      const remote = createHymnFormValues(stored ?? {});
      const values = stored ? mergeFields({ base: draft.baseValues, local, remote }) : local;
      setRebasedDraft({ id, baseVersion: stored?.version ?? null, baseValues: remote, values });
      return true;
    }
    const fieldName = hymnFormValuesSchema.keyof().safeParse(field?.split('.')[0]).data;
    if (fieldName) form.setError(fieldName, { message: code }, { shouldFocus: true });
    return fieldName !== undefined;
  }

  async function publishHymn(input: HymnInput, loadedVersion: number | null) {
    await publishAndClose({
      kind: loadedVersion === null ? 'create' : 'edit',
      hymnId: id,
      sendRequest: (api) => api.saveHymn(id, { ...input, baseVersion: loadedVersion }),
      describeSuccess: () => t('editor.saved', { title: input.title }),
      handleRefusal: handleSaveRefusal,
    });
  }

  async function deleteHymn(loadedVersion: number) {
    await publishAndClose({
      kind: 'delete',
      hymnId: id,
      sendRequest: (api) => api.deleteHymn(id, loadedVersion),
      describeSuccess: () => t('editor.deleted'),
    });
  }

  async function saveDraft(saved: Draft<HymnFormValues>) {
    if (saved !== draft) form.reset(saved.values);
    updateDraft(saved);
    await form.handleSubmit((input) => publishHymn(input, saved.baseVersion))();
    announceSelectError();
  }

  return {
    form,
    ...editor,
    saveDraft,
    deleteHymn: baseVersion === null ? undefined : () => deleteHymn(baseVersion),
  };
}

export type HymnEditorState = ReturnType<typeof useHymnEditor>;
