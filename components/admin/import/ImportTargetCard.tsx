import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntrySelect } from '@/components/admin/EntrySelect';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { MAX_ABBR_LENGTH, MAX_FILTER_NAME_LENGTH } from '@/domain/filters';
import { type ImportSession, NEW_SONGBOOK_ID } from '@/hooks/admin/use-import';
import { layout } from '@/theme/layout';

export function ImportTargetCard({ session }: { session: ImportSession }) {
  const { options, songbooks, targetId, targetError, changeTarget, changeOptions } = session;
  const { t } = useTranslation();

  const bindOption = (name: 'songbookName' | 'songbookAbbr' | 'language') => ({
    value: options[name] ?? '',
    maxLength: name === 'songbookAbbr' ? MAX_ABBR_LENGTH : MAX_FILTER_NAME_LENGTH,
    onChangeText: (text: string) => changeOptions({ [name]: text }),
  });

  return (
    <Card isPadded>
      <View style={layout.stack}>
        <EntrySelect
          label={t('import.target')}
          entries={[{ id: NEW_SONGBOOK_ID, name: t('import.newSongbook'), order: 0 }, ...songbooks]}
          emptyLabel={t('import.songbookFromFile')}
          value={targetId}
          onChange={changeTarget}
        />
        {targetId === NEW_SONGBOOK_ID && (
          <>
            <TextField label={t('fields.name')} {...bindOption('songbookName')} />
            <TextField
              label={t('fields.abbr')}
              hint={t('filters.abbrHint')}
              error={targetError && t(`errors.${targetError}`)}
              autoCapitalize="characters"
              autoCorrect={false}
              {...bindOption('songbookAbbr')}
            />
          </>
        )}
        <TextField
          label={t('fields.languageId')}
          hint={t('import.languageHint')}
          {...bindOption('language')}
        />
      </View>
    </Card>
  );
}
