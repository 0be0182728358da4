import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useStyles } from '@/contexts/ThemeContext';
import { formatHymnReference } from '@/domain/hymn';
import { usePreference } from '@/hooks/app/use-preference';
import { useHymnsById } from '@/hooks/library/use-hymns-by-id';
import { layout } from '@/theme/layout';
import type { Palette } from '@/theme/palettes';
import { radii, sizes, spacing } from '@/theme/tokens';

export function RecentHymns({ onSelect }: { onSelect(hymnId: string): void }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [{ hymnIds }, updateRecents] = usePreference(useRuntime().preferences.recents);
  const { data: hymns } = useHymnsById(hymnIds);
  if (hymnIds.length === 0) return null;

  return (
    <View role="group" aria-label={t('jump.recent')} style={styles.recents}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[layout.row, layout.gutters]}
      >
        {hymns?.map(({ id, songbookAbbr, number, title }) => {
          const reference = formatHymnReference(songbookAbbr, number);
          return (
            <Touchable
              key={id}
              testID="jump-recent"
              label={`${reference}, ${title}`}
              onPress={() => onSelect(id)}
              style={styles.hymn}
            >
              <AppText variant="label" color="accentText">
                {reference}
              </AppText>
              <AppText variant="caption" color="textMuted" numberOfLines={1}>
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
      <IconButton
        icon="trash-2"
        color="textMuted"
        label={t('jump.clearRecent')}
        onPress={() => updateRecents((current) => ({ ...current, hymnIds: [] }))}
      />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    recents: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: spacing.xs,
      paddingBottom: spacing.sm,
    },
    hymn: {
      minHeight: sizes.touchTarget,
      maxWidth: 150,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      borderRadius: radii.card,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
  });
