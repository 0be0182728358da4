import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { Keyboard } from 'react-native';

export interface LongListHandle {
  scrollToTop(): void;
}

export interface LongListProps<Item> {
  listRef?: Ref<LongListHandle>;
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
export function LongList<Item>({ listRef, ...props }: LongListProps<Item>) {
  const flashListRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(listRef, () => ({ scrollToTop: () => flashListRef.current?.scrollToTop() }));
  return (
    <FlashList
      ref={flashListRef}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      onEndReachedThreshold={3}
      // The default anchors the first visible row, which hides rows that arrive above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
