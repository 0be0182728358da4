import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HymnLabel } from '@/components/hymns/HymnRow';
import { SearchResults } from '@/components/search/SearchResults';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { EMPTY_FILTER_SELECTION } from '@/domain/filters';
import { useHymnSearch } from '@/hooks/search/use-hymn-search';
import { searchHymns } from '@/services/search/search-hymns';
import { layout } from '@/theme/layout';

interface HymnPickerSheetProps {
  onSelect(hymn: HymnLabel): void;
  onClose(): void;
}

export function HymnPickerSheet({ onSelect, onClose }: HymnPickerSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useHymnSearch(text, EMPTY_FILTER_SELECTION);
  const { database } = useRuntime();

  function selectHymn(hymn: HymnLabel) {
    onSelect(hymn);
    onClose();
  }

  async function selectFirstResult() {
    const [firstResult] = (await searchHymns(database, text, EMPTY_FILTER_SELECTION)).results;
    if (firstResult) selectHymn(firstResult);
  }

  return (
    <Sheet title={t('lists.addHymn')} isTall onClose={onClose}>
      <View style={layout.gutters}>
        <SearchBox
          testID="picker-input"
          autoFocus
          label={t('search.placeholder')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={selectFirstResult}
        />
      </View>
      <SearchResults search={search} onClear={() => setText('')} onSelect={selectHymn} />
    </Sheet>
  );
}
