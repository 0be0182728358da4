import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

export interface LongListProps<Item> {
  data: Item[];
  keyExtractor(item: Item): string;
  getItemType?(item: Item): string;
  renderItem(info: { item: Item }): ReactElement;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent?: ReactElement;
  /** Called a few screens before the end. */
  onEndReached?(): void;
}

/** A virtualized list that stays usable while the keyboard is open. */
export function LongList<Item>(props: LongListProps<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      onEndReachedThreshold={3}
      // The default anchors the first visible row, which hides rows that arrive above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
