import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SearchBoxButton } from '@/components/ui/SearchBox';
import { useSetJumpDigits } from '@/contexts/JumpContext';
import { layout } from '@/theme/layout';
import { radii, spacing } from '@/theme/tokens';

/** The two ways to a hymn that is not on screen: its words and its number. */
export function HymnListTools() {
  const { t } = useTranslation();
  const setJumpDigits = useSetJumpDigits();
  return (
    <View style={layout.row}>
      <SearchBoxButton
        testID="search-open"
        label={t('search.placeholder')}
        onPress={() => router.navigate('/search')}
      />
      <Button
        variant="primary"
        label="123"
        aria-label={`123, ${t('jump.numberPad')}`}
        onPress={() => setJumpDigits('')}
        style={{ borderRadius: radii.card, paddingHorizontal: spacing.lg }}
      />
    </View>
  );
}
