import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { ResolvedEntry } from '@/hooks/setlists/use-resolved-entries';
import { layout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/tokens';

const CARD_COLORS = { reference: 'accentText', title: 'text', note: 'textMuted' } as const;
const BOARD_COLORS = {
  reference: 'accentOnChrome',
  title: 'onChrome',
  note: 'onChromeMuted',
} as const;

interface EntryRowProps {
  entry: ResolvedEntry;
  isOnBoard?: boolean;
  onPress(): void;
}

export function EntryRow({ entry: { reference, title, note }, isOnBoard, onPress }: EntryRowProps) {
  const colors = isOnBoard ? BOARD_COLORS : CARD_COLORS;
  return (
    <Touchable
      testID={isOnBoard ? 'board-entry' : 'list-entry'}
      label={[reference, title, note].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[layout.listRow, isOnBoard && styles.compact]}
    >
      <AppText variant="serifHeading" color={colors.reference} style={styles.reference}>
        {reference ?? '—'}
      </AppText>
      <View style={layout.fill}>
        <AppText color={reference ? colors.title : colors.note}>{title}</AppText>
        {note !== undefined && (
          <AppText variant="small" color={colors.note}>
            {note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  compact: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  reference: { minWidth: 64, maxWidth: '45%' },
});
