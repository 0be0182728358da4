import {
  Pressable,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function getFeedbackStyle(state: PressableStateCallbackType, isDisabled?: boolean | null) {
  if (isDisabled) return styles.disabled;
  return [state.hovered && styles.hovered, state.pressed && styles.pressed];
}

/** The base of every control: a role, a spoken label, and feedback on hover and press. */
export function Touchable({ label, role = 'button', style, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...props}
      style={(state) => [style, getFeedbackStyle(state, props.disabled)]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { boxShadow: 'inset 0 0 0 200px rgba(176, 154, 109, 0.1)' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
