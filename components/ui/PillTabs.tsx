import { StyleSheet, View } from 'react-native';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { Chip } from './Chip';

interface PillTabsProps<Tab> {
  tabs: readonly Tab[];
  value: Tab;
  getTabLabel(tab: Tab): string;
  onChange(tab: NoInfer<Tab>): void;
}

/** Switches between the sections of one screen. */
export function PillTabs<Tab extends string>({
  tabs,
  value,
  getTabLabel,
  onChange,
}: PillTabsProps<Tab>) {
  return (
    <View role="tablist" style={[layout.chipRow, styles.tabs]}>
      {tabs.map((tab) => (
        <Chip
          key={tab}
          role="tab"
          label={getTabLabel(tab)}
          isOn={tab === value}
          onPress={() => onChange(tab)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
