import { dequal } from 'dequal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useGoBack } from '@/hooks/app/use-go-back';
import { usePreference } from '@/hooks/app/use-preference';
import type { Draft } from '@/services/preferences/draft-schemas';
import type { Preference } from '@/services/preferences/preference';
import { useAdminWrite, type WriteOptions } from './use-admin-write';
import { useLeavePrompt } from './use-leave-prompt';

/** The route parameter, and the draft key, of an editor that creates something. */
export const NEW_DRAFT_KEY = 'new';

type DraftStore<Values> = Preference<(Draft<Values> & { key: string })[]>;
export type DraftBase<Values> = Omit<Draft<Values>, 'values'>;

/**
 * What every editor shares. Its draft is stored on each change, restored when the editor next
 * opens, and dropped only once it is published or the admin discards it.
 */
export function useEditor<Values>(
  store: DraftStore<Values>,
  key: string,
  createBase: () => DraftBase<Values>
) {
  const goBack = useGoBack();
  const [storedDrafts, updateDrafts] = usePreference(store);
  const [restoredDraft] = useState(storedDrafts.find((stored) => stored.key === key));
  const [draft, setDraft] = useState<Draft<Values>>(() => {
    const base = restoredDraft ?? createBase();
    return { values: base.baseValues, ...base };
  });
  /** Set after a conflict: the draft as it would be on top of the other admin's write. */
  const [rebasedDraft, setRebasedDraft] = useState<Draft<Values> | null>(null);
  const { publishWrite, isPublishing, failure } = useAdminWrite();
  const [isClosing, setIsClosing] = useState(false);
  const isDirty = !isClosing && !dequal(draft.values, draft.baseValues);

  const writeDraft = (written: Draft<Values> | null) =>
    updateDrafts((drafts) => [
      ...(written ? [{ ...written, key }] : []),
      ...drafts.filter((stored) => stored.key !== key),
    ]);

  // An editor that never had changes must not delete a draft that another tab stored under `key`.
  const hasBeenDirty = useRef(false);
  const storeDraft = useEffectEvent(writeDraft);
  useEffect(() => {
    if (isDirty) hasBeenDirty.current = true;
    if (hasBeenDirty.current) storeDraft(isDirty ? draft : null);
  }, [draft, isDirty]);

  const leavePrompt = useLeavePrompt(isDirty, () => writeDraft(null));

  // Leaving waits for the render in which the prompt is off.
  const leaveEditor = useEffectEvent(goBack);
  useEffect(() => {
    if (isClosing) leaveEditor();
  }, [isClosing]);

  async function publishAndClose<Response>(write: WriteOptions<Response>) {
    if (await publishWrite(write)) setIsClosing(true);
  }

  return {
    draft,
    rebasedDraft,
    setRebasedDraft,
    publishAndClose,
    isPublishing,
    failure,
    isDirty,
    isRestored: restoredDraft !== undefined && isDirty,
    updateDraft: (changes: Partial<Draft<Values>>) =>
      setDraft((current) => ({ ...current, ...changes })),
    closeEditor: () => setIsClosing(true),
    leavePrompt,
  };
}

export type Editor<Values> = ReturnType<typeof useEditor<Values>> & {
  saveDraft(draft: Draft<Values>): Promise<void>;
};
