import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { DiffSections } from '@/hooks/admin/use-diff-sections';
import { layout } from '@/theme/layout';
import { DiffLines, SectionDiff } from './SectionDiff';

interface ConflictDialogProps {
  published: DiffSections;
  edited: DiffSections;
  isDeleted: boolean;
  onSaveEdited(): void;
  onKeepPublished(): void;
  /** Called after either choice, and alone to return to the form. */
  onClose(): void;
}

export function ConflictDialog(props: ConflictDialogProps) {
  const { published, edited, isDeleted, onSaveEdited, onKeepPublished, onClose } = props;
  const { t } = useTranslation();

  function resolveConflict(applyChoice: () => void) {
    onClose();
    applyChoice();
  }

  return (
    <Dialog
      isWide
      title={t('conflict.title')}
      onClose={onClose}
      actions={
        <>
          <Button
            label={t('conflict.keepPublished')}
            onPress={() => resolveConflict(onKeepPublished)}
          />
          <Button
            variant="primary"
            label={t('conflict.saveEdited')}
            onPress={() => resolveConflict(onSaveEdited)}
          />
        </>
      }
    >
      <View style={[layout.stack, layout.gutters]}>
        <AppText>{isDeleted ? t('conflict.deleted') : t('conflict.changed')}</AppText>
        {!isDeleted && (
          <>
            <View>
              <DiffLines mark="removed" text={t('conflict.publishedLegend')} />
              <DiffLines mark="added" text={t('conflict.editedLegend')} />
            </View>
            <SectionDiff before={published} after={edited} />
          </>
        )}
      </View>
    </Dialog>
  );
}
