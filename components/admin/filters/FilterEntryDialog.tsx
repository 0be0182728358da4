import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntrySelect } from '@/components/admin/EntrySelect';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { findById } from '@/domain/arrays';
import { type FilterEntry, type FilterKind, type Filters, filtersSchema } from '@/domain/filters';
import { useErrorText } from '@/hooks/app/use-error-text';
import { layout } from '@/theme/layout';

interface FilterEntryDialogProps {
  kind: FilterKind;
  filters: Filters;
  initialEntry: FilterEntry;
  /** Receives the whole list, with the entry added or replaced. */
  onSubmit(entries: FilterEntry[]): void;
  onClose(): void;
}

export function FilterEntryDialog({
  kind,
  filters,
  initialEntry,
  onSubmit,
  onClose,
}: FilterEntryDialogProps) {
  const { t } = useTranslation();
  const { describeIssue } = useErrorText();
  const [entry, setEntry] = useState(initialEntry);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const entries: FilterEntry[] = filters[kind];
  const isNew = !findById(entries, entry.id);
  const result = filtersSchema.shape[kind].safeParse(
    isNew ? [...entries, entry] : entries.map((other) => (other.id === entry.id ? entry : other))
  );

  function submitEntry() {
    setIsSubmitted(true);
    if (!result.success) return;
    onSubmit(result.data);
    onClose();
  }

  const bindField = (field: 'name' | 'abbr' | 'tag') => ({
    label: t(`fields.${field}`),
    value: entry[field] ?? '',
    error: isSubmitted
      ? describeIssue(result.error?.issues.find(({ path }) => path[1] === field))
      : undefined,
    onChangeText: (text: string) => setEntry({ ...entry, [field]: text }),
    onSubmitEditing: submitEntry,
  });

  return (
    <Dialog
      title={isNew ? t(`filters.${kind}.add`) : initialEntry.name}
      onClose={onClose}
      actions={<Button variant="primary" label={t('common.done')} onPress={submitEntry} />}
    >
      <View style={[layout.stack, layout.gutters]}>
        <TextField autoFocus {...bindField('name')} />
        {kind === 'languages' && (
          <TextField
            {...bindField('tag')}
            hint={t('filters.tagHint')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        {kind === 'songbooks' && (
          <>
            <TextField
              {...bindField('abbr')}
              hint={t('filters.abbrHint')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <EntrySelect
              label={t('fields.languageId')}
              entries={filters.languages}
              emptyLabel={t('filters.noLanguage')}
              value={entry.languageId}
              onChange={(id) => setEntry({ ...entry, languageId: id || null })}
            />
          </>
        )}
      </View>
    </Dialog>
  );
}
