import { useTheme } from '@/contexts/ThemeContext';
import { sizes } from '@/theme/tokens';
import type { SliderProps } from './Slider';

/** The browser's own slider: the phone library's web build cannot be used with a keyboard. */
export function Slider(props: SliderProps) {
  const colors = useTheme();
  return (
    <input
      type="range"
      aria-label={props.label}
      aria-valuetext={props.valueText}
      data-testid={props.testID}
      min={props.minimum}
      max={props.maximum}
      value={props.value}
      disabled={props.disabled}
      onChange={(event) => props.onChange(event.target.valueAsNumber)}
      style={{
        flex: 1,
        width: 0,
        height: sizes.touchTarget,
        margin: 0,
        accentColor: colors.accentText,
      }}
    />
  );
}
