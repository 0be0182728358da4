import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/palettes';
import { fontFamilies, fontSizes } from '@/theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  const colors = useTheme();
  // Left alignment keeps a right-to-left title beside its number in a list.
  const baseStyle = { color: colors[color], textAlign: 'left' } as const;
  return <Text {...props} style={[variants[variant], baseStyle, style]} />;
}

const variants = StyleSheet.create({
  caption: { fontSize: fontSizes.caption, lineHeight: 16 },
  overline: {
    fontSize: fontSizes.caption,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  small: { fontSize: fontSizes.small, lineHeight: 20 },
  label: { fontSize: fontSizes.small, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: fontSizes.body, lineHeight: 22 },
  strong: { fontSize: fontSizes.body, lineHeight: 22, fontWeight: '600' },
  heading: { fontSize: fontSizes.large, lineHeight: 24, fontWeight: '600' },
  serifHeading: { fontSize: fontSizes.heading, lineHeight: 28, fontFamily: fontFamilies.serif },
  title: { fontSize: fontSizes.title, lineHeight: 32 },
  display: { fontSize: fontSizes.display, lineHeight: 42, fontFamily: fontFamilies.serif },
});
