import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { type HymnLabel, HymnRow } from '@/components/hymns/HymnRow';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RowWithActions } from '@/components/ui/RowWithActions';
import { layout } from '@/theme/layout';
import { sizes } from '@/theme/tokens';

interface RearrangeRowProps {
  /** `number` is the number after the pending move. */
  hymn: HymnLabel & { storedNumber: number };
  isHighlighted: boolean;
  isMovable: boolean;
  onPress(): void;
  onDragStart(): void;
  onDragEnd(): void;
}

export function RearrangeRow({
  hymn,
  isHighlighted,
  isMovable,
  onPress,
  onDragStart,
  onDragEnd,
}: RearrangeRowProps) {
  const { t } = useTranslation();
  const hasMoved = hymn.number !== hymn.storedNumber;
  return (
    <RowWithActions
      isHighlighted={isHighlighted}
      row={
        <HymnRow
          testID="rearrange-row"
          hymn={hymn}
          isNumberOnly
          onPress={isMovable ? onPress : undefined}
        />
      }
    >
      {/* Keyboards and screen readers press the row instead, which asks for a number. */}
      <Pressable
        testID="rearrange-handle"
        aria-hidden
        tabIndex={-1}
        disabled={!isMovable}
        onPressIn={onDragStart}
        // A browser ends the press just before the list takes over the drag, which would cancel it.
        onPressOut={() => setTimeout(onDragEnd)}
        style={styles.handle}
      >
        {isMovable && <Icon name="menu" color="textMuted" />}
        {hasMoved && (
          <AppText variant="caption" color="accentText" style={layout.centeredText}>
            {t('rearrange.previousNumber', { number: hymn.storedNumber })}
          </AppText>
        )}
      </Pressable>
    </RowWithActions>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.rowHeight,
    minHeight: sizes.rowHeight,
    alignItems: 'center',
    justifyContent: 'center',
    // Keeps a browser from scrolling or selecting text during the drag.
    touchAction: 'none',
    userSelect: 'none',
  },
});
