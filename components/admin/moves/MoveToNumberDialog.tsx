import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { typedHymnNumberSchema } from '@/domain/hymn-form';
import type { SongbookHymn } from '@/services/admin/admin-library';
import { layout } from '@/theme/layout';

export interface HymnMove {
  hymnId: string;
  targetNumber: number;
}

interface MoveToNumberDialogProps {
  hymns: SongbookHymn[];
  initialSource: string;
  onSubmit(move: HymnMove): void;
  onClose(): void;
}

export function MoveToNumberDialog({
  hymns,
  initialSource,
  onSubmit,
  onClose,
}: MoveToNumberDialogProps) {
  const { t } = useTranslation();
  const [sourceText, setSourceText] = useState(initialSource);
  const [targetText, setTargetText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const sourceNumber = typedHymnNumberSchema.safeParse(sourceText).data;
  const targetNumber = typedHymnNumberSchema.safeParse(targetText).data;
  const hymn = hymns.find(({ number }) => number === sourceNumber);

  function submitMove() {
    setIsSubmitted(true);
    if (!hymn || !targetNumber) return;
    onSubmit({ hymnId: hymn.id, targetNumber });
    onClose();
  }

  return (
    <Dialog
      title={t('rearrange.moveToNumber')}
      onClose={onClose}
      actions={<Button variant="primary" label={t('editor.preview')} onPress={submitMove} />}
    >
      <View style={[layout.stack, layout.gutters]}>
        <TextField
          autoFocus={initialSource === ''}
          inputMode="numeric"
          label={t('rearrange.sourceNumber')}
          hint={hymn?.title}
          error={isSubmitted && !hymn ? t('rearrange.sourceMissing') : undefined}
          value={sourceText}
          onChangeText={setSourceText}
        />
        <TextField
          autoFocus={initialSource !== ''}
          inputMode="numeric"
          label={t('rearrange.targetNumber')}
          error={isSubmitted && !targetNumber ? t('errors.invalid_number') : undefined}
          value={targetText}
          onChangeText={setTargetText}
          onSubmitEditing={submitMove}
        />
      </View>
    </Dialog>
  );
}
