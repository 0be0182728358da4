import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useStyles } from '@/contexts/ThemeContext';
import type { Board } from '@/domain/setlist';
import { useDateFormats } from '@/hooks/app/use-date-formats';
import { useOpenHymn } from '@/hooks/app/use-open-hymn';
import { useResolvedEntries } from '@/hooks/setlists/use-resolved-entries';
import type { Palette } from '@/theme/palettes';
import { radii, sizes, spacing } from '@/theme/tokens';
import { EntryRow } from './EntryRow';

export function HymnBoard({ board }: { board: Board }) {
  const styles = useStyles(createStyles);
  const { formatDay } = useDateFormats();
  const openHymn = useOpenHymn();
  const entries = useResolvedEntries(board.entries);
  return (
    <View testID="hymn-board" style={styles.board}>
      <View style={styles.heading}>
        <AppText role="heading" aria-level={2} variant="serifHeading" color="onChrome">
          {board.name}
        </AppText>
        <AppText variant="small" color="onChromeMuted">
          {formatDay(board.date)}
        </AppText>
      </View>
      <View style={{ minHeight: board.entries.length * sizes.touchTarget }}>
        {entries?.map((entry, index) => (
          <EntryRow
            key={entry.key}
            entry={entry}
            isOnBoard
            onPress={() => openHymn({ id: entry.hymnId, list: board.id, entry: String(index) })}
          />
        ))}
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    board: {
      marginBottom: spacing.sm,
      paddingBottom: spacing.sm,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.accent,
      backgroundColor: colors.chrome,
    },
    heading: {
      marginHorizontal: spacing.lg,
      marginBottom: spacing.xs,
      paddingVertical: spacing.md,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.accent,
    },
  });
