import { MenuRow } from './MenuRow';

const ICONS = {
  radio: { checked: 'check-circle-fill', unchecked: 'circle' },
  checkbox: { checked: 'check-square', unchecked: 'square' },
} as const;

export type OptionRole = keyof typeof ICONS;

export function getOptionIcon(role: OptionRole, isChecked: boolean) {
  return ICONS[role][isChecked ? 'checked' : 'unchecked'];
}

interface OptionRowProps {
  role: OptionRole;
  label: string;
  detail?: string;
  isChecked: boolean;
  onPress(): void;
}

export function OptionRow({ isChecked, ...props }: OptionRowProps) {
  return (
    <MenuRow
      testID="option-row"
      {...props}
      aria-checked={isChecked}
      icon={getOptionIcon(props.role, isChecked)}
    />
  );
}
