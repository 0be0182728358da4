import { StyleSheet } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'control', content: 'text' },
  danger: { fill: 'danger', content: 'onDanger' },
  quietDanger: { fill: 'dangerTint', content: 'danger' },
} as const;

export interface ButtonProps extends TouchableProps {
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({ variant = 'secondary', icon, isBusy, style, ...props }: ButtonProps) {
  const colors = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      disabled={props.disabled || isBusy}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
    >
      {isBusy ? (
        <Spinner color={content} />
      ) : (
        icon && <Icon name={icon} color={content} size={20} />
      )}
      <AppText variant="strong" color={content} style={styles.label}>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
