import { StyleSheet, View } from 'react-native';
import { useStyles } from '@/contexts/ThemeContext';
import type { Palette } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';

export function ProgressTrack({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles(createStyles);
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    track: { width: '100%', height: spacing.xs, backgroundColor: colors.control },
    fill: { height: '100%', backgroundColor: colors.accent },
  });
