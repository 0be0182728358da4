import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdminPendingScreen } from '@/components/admin/AdminPendingScreen';
import { EditorScreen } from '@/components/admin/EditorScreen';
import { EntriesEditor } from '@/components/setlists/EntriesEditor';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { TextField } from '@/components/ui/TextField';
import { findById } from '@/domain/arrays';
import type { Board } from '@/domain/setlist';
import { useAdminBoards } from '@/hooks/admin/use-admin-query';
import { useBoardEditor } from '@/hooks/admin/use-board-editor';
import { useDiffSections } from '@/hooks/admin/use-diff-sections';
import { useToday } from '@/hooks/app/use-today';
import { layout } from '@/theme/layout';

export function BoardEditorScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAdminBoards();
  if (!query.data) return <AdminPendingScreen title={t('board.title')} query={query} />;
  return <BoardEditor key={id} draftKey={id} board={findById(query.data, id)} />;
}

function BoardEditor({ draftKey, board }: { draftKey: string; board: Board | undefined }) {
  const { t } = useTranslation();
  const today = useToday();
  const { describeBoard } = useDiffSections();
  const editor = useBoardEditor(draftKey, board);
  const { changeValues, getFieldError, deleteBoard } = editor;
  const { name, date, entries } = editor.draft.values;

  return (
    <EditorScreen
      title={t('board.title')}
      editor={editor}
      describeValues={describeBoard}
      deletion={
        deleteBoard && {
          label: t('board.delete'),
          question: t('board.deleteDetail', { name }),
          onConfirm: deleteBoard,
        }
      }
    >
      <ScrollPage>
        <Card isPadded>
          <View style={layout.stack}>
            <TextField
              label={t('fields.name')}
              value={name}
              readOnly={editor.isPublishing}
              error={getFieldError('name')}
              onChangeText={(text) => changeValues({ name: text })}
            />
            <DateField
              label={t('fields.date')}
              hint={date < today ? t('board.pastDate') : t('board.dateHint')}
              error={getFieldError('date')}
              value={date}
              onChange={(changed) => changeValues({ date: changed })}
            />
          </View>
        </Card>
        <Field label={t('hymns.title')} error={getFieldError('entries') && t('board.noHymns')}>
          <EntriesEditor
            entries={entries}
            onChange={(changed) => changeValues({ entries: changed })}
          />
        </Field>
      </ScrollPage>
    </EditorScreen>
  );
}
