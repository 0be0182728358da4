import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { sizes } from '@/theme/tokens';

export interface SliderProps {
  label: string;
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  minimum: number;
  maximum: number;
  disabled?: boolean;
  testID: string;
  /** Called with whole numbers. */
  onChange(value: number): void;
}

export function Slider({ label, valueText, minimum, maximum, onChange, ...props }: SliderProps) {
  const colors = useTheme();
  return (
    <NativeSlider
      {...props}
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={minimum}
      maximumValue={maximum}
      step={1}
      tapToSeek
      onValueChange={(value) => onChange(Math.round(value))}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.fieldBorder}
      thumbTintColor={colors.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: sizes.touchTarget } });
