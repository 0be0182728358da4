import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Keyboard } from 'react-native';

/** A virtualized list that stays usable while the keyboard is open. */
export function LongList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      // The default anchors the first visible row, which hides rows that arrive above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
