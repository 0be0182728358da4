import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HymnPage } from '@/components/reader/HymnPage';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import type { PreviewHymn } from '@/domain/import-api';
import type { ImportSession } from '@/hooks/admin/use-import';
import { useImportText } from '@/hooks/admin/use-import-text';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { ImportProblems } from './ImportProblems';

export function ImportHymnRow({ hymn, session }: { hymn: PreviewHymn; session: ImportSession }) {
  const { t } = useTranslation();
  const { describeField } = useImportText();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const reference = [hymn.songbookAbbr, hymn.number].filter(Boolean).join(' ');
  const title = hymn.title || hymn.fileName;
  const details = [
    reference,
    hymn.status === 'problem' && hymn.fileName,
    ...hymn.changedFields.map(describeField),
  ];

  return (
    <View testID="import-hymn">
      <MenuRow
        label={title}
        detail={details.filter(Boolean).join(' · ')}
        trailingIcon="eye"
        onPress={() => setIsPreviewOpen(true)}
      />
      {hymn.problems.length + hymn.notes.length > 0 && (
        <View style={[layout.gutters, { paddingBottom: spacing.sm }]}>
          <ImportProblems item={hymn} name={title} session={session} />
        </View>
      )}
      {isPreviewOpen && (
        <Sheet isWide title={t('editor.preview')} onClose={() => setIsPreviewOpen(false)}>
          <View style={layout.padded}>
            <HymnPage hymn={{ ...hymn, title }} caption={reference} />
          </View>
        </Sheet>
      )}
    </View>
  );
}
