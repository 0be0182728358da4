import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { Screen } from '@/components/app/Screen';
import { FilterChips } from '@/components/hymns/FilterChips';
import { SearchResults } from '@/components/search/SearchResults';
import { Button } from '@/components/ui/Button';
import { SearchBox } from '@/components/ui/SearchBox';
import { EMPTY_FILTER_SELECTION } from '@/domain/filters';
import { useIsWideWindow } from '@/hooks/app/use-is-wide-window';
import { useKeyActions } from '@/hooks/app/use-key-actions';
import { useSearchWithJump } from '@/hooks/search/use-search-with-jump';
import { layout } from '@/theme/layout';

export default function SearchScreen() {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const isFocused = useIsFocused();
  const isWideWindow = useIsWideWindow();
  const [selection, setSelection] = useState(EMPTY_FILTER_SELECTION);
  const { text, search, changeText, submitText, openResult } = useSearchWithJump(selection);

  // On a phone, the keyboard would cover the results that the reader has come back to.
  const focusInputOnArrival = useEffectEvent(() => {
    if (text === '' || isWideWindow) inputRef.current?.focus();
  });
  useEffect(() => {
    if (isFocused) focusInputOnArrival();
  }, [isFocused]);
  useKeyActions(isFocused ? { '/': () => inputRef.current?.focus() } : {});

  function clearFiltersOrText() {
    if (Object.values(selection).some(Boolean)) setSelection(EMPTY_FILTER_SELECTION);
    else changeText('');
  }

  return (
    <Screen isTab title={t('search.title')}>
      <View style={layout.listHeader}>
        <SearchBox
          ref={inputRef}
          testID="search-input"
          label={t('search.placeholder')}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitText}
        />
        <FilterChips selection={selection} onChange={setSelection} />
      </View>
      <SearchResults
        search={search}
        onSelect={({ id }) => openResult(id)}
        onClear={clearFiltersOrText}
      >
        <Button
          icon="type"
          label={t('indexes.title')}
          onPress={() => router.navigate('/indexes')}
        />
      </SearchResults>
    </Screen>
  );
}
