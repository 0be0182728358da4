import { type HymnLabel, HymnRow } from '@/components/hymns/HymnRow';
import { Icon } from '@/components/ui/Icon';
import { getOptionIcon, type OptionRole } from '@/components/ui/OptionRow';
import { useTheme } from '@/contexts/ThemeContext';
import { playSelectionHaptic } from '@/lib/haptics';

interface SelectableHymnRowProps {
  role: OptionRole;
  hymn: HymnLabel;
  isChecked: boolean;
  onPress(): void;
}

export function SelectableHymnRow({ role, hymn, isChecked, onPress }: SelectableHymnRowProps) {
  const colors = useTheme();
  return (
    <HymnRow
      role={role}
      aria-checked={isChecked}
      hymn={hymn}
      isNumberOnly
      leading={<Icon name={getOptionIcon(role, isChecked)} color="accentText" />}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={isChecked && { backgroundColor: colors.accentTint }}
    />
  );
}
