import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme/tokens';
import { AppText } from './AppText';

const TONE_COLORS = {
  neutral: { fill: 'band', text: 'textMuted' },
  accent: { fill: 'accentTint', text: 'accentText' },
  success: { fill: 'successTint', text: 'success' },
  danger: { fill: 'dangerTint', text: 'danger' },
} as const;

export function Tag({ text, tone = 'neutral' }: { text: string; tone?: keyof typeof TONE_COLORS }) {
  const colors = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[TONE_COLORS[tone].fill] }]}>
      <AppText variant="caption" color={TONE_COLORS[tone].text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '40%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
});
