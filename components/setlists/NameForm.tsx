import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { MAX_SETLIST_NAME_LENGTH, setlistSchema } from '@/domain/setlist';
import { useErrorText } from '@/hooks/app/use-error-text';
import { layout } from '@/theme/layout';

export interface NameFormProps {
  initialName?: string;
  onSubmit(name: string): void;
}

export function NameForm({ initialName = '', onSubmit }: NameFormProps) {
  const { t } = useTranslation();
  const { describeIssue } = useErrorText();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string>();

  function submitName() {
    const result = setlistSchema.shape.name.safeParse(name);
    if (result.success) onSubmit(result.data);
    else setError(describeIssue(result.error.issues[0]));
  }

  return (
    <View style={[layout.stack, layout.gutters]}>
      <TextField
        autoFocus
        label={t('fields.name')}
        placeholder={t('lists.namePlaceholder')}
        maxLength={MAX_SETLIST_NAME_LENGTH}
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <Button variant="primary" label={t('common.save')} onPress={submitName} />
    </View>
  );
}
