import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/components/app/Screen';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { DiffSections } from '@/hooks/admin/use-diff-sections';
import type { Editor } from '@/hooks/admin/use-editor';
import { layout } from '@/theme/layout';
import { AdminScreen } from './AdminScreen';
import { ConflictDialog } from './ConflictDialog';
import { DiscardDialog } from './DiscardDialog';
import { PublishBar } from './PublishBar';

interface EditorScreenProps<Values> extends ScreenProps {
  editor: Editor<Values>;
  describeValues(values: Values): DiffSections;
  deletion?: { label: string; question: string; onConfirm(): void };
}

/** The frame of every editor: Save and Delete, and the questions that guard unsaved work. */
export function EditorScreen<Values>(props: EditorScreenProps<Values>) {
  const { editor, describeValues, deletion, children, ...screenProps } = props;
  const { draft, rebasedDraft, leavePrompt } = editor;
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <AdminScreen {...screenProps} failure={editor.failure}>
      {/* A successful save closes the editor, which would lose changes made while it was under way. */}
      <View style={[layout.fill, editor.isPublishing && styles.locked]}>{children}</View>
      <PublishBar
        summary={editor.isRestored ? t('editor.restored') : undefined}
        label={t('common.save')}
        isBusy={editor.isPublishing}
        onPress={() => editor.saveDraft(draft)}
      >
        {deletion && (
          <Button
            variant="quietDanger"
            label={deletion.label}
            disabled={editor.isPublishing}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </PublishBar>
      {deletion && isDeleting && (
        <ConfirmDialog
          isDestructive
          title={deletion.label}
          message={deletion.question}
          confirmLabel={deletion.label}
          onConfirm={deletion.onConfirm}
          onClose={() => setIsDeleting(false)}
        />
      )}
      {leavePrompt && <DiscardDialog prompt={leavePrompt} />}
      {rebasedDraft && (
        <ConflictDialog
          published={describeValues(rebasedDraft.baseValues)}
          edited={describeValues(rebasedDraft.values)}
          isDeleted={draft.baseVersion !== null && rebasedDraft.baseVersion === null}
          onSaveEdited={() => editor.saveDraft(rebasedDraft)}
          onKeepPublished={editor.closeEditor}
          onClose={() => editor.setRebasedDraft(null)}
        />
      )}
    </AdminScreen>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
