import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EditorScreen } from '@/components/admin/EditorScreen';
import { HymnPage } from '@/components/reader/HymnPage';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/contexts/ThemeContext';
import { findById } from '@/domain/arrays';
import type { Hymn, HymnInput } from '@/domain/hymn';
import { normalizeMultilineText } from '@/domain/text';
import { useDiffSections } from '@/hooks/admin/use-diff-sections';
import { useHymnEditor } from '@/hooks/admin/use-hymn-editor';
import { useIsWideWindow } from '@/hooks/app/use-is-wide-window';
import type { AdminLibrary } from '@/services/admin/admin-library';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { HymnFields } from './HymnFields';

interface HymnEditorProps {
  title: string;
  draftKey: string;
  library: AdminLibrary;
  storedHymn: Hymn | null;
  defaults: Partial<HymnInput>;
}

export function HymnEditor({ title, draftKey, library, storedHymn, defaults }: HymnEditorProps) {
  const { t } = useTranslation();
  const colors = useTheme();
  const isWideWindow = useIsWideWindow();
  const { describeHymn } = useDiffSections();
  const editor = useHymnEditor(draftKey, storedHymn, defaults);
  const { draft, deleteHymn } = editor;
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  const values = useDeferredValue(draft.values);
  const preview = (
    <View style={[layout.column, { padding: spacing.xl }]}>
      <HymnPage
        caption={`${findById(library.songbooks, values.songbookId)?.name ?? ''} · ${values.number}`}
        hymn={{
          ...values,
          title: values.title || title,
          lyrics: normalizeMultilineText(values.lyrics),
          languageTag: findById(library.languages, values.languageId)?.tag ?? null,
        }}
      />
    </View>
  );

  return (
    <EditorScreen
      title={title}
      editor={editor}
      describeValues={(described) => describeHymn(described, library)}
      deletion={
        deleteHymn && {
          label: t('common.delete'),
          question: t('editor.deleteDetail', { title: draft.baseValues.title }),
          onConfirm: deleteHymn,
        }
      }
      actions={
        <>
          {deleteHymn && (
            <IconButton
              icon="clock"
              color="onChrome"
              label={t('history.title')}
              onPress={() =>
                router.push({ pathname: '/admin/history', params: { hymnId: draft.id } })
              }
            />
          )}
          {!isWideWindow && (
            <IconButton
              icon="eye"
              color="onChrome"
              label={t('editor.preview')}
              onPress={() => setIsPreviewOpen(true)}
            />
          )}
        </>
      }
    >
      <View style={layout.panes}>
        <View style={layout.fill}>
          <ScrollPage>
            <HymnFields editor={editor} library={library} />
          </ScrollPage>
        </View>
        {isWideWindow && (
          <View style={[layout.fill, { backgroundColor: colors.page }]}>
            <ScrollView role="region" aria-label={t('editor.preview')} tabIndex={0}>
              {preview}
            </ScrollView>
          </View>
        )}
      </View>
      {isPreviewOpen && (
        <Sheet title={t('editor.preview')} onClose={() => setIsPreviewOpen(false)}>
          {preview}
        </Sheet>
      )}
    </EditorScreen>
  );
}
