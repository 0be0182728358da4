import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStyles } from '@/contexts/ThemeContext';
import type { Palette } from '@/theme/palettes';
import { radii, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  detail?: string;
}

/** Fills a screen that has nothing to show. `children` are the actions that lead out of it. */
export function EmptyState({ icon, title, detail, children }: EmptyStateProps) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.badge}>
        <Icon name={icon} color="accentText" size={32} />
      </View>
      <AppText variant="serifHeading" aria-live="polite" style={styles.text}>
        {title}
      </AppText>
      {detail ? (
        <AppText color="textMuted" style={styles.text}>
          {detail}
        </AppText>
      ) : null}
      {children}
    </ScrollView>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      padding: spacing.xxl,
    },
    badge: {
      width: 72,
      height: 72,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.highlight,
    },
    text: { maxWidth: 380, textAlign: 'center' },
  });
