import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntrySelect } from '@/components/admin/EntrySelect';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { findById } from '@/domain/arrays';
import { MAX_ABBR_LENGTH, MAX_FILTER_NAME_LENGTH } from '@/domain/filters';
import { useAdminQuery } from '@/hooks/admin/use-admin-query';
import type { ImportSession } from '@/hooks/admin/use-import';
import { layout } from '@/theme/layout';

/** Contains a space, so that it equals no stored id. */
const NEW_SONGBOOK_ID = 'new songbook';

export function ImportTargetCard({
  session: { options, changeOptions },
}: {
  session: ImportSession;
}) {
  const { t } = useTranslation();
  const songbooks = useAdminQuery(['filters'], (api) => api.fetchFilters()).data?.songbooks ?? [];
  const [targetId, setTargetId] = useState<string>();

  function changeTarget(id: string) {
    setTargetId(id);
    changeOptions({ songbookAbbr: findById(songbooks, id)?.abbr ?? null, songbookName: null });
  }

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
