import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HymnLabel } from '@/components/hymns/HymnRow';
import { SearchResults } from '@/components/search/SearchResults';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { EMPTY_FILTER_SELECTION } from '@/domain/filters';
import { useHymnSearch } from '@/hooks/search/use-hymn-search';
import { layout } from '@/theme/layout';

interface HymnPickerSheetProps {
  onSelect(hymn: HymnLabel): void;
  onClose(): void;
}

export function HymnPickerSheet({ onSelect, onClose }: HymnPickerSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useHymnSearch(text, EMPTY_FILTER_SELECTION);
  return (
    <Sheet title={t('lists.addHymn')} isTall onClose={onClose}>
      <View style={layout.gutters}>
        <SearchBox
          testID="picker-input"
          autoFocus
          label={t('search.placeholder')}
          value={text}
          onChangeText={setText}
        />
      </View>
      <SearchResults
        search={search}
        onClear={() => setText('')}
        onSelect={(hymn) => {
          onSelect(hymn);
          onClose();
        }}
      />
    </Sheet>
  );
}
