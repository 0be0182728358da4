import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EntrySelect } from '@/components/admin/EntrySelect';
import { Card } from '@/components/ui/Card';
import { SelectField } from '@/components/ui/SelectField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { findById, toggleItem } from '@/domain/arrays';
import {
  CREDIT_FIELDS,
  MAX_CATEGORIES_PER_HYMN,
  MAX_CREDIT_LENGTH,
  MAX_LINK_LENGTH,
  MAX_LYRICS_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/domain/hymn';
import type { HymnFormValues } from '@/domain/hymn-form';
import type { HymnEditorState } from '@/hooks/admin/use-hymn-editor';
import { useErrorText } from '@/hooks/app/use-error-text';
import { type AdminLibrary, findFreeNumber } from '@/services/admin/admin-library';
import { layout } from '@/theme/layout';

const LINK_PROPS = {
  max: MAX_LINK_LENGTH,
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

function useHymnField<Name extends keyof HymnFormValues>(
  { form }: HymnEditorState,
  name: Name,
  max?: number
) {
  const { t } = useTranslation();
  const { describeCode } = useErrorText();
  const { field, fieldState } = useController({ control: form.control, name });
  const code = fieldState.error?.message;
  const labelKey: `fields.${keyof HymnFormValues}` = `fields.${name}`;
  return {
    field,
    label: t(labelKey),
    error: code && describeCode(code, { max, number: field.value }),
  };
}

interface HymnTextFieldProps extends Omit<TextFieldProps, 'label'> {
  editor: HymnEditorState;
  name: Exclude<keyof HymnFormValues, 'categoryIds'>;
  /** For the error message. Longer text is refused rather than cut off. */
  max?: number;
}

function HymnTextField({ editor, name, max, ...props }: HymnTextFieldProps) {
  const { field, ...labels } = useHymnField(editor, name, max);
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      {...labels}
      testID={`editor-${name}`}
      ref={ref}
      readOnly={editor.isPublishing}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function HymnFields({
  editor,
  library,
}: {
  editor: HymnEditorState;
  library: AdminLibrary;
}) {
  const { t } = useTranslation();
  const { field: songbook, ...songbookLabels } = useHymnField(editor, 'songbookId');
  const { field: language, ...languageLabels } = useHymnField(editor, 'languageId');
  const { field: categories, ...categoryLabels } = useHymnField(
    editor,
    'categoryIds',
    MAX_CATEGORIES_PER_HYMN
  );
  const freeNumber = findFreeNumber(library, songbook.value);
  const { baseValues, baseVersion } = editor.draft;

  function changeSongbook(id: string) {
    if (id === songbook.value) return;
    songbook.onChange(id);
    const number = id === baseValues.songbookId ? baseValues.number : findFreeNumber(library, id);
    editor.form.setValue('number', String(number ?? ''), { shouldValidate: true });
    const languageId = findById(library.songbooks, id)?.languageId;
    if (languageId && baseVersion === null) language.onChange(languageId);
  }

  function toggleCategory(id: string) {
    // Filtering drops any category that was deleted since the draft was made.
    categories.onChange(
      toggleItem(categories.value, id)
        .filter((other) => findById(library.categories, other))
        .sort()
    );
  }

  return (
    <>
      <Card isPadded>
        <View style={layout.stack}>
          <EntrySelect
            {...songbookLabels}
            entries={library.songbooks}
            value={songbook.value}
            onChange={changeSongbook}
          />
          <HymnTextField
            editor={editor}
            name="number"
            inputMode="numeric"
            hint={freeNumber === null ? undefined : t('editor.freeNumber', { number: freeNumber })}
          />
          <HymnTextField editor={editor} name="title" max={MAX_TITLE_LENGTH} />
          <EntrySelect
            {...languageLabels}
            entries={library.languages}
            value={language.value}
            onChange={language.onChange}
          />
          <SelectField
            {...categoryLabels}
            isMultiple
            options={library.categories.map(({ id, name }) => ({ id, label: name }))}
            selectedIds={categories.value}
            onSelect={toggleCategory}
          />
          <HymnTextField
            editor={editor}
            name="lyrics"
            max={MAX_LYRICS_LENGTH}
            hint={t('editor.lyricsHint')}
            multiline
            scrollEnabled={false}
            style={styles.lyrics}
          />
        </View>
      </Card>
      <Card isPadded title={t('editor.credits')}>
        <View style={layout.stack}>
          {CREDIT_FIELDS.map((name) => (
            <HymnTextField key={name} editor={editor} name={name} max={MAX_CREDIT_LENGTH} />
          ))}
        </View>
      </Card>
      <Card isPadded title={t('editor.links')}>
        <View style={layout.stack}>
          <HymnTextField
            editor={editor}
            name="audioUrl"
            hint={t('editor.audioHint')}
            {...LINK_PROPS}
          />
          <HymnTextField editor={editor} name="youtubeUrl" {...LINK_PROPS} />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  lyrics: { minHeight: 360, lineHeight: 24, textAlignVertical: 'top' },
});
