import { useVirtualizer } from '@tanstack/react-virtual';
import {
  memo,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';
import { sizes } from '@/theme/tokens';
import type { LongListProps } from './LongList';

const OVERSCAN_ROW_COUNT = 6;
const END_THRESHOLD_ROW_COUNT = 40;

function ListCell<Item>({
  item,
  renderItem,
}: { item: Item } & Pick<LongListProps<Item>, 'renderItem'>) {
  return <View>{renderItem({ item })}</View>;
}

const MemoizedListCell = memo(ListCell) as typeof ListCell;

/** FlashList recycles rows out of document order, which is the order of Tab and of screen readers. */
export function LongList<Item>(props: LongListProps<Item>) {
  // The virtualizer is one mutable object, so the React Compiler must not memoize its results.
  'use no memo';
  const { data, keyExtractor, renderItem, onEndReached } = props;
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  useImperativeHandle(props.listRef, () => ({
    scrollToTop: () => scrollerRef.current?.scrollTo(0, 0),
  }));
  const getItemKey = useCallback(
    (index: number) => keyExtractor(data[index] as Item),
    [data, keyExtractor]
  );
  const virtualizer = useVirtualizer({
    count: data.length,
    getItemKey,
    getScrollElement: () => scrollerRef.current,
    estimateSize: () => sizes.rowHeight + 1,
    overscan: OVERSCAN_ROW_COUNT,
    scrollMargin: headerHeight,
    useFlushSync: false,
  });
  const cells = virtualizer.getVirtualItems();
  const { index: startIndex = 0, start: startOffset = headerHeight } = cells[0] ?? {};
  const endIndex = startIndex + cells.length;

  const isNearEnd = data.length - endIndex < END_THRESHOLD_ROW_COUNT;
  const reportEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (isNearEnd && data.length > 0) reportEnd();
  }, [isNearEnd, data.length]);

  return (
    <div
      ref={scrollerRef}
      onTouchMove={() => Keyboard.dismiss()}
      // Without `contain`, a list in a sheet that is not yet measured would render every row.
      style={{
        flex: 1,
        minHeight: 0,
        contain: 'strict',
        willChange: 'scroll-position',
        overflow: 'hidden auto',
        overflowAnchor: 'none',
      }}
    >
      <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
        {props.ListHeaderComponent}
      </View>
      {data.length === 0 && props.ListEmptyComponent}
      <div
        style={{
          boxSizing: 'border-box',
          height: virtualizer.getTotalSize(),
          paddingTop: startOffset - headerHeight,
        }}
      >
        {data.slice(startIndex, endIndex).map((item, offset) => (
          <div
            key={keyExtractor(item)}
            data-index={startIndex + offset}
            ref={virtualizer.measureElement}
          >
            <MemoizedListCell item={item} renderItem={renderItem} />
          </div>
        ))}
      </div>
    </div>
  );
}
