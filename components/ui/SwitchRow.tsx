import { Pressable, Switch } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { layout } from '@/theme/layout';
import { AppText } from './AppText';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the touch target; the switch alone is the accessibility element. */
export function SwitchRow({ label, value, onChange }: SwitchRowProps) {
  const colors = useTheme();
  // react-native-web takes the thumb color of the on state from its own prop.
  const thumbColors = { thumbColor: colors.onChrome, activeThumbColor: colors.onChrome };
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      style={layout.listRow}
    >
      <AppText aria-hidden style={layout.fill}>
        {label}
      </AppText>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.accent, false: colors.fieldBorder }}
        {...thumbColors}
        style={{ height: 28 }}
      />
    </Pressable>
  );
}
