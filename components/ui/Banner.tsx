import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { layout } from '@/theme/layout';
import { radii, spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { LiveText } from './LiveText';

interface BannerProps extends PropsWithChildren {
  message: string;
  isError?: boolean;
  icon?: IconName;
}

/** A notice that stays until its cause is gone. `children` are its actions. */
export function Banner({ message, isError, icon, children }: BannerProps) {
  const colors = useTheme();
  return (
    <View
      style={[styles.banner, { backgroundColor: isError ? colors.dangerTint : colors.highlight }]}
    >
      <View style={[layout.row, styles.message]}>
        <Icon
          name={icon ?? (isError ? 'alert-circle' : 'info')}
          color={isError ? 'danger' : 'text'}
        />
        <LiveText role={isError ? 'alert' : 'status'} variant="small" style={layout.fill}>
          {message}
        </LiveText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
