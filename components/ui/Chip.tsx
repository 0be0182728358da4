import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';
import { useStyles } from '@/contexts/ThemeContext';
import { layout } from '@/theme/layout';
import type { Palette } from '@/theme/palettes';
import { radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { getFeedbackStyle } from './Touchable';

interface ChipProps extends PressableProps {
  label: string;
  isOn?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A pill that is drawn smaller than its touch target. */
export function Chip({
  label,
  isOn = false,
  icon,
  trailingIcon,
  role = 'button',
  ...props
}: ChipProps) {
  const styles = useStyles(createStyles);
  const color = isOn ? 'onAccent' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' || role === 'checkbox' ? isOn : undefined}
      aria-selected={role === 'tab' ? isOn : undefined}
      {...props}
      style={styles.target}
    >
      {(state) => (
        <View style={[styles.pill, isOn && styles.pillOn, getFeedbackStyle(state, props.disabled)]}>
          {icon && <Icon name={icon} color={color} size={16} />}
          <AppText variant="label" color={color} style={layout.shrink}>
            {label}
          </AppText>
          {trailingIcon && <Icon name={trailingIcon} color={color} size={16} />}
        </View>
      )}
    </Pressable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    target: {
      minHeight: sizes.touchTarget,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
    },
    pill: {
      minWidth: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.sheet,
      backgroundColor: colors.control,
    },
    pillOn: { backgroundColor: colors.accent },
  });
