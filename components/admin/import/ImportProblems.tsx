import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import type { PreviewFile, PreviewHymn } from '@/domain/import-api';
import type { ImportSession } from '@/hooks/admin/use-import';
import { useImportText } from '@/hooks/admin/use-import-text';
import { layout } from '@/theme/layout';

interface ImportProblemsProps {
  item: PreviewFile | PreviewHymn;
  name: string;
  session: ImportSession;
}

/** The problems and notes of one file or hymn, with the choices that resolve them. */
export function ImportProblems({ item, name, session }: ImportProblemsProps) {
  const { t } = useTranslation();
  const { describeMessage } = useImportText();
  const { problems, notes, allowedResolutions } = item;
  return (
    <View style={layout.tightStack}>
      {problems.length > 0 && (
        <AppText variant="small" color={item.resolution ? 'textMuted' : 'danger'}>
          {problems.map(describeMessage).join('\n')}
        </AppText>
      )}
      {notes.length > 0 && (
        <AppText variant="small" color="textMuted">
          {notes.map(describeMessage).join('\n')}
        </AppText>
      )}
      {allowedResolutions.length > 0 && (
        <ChoiceGroup
          label={name}
          isLabelHidden
          choices={allowedResolutions}
          value={session.options.resolutions[item.key] ?? null}
          getChoiceLabel={(resolution) => t(`import.resolutions.${resolution}`)}
          onChange={(resolution) => session.resolveProblems([item], resolution)}
        />
      )}
    </View>
  );
}
