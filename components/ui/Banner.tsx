import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { layout } from '@/theme/layout';
import { radii, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BannerProps extends PropsWithChildren {
  message: string;
  isError?: boolean;
  icon?: IconName;
}

/** A notice that stays until its cause is gone. `children` are its actions. */
export function Banner({ message, isError, icon, children }: BannerProps) {
  const colors = useTheme();
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      style={[styles.banner, { backgroundColor: isError ? colors.dangerTint : colors.highlight }]}
    >
      <View style={[layout.row, styles.message]}>
        <Icon
          name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')}
          color={isError ? 'danger' : 'text'}
        />
        <AppText role={isError ? 'alert' : 'status'} variant="small" style={layout.fill}>
          {message}
        </AppText>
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
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
