import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { RowWithActions } from '@/components/ui/RowWithActions';
import { useStyles } from '@/contexts/ThemeContext';
import { useOpenHymn } from '@/hooks/app/use-open-hymn';
import type { Palette } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';
import { type HymnLabel, HymnRow } from './HymnRow';

const SWIPE_THRESHOLD = 80;

export function FavoriteRow({ hymn, onUnpin }: { hymn: HymnLabel; onUnpin(): void }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const openHymn = useOpenHymn();
  // A browser ends a mouse drag with a click, which must not open the hymn.
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={onUnpin}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <AppText variant="strong" color="onDanger">
            {t('favorites.unpin')}
          </AppText>
        </View>
      )}
      rightThreshold={SWIPE_THRESHOLD}
    >
      <RowWithActions
        row={
          <HymnRow
            testID="hymn-row"
            hymn={hymn}
            onPress={isSwiping ? undefined : () => openHymn({ id: hymn.id })}
          />
        }
      >
        <IconButton
          icon="star-fill"
          color="accentText"
          label={t('favorites.unpinHymn', { title: hymn.title })}
          onPress={isSwiping ? undefined : onUnpin}
        />
      </RowWithActions>
    </Swipeable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    action: {
      flex: 1,
      alignItems: 'flex-end',
      justifyContent: 'center',
      paddingHorizontal: spacing.xl,
      backgroundColor: colors.danger,
    },
  });
