import { StyleSheet, View } from 'react-native';
import { useStyles } from '@/contexts/ThemeContext';
import type { Palette } from '@/theme/palettes';
import { radii, spacing } from '@/theme/tokens';
import { AppText } from './AppText';

export function Tag({ text }: { text: string }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.tag}>
      <AppText variant="caption" color="textMuted">
        {text}
      </AppText>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    tag: {
      maxWidth: '40%',
      paddingHorizontal: spacing.sm,
      paddingVertical: 2,
      borderRadius: radii.pill,
      backgroundColor: colors.band,
    },
  });
