import { StyleSheet } from 'react-native';
import { useStyles } from '@/contexts/ThemeContext';
import type { Palette } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';
import { AppText } from './AppText';

/** The band above a group of rows in a long list. */
export function SectionHeading({ title }: { title: string }) {
  const styles = useStyles(createStyles);
  return (
    <AppText role="heading" aria-level={2} variant="label" color="textMuted" style={styles.heading}>
      {title}
    </AppText>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    heading: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      backgroundColor: colors.band,
    },
  });
