import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { getUpcomingSunday } from '@/domain/calendar-date';
import { mergeFields } from '@/domain/merge';
import { type Board, type BoardInput, boardInputSchema, boardSchema } from '@/domain/setlist';
import { useErrorText } from '@/hooks/app/use-error-text';
import { useToday } from '@/hooks/app/use-today';
import { createRandomId } from '@/lib/random-id';
import type { Draft } from '@/services/preferences/draft-schemas';
import { useEditor } from './use-editor';

export function useBoardEditor(draftKey: string, board: Board | undefined) {
  const { t } = useTranslation();
  const today = useToday();
  const { describeIssue } = useErrorText();
  const newBoard = {
    name: t('lists.namePlaceholder'),
    date: getUpcomingSunday(today),
    entries: [],
  };
  const describeBase = (stored: Board | undefined) => ({
    baseVersion: stored?.version ?? null,
    baseValues: stored ? boardInputSchema.parse(stored) : newBoard,
  });

  const editor = useEditor(useRuntime().preferences.boardDrafts, draftKey, () => ({
    id: board?.id ?? createRandomId(),
    ...describeBase(board),
  }));
  const { draft, updateDraft, setRebasedDraft, publishAndClose } = editor;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const issues = isSubmitted ? boardInputSchema.safeParse(draft.values).error?.issues : undefined;

  async function saveDraft(saved: Draft<BoardInput>) {
    const { id, baseVersion, baseValues: base, values: local } = saved;
    updateDraft(saved);
    setIsSubmitted(true);
    if (!boardInputSchema.safeParse(local).success) return;
    await publishAndClose({
      kind: 'board',
      sendRequest: (api) => api.saveBoard(id, { ...local, baseVersion }),
      describeSuccess: () => t('board.saved'),
      handleRefusal({ code, current }) {
        if (code !== 'stale_state') return false;
        const stored = boardSchema.safeParse(current).data;
        const rebased = describeBase(stored);
        const values = stored ? mergeFields({ base, local, remote: rebased.baseValues }) : local;
        setRebasedDraft({ id, ...rebased, values });
        return true;
      },
    });
  }

  async function deleteBoard(baseVersion: number) {
    await publishAndClose({
      kind: 'board',
      sendRequest: (api) => api.deleteBoard(draft.id, baseVersion),
      describeSuccess: () => t('board.deleted'),
    });
  }

  const { baseVersion } = draft;
  return {
    ...editor,
    saveDraft,
    deleteBoard: baseVersion === null ? undefined : () => deleteBoard(baseVersion),
    changeValues: (changes: Partial<BoardInput>) =>
      updateDraft({ values: { ...draft.values, ...changes } }),
    getFieldError: (field: keyof BoardInput) =>
      describeIssue(issues?.find(({ path }) => path[0] === field)),
  };
}
