import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { FilterSelection } from '@/domain/filters';
import { useOpenHymn } from '@/hooks/app/use-open-hymn';
import { searchHymns } from '@/services/search/search-hymns';
import { useHymnSearch } from './use-hymn-search';

/** A search in which a reference such as "SB 12" opens its hymn, once per edit of the text. */
export function useSearchWithJump(selection: FilterSelection) {
  const { database } = useRuntime();
  const openHymn = useOpenHymn();
  const [text, setText] = useState('');
  const search = useHymnSearch(text, selection);
  const isJumpEnabled = useRef(false);

  function changeText(nextText: string) {
    isJumpEnabled.current = true;
    setText(nextText);
  }

  function openResult(id: string) {
    isJumpEnabled.current = false;
    Keyboard.dismiss();
    openHymn({ id });
  }

  async function submitText() {
    const { jump } = await searchHymns(database, text, selection);
    if (jump) openResult(jump.hymnId);
  }

  const jumpIfImmediate = useEffectEvent((response: typeof search.data) => {
    if (!isJumpEnabled.current || response?.text !== text) return;
    if (response.jump?.isImmediate) openResult(response.jump.hymnId);
  });
  useEffect(() => jumpIfImmediate(search.data), [search.data]);

  return { text, search, changeText, submitText, openResult };
}
