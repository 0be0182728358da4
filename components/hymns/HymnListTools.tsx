import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBoxButton } from '@/components/ui/SearchBox';
import { useSetJumpDigits } from '@/contexts/JumpContext';
import { useTheme } from '@/contexts/ThemeContext';
import { layout } from '@/theme/layout';
import { radii } from '@/theme/tokens';

/** The two ways to a hymn that is not on screen: its words and its number. */
export function HymnListTools() {
  const { t } = useTranslation();
  const colors = useTheme();
  const setJumpDigits = useSetJumpDigits();
  return (
    <View style={layout.row}>
      <SearchBoxButton
        testID="search-open"
        label={t('search.placeholder')}
        onPress={() => router.navigate('/search')}
      />
      <IconButton
        icon="keypad"
        color="onAccent"
        label={t('jump.numberPad')}
        onPress={() => setJumpDigits('')}
        style={{ borderRadius: radii.card, backgroundColor: colors.accent }}
      />
    </View>
  );
}
