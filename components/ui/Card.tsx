import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '@/contexts/ThemeContext';
import { layout } from '@/theme/layout';
import type { Palette } from '@/theme/palettes';
import { radii, spacing } from '@/theme/tokens';
import { AppText } from './AppText';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Pads each child. Rows bring their own padding. */
  isPadded?: boolean;
  testID?: string;
}

/** A bordered group with a hairline between its children, under an optional title. */
export function Card({ title, isPadded, testID, children }: CardProps) {
  const styles = useStyles(createStyles);
  return (
    <View testID={testID}>
      {title !== undefined && (
        <AppText
          role="heading"
          aria-level={2}
          variant="overline"
          color="textMuted"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <View key={child.key} style={[index > 0 && styles.divided, isPadded && layout.padded]}>
              {child}
            </View>
          ))}
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    card: {
      overflow: 'hidden',
      borderRadius: radii.card,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    divided: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  });
