import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { NO_OPTION_ID } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { IMPORT_FIELDS, type PreviewFile } from '@/domain/import-api';
import type { ImportSession } from '@/hooks/admin/use-import';
import { useImportText } from '@/hooks/admin/use-import-text';
import { layout } from '@/theme/layout';
import { ImportProblems } from './ImportProblems';

const MAX_SAMPLE_LENGTH = 90;

export function ImportFileRow({ file, session }: { file: PreviewFile; session: ImportSession }) {
  const { t } = useTranslation();
  const { describeField } = useImportText();
  const [isMapping, setIsMapping] = useState(false);
  const { columnMappings } = session.options;
  const mapping = columnMappings[file.key] ?? file.table?.mapping ?? [];
  const fieldOptions = IMPORT_FIELDS.map((field) => ({ id: field, label: describeField(field) }));

  function mapColumn(columnIndex: number, optionId: string) {
    const field = IMPORT_FIELDS.find((name) => name === optionId) ?? null;
    const changed = mapping.map((current, index) => (index === columnIndex ? field : current));
    session.changeOptions({ columnMappings: { ...columnMappings, [file.key]: changed } });
  }

  return (
    <View testID="import-file" style={[layout.tightStack, layout.padded]}>
      <AppText variant="strong">{file.name}</AppText>
      <ImportProblems item={file} name={file.name} session={session} />
      {file.table && (
        <View style={layout.chipRow}>
          <Chip icon="columns" label={t('import.columns')} onPress={() => setIsMapping(true)} />
          <AppText variant="small" color="textMuted" style={layout.shrink}>
            {[...new Set(mapping)]
              .flatMap((field) => (field ? describeField(field) : []))
              .join(', ')}
          </AppText>
        </View>
      )}
      {isMapping && (
        <Sheet title={t('import.columns')} onClose={() => setIsMapping(false)}>
          <View style={[layout.stack, layout.gutters]}>
            {file.table?.columns.map(({ name, samples }, index) => (
              <SelectField
                // biome-ignore lint/suspicious/noArrayIndexKey: a column is identified by its index
                key={index}
                label={name || t('import.column', { number: index + 1 })}
                hint={samples.join(' · ').replace(/\s+/g, ' ').slice(0, MAX_SAMPLE_LENGTH)}
                options={[{ id: NO_OPTION_ID, label: t('import.ignoreColumn') }, ...fieldOptions]}
                selectedIds={[mapping[index] ?? NO_OPTION_ID]}
                onSelect={(optionId) => mapColumn(index, optionId)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
