import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '@/contexts/ThemeContext';
import { layout } from '@/theme/layout';
import type { Palette } from '@/theme/palettes';
import { radii, spacing } from '@/theme/tokens';

const LINE_WIDTHS = ['45%', '80%', '65%', '75%', '55%', '70%'] as const;

export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[layout.column, styles.lines]}
    >
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    lines: {
      flexGrow: 1,
      flexShrink: 1,
      overflow: 'hidden',
      gap: spacing.xxxl,
      padding: spacing.xxl,
    },
    line: { height: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.control },
  });
