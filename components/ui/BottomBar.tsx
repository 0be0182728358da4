import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '@/contexts/ThemeContext';
import { layout } from '@/theme/layout';
import type { Palette } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';

/** A strip of controls that stays below a screen's scrolling content. */
export function BottomBar({ testID, children }: PropsWithChildren<{ testID?: string }>) {
  const styles = useStyles(createStyles);
  return (
    <View testID={testID} style={styles.bar}>
      <View style={[layout.column, styles.content]}>{children}</View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    bar: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  });
