import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { LongList } from '@/components/ui/LongList';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import type { FilterSelection } from '@/domain/filters';
import { useLibraryQuery } from '@/hooks/library/use-library-query';
import { type IndexKind, listIndexInitials } from '@/services/hymns/alphabetical-index';
import { sizes } from '@/theme/tokens';

const COLUMN_COUNT = 6;

interface InitialSheetProps {
  kind: IndexKind;
  selection: FilterSelection;
  onSelect(initial: string): void;
  onClose(): void;
}

/** The letters that an index has entries under. */
export function InitialSheet({ kind, selection, onSelect, onClose }: InitialSheetProps) {
  const { t } = useTranslation();
  const { data: initials = [] } = useLibraryQuery(['indexInitials', kind, selection], (database) =>
    listIndexInitials(database, kind, selection)
  );
  const rows = Array.from({ length: Math.ceil(initials.length / COLUMN_COUNT) }, (_, rowIndex) =>
    initials.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT)
  );

  const renderInitial = (initial: string) => (
    <Touchable
      key={initial}
      label={initial.toUpperCase()}
      onPress={() => {
        onSelect(initial);
        onClose();
      }}
      style={styles.initial}
    >
      <AppText variant="serifHeading">{initial.toUpperCase()}</AppText>
    </Touchable>
  );

  return (
    <Sheet title={t('indexes.goToLetter')} isTall onClose={onClose}>
      <LongList
        data={rows}
        keyExtractor={(row) => row.join()}
        renderItem={({ item }) => <View style={styles.row}>{item.map(renderInitial)}</View>}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  initial: {
    width: `${100 / COLUMN_COUNT}%`,
    minHeight: sizes.rowHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
