import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { AppText } from './AppText';
import { Chip } from './Chip';

interface ChoiceGroupProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  choices: readonly Value[];
  value: Value | null;
  getChoiceLabel(choice: Value): string;
  onChange(choice: Value): void;
}

/** A radio group drawn as chips. */
export function ChoiceGroup<Value extends string>(props: ChoiceGroupProps<Value>) {
  const { label, isLabelHidden, choices, value, getChoiceLabel, onChange } = props;
  return (
    <View style={layout.tightStack}>
      {!isLabelHidden && <AppText>{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={layout.chipRow}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            role="radio"
            label={getChoiceLabel(choice)}
            isOn={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </View>
    </View>
  );
}
