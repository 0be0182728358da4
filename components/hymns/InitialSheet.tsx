import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
  const { data: initials } = useLibraryQuery(['indexInitials', kind, selection], (database) =>
    listIndexInitials(database, kind, selection)
  );
  return (
    <Sheet title={t('indexes.goToLetter')} isTall onClose={onClose}>
      <LongList
        data={initials}
        numColumns={COLUMN_COUNT}
        renderItem={({ item: initial }) => (
          <Touchable
            label={initial.toUpperCase()}
            onPress={() => {
              onSelect(initial);
              onClose();
            }}
            style={styles.initial}
          >
            <AppText variant="serifHeading">{initial.toUpperCase()}</AppText>
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  initial: { minHeight: sizes.rowHeight, alignItems: 'center', justifyContent: 'center' },
});
