import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { LongList, type LongListProps } from './LongList';
import { SectionHeading } from './SectionHeading';

type Item<Row> = { key: string; title: string } | { key: string; row: Row };

type InheritedProps = 'listRef' | 'ListHeaderComponent' | 'ListEmptyComponent' | 'onEndReached';

interface SectionedListProps<Row> extends Pick<LongListProps<unknown>, InheritedProps> {
  rows: Row[];
  getRowKey(row: Row): string;
  /** A heading precedes each row whose title differs from the previous row's. */
  getSectionTitle?(row: Row): string | undefined;
  renderRow(row: Row): ReactElement;
}

export function SectionedList<Row>(props: SectionedListProps<Row>) {
  const { rows, getRowKey, getSectionTitle, renderRow, ...listProps } = props;
  const colors = useTheme();
  const divider = { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.border };

  const titles = rows.map((row) => getSectionTitle?.(row));
  const items = rows.flatMap((row, index): Item<Row>[] => {
    const rowItem = { key: getRowKey(row), row };
    const title = titles[index];
    const startsSection = title !== undefined && title !== titles[index - 1];
    return startsSection ? [{ key: `heading ${rowItem.key}`, title }, rowItem] : [rowItem];
  });

  return (
    <LongList
      {...listProps}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => ('row' in item ? 'row' : 'heading')}
      renderItem={({ item }) =>
        'row' in item ? (
          <View style={divider}>{renderRow(item.row)}</View>
        ) : (
          <SectionHeading title={item.title} />
        )
      }
    />
  );
}
