import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { spacing } from '@/theme/tokens';

const MIN_ROW_WIDTH = 160;

interface RowWithActionsProps extends PropsWithChildren {
  row: ReactNode;
  isHighlighted?: boolean;
}

/** A list row with icon buttons at its end. With large text, they wrap beneath it. */
export function RowWithActions({ row, isHighlighted, children }: RowWithActionsProps) {
  const colors = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      style={[
        styles.container,
        { backgroundColor: isHighlighted ? colors.accentTint : colors.page },
      ]}
    >
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_ROW_WIDTH * fontScale }}>
        {row}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  actions: { flexDirection: 'row', paddingRight: spacing.xs },
});
