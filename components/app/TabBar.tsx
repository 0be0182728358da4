import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AudioDock } from '@/components/media/AudioDock';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useStyles } from '@/contexts/ThemeContext';
import { usePaneInsets } from '@/hooks/app/use-pane-insets';
import type { Palette } from '@/theme/palettes';
import { CHROME_MAX_FONT_SCALE, sizes, spacing } from '@/theme/tokens';

const TABS = [
  { routeName: 'index', icon: 'book-open', labelKey: 'hymns.title' },
  { routeName: 'search', icon: 'search', labelKey: 'search.title' },
  { routeName: 'favorites', icon: 'star', labelKey: 'favorites.title' },
  { routeName: 'more', icon: 'more-horizontal', labelKey: 'more.title' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { bottom, sidePadding } = usePaneInsets();

  function selectTab(routeName: string) {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // A second press of the selected tab scrolls its list to the top.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View style={[styles.bar, sidePadding, { paddingBottom: bottom }]}>
      <AudioDock />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, icon, labelKey }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'accentOnChrome' : 'onChromeMuted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => selectTab(routeName)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={icon} color={color} size={22} />
              <AppText
                variant="caption"
                color={color}
                maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.chrome },
    tabs: {
      flexDirection: 'row',
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.chromeBorder,
    },
    tab: {
      flex: 1,
      minHeight: sizes.headerHeight,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingVertical: spacing.xs,
      borderTopWidth: 2,
      borderColor: colors.chrome,
    },
    selectedTab: { borderColor: colors.accent },
  });
