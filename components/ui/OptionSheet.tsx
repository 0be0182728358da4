import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { foldText } from '@/domain/fold';
import { layout } from '@/theme/layout';
import { AppText } from './AppText';
import { LongList } from './LongList';
import { OptionRow } from './OptionRow';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

/** The id of an "All" or "None" option. No stored entry has it. */
export const NO_OPTION_ID = '';

export interface Option {
  id: string;
  label: string;
  /** Searched like `label`. */
  abbr?: string;
  detail?: string;
}

export interface OptionListProps {
  options: Option[];
  selectedIds: string[];
  /** Keeps the sheet open after a press, and draws checkboxes. */
  isMultiple?: boolean;
  onSelect(id: string): void;
}

interface OptionSheetProps extends OptionListProps {
  title: string;
  onClose(): void;
}

export function OptionSheet(props: OptionSheetProps) {
  const { title, options, selectedIds, isMultiple, onSelect, onClose } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  const renderOption = (option: Option) => (
    <OptionRow
      key={option.id}
      role={isMultiple ? 'checkbox' : 'radio'}
      label={option.label}
      detail={[option.abbr, option.detail].filter(Boolean).join(' · ')}
      isChecked={selectedIds.includes(option.id)}
      onPress={() => {
        onSelect(option.id);
        if (!isMultiple) onClose();
      }}
    />
  );

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        {options.map(renderOption)}
      </Sheet>
    );
  }

  const foldedQuery = foldText(query);
  const matches = options.filter((option) =>
    foldText(`${option.label} ${option.abbr ?? ''}`).includes(foldedQuery)
  );
  return (
    <Sheet title={title} isTall onClose={onClose}>
      <View style={layout.gutters}>
        <SearchBox label={t('search.title')} value={query} onChangeText={setQuery} />
      </View>
      <LongList
        data={matches}
        keyExtractor={(option) => `option-${option.id}`}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <AppText color="textMuted" style={layout.padded}>
            {t('common.noMatches')}
          </AppText>
        }
      />
    </Sheet>
  );
}
