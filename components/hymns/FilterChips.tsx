import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { NO_OPTION_ID, OptionSheet } from '@/components/ui/OptionSheet';
import { findById } from '@/domain/arrays';
import type { FilterKind, FilterSelection } from '@/domain/filters';
import { useFilters } from '@/hooks/library/use-filters';
import { useLibraryQuery } from '@/hooks/library/use-library-query';
import { listUsedFilterEntries } from '@/services/hymns/read-filters';
import { layout } from '@/theme/layout';

const SELECTION_KEYS = {
  songbooks: 'songbookId',
  languages: 'languageId',
  categories: 'categoryId',
} as const;
const CHIP_ORDER: FilterKind[] = ['songbooks', 'languages', 'categories'];

interface FilterChipsProps {
  selection: FilterSelection;
  onChange(selection: FilterSelection): void;
}

export function FilterChips(props: FilterChipsProps) {
  const { t } = useTranslation();
  const filters = useFilters();
  const [openKind, setOpenKind] = useState<FilterKind | null>(null);
  return (
    <View style={layout.chipRow}>
      {CHIP_ORDER.map((kind) => {
        const entry = findById(filters[kind], props.selection[SELECTION_KEYS[kind]]);
        const kindName = t(`filters.${kind}.singular`);
        return (
          <Chip
            key={kind}
            testID={`filter-${kind}`}
            label={entry?.name ?? kindName}
            aria-label={entry ? `${kindName}: ${entry.name}` : kindName}
            // A sync can delete the selected entry, and the chip must still show that it filters.
            isOn={props.selection[SELECTION_KEYS[kind]] !== null}
            trailingIcon="chevron-down"
            onPress={() => setOpenKind(kind)}
          />
        );
      })}
      {openKind && <FilterSheet {...props} kind={openKind} onClose={() => setOpenKind(null)} />}
    </View>
  );
}

function FilterSheet(props: FilterChipsProps & { kind: FilterKind; onClose(): void }) {
  const { kind, selection, onChange, onClose } = props;
  const { t } = useTranslation();
  const songbookId = kind === 'songbooks' ? null : selection.songbookId;
  const { data: entries } = useLibraryQuery(['usedFilters', kind, songbookId], (database) =>
    listUsedFilterEntries(database, kind, songbookId)
  );
  const { songbooks } = useFilters();
  if (!entries) return null;

  const options = entries.map(({ id, name, hymnCount }) => ({
    id,
    label: name,
    abbr: kind === 'songbooks' ? findById(songbooks, id)?.abbr : undefined,
    detail: t('common.hymnCount', { count: hymnCount }),
  }));
  return (
    <OptionSheet
      title={t(`filters.${kind}.singular`)}
      options={[{ id: NO_OPTION_ID, label: t(`filters.${kind}.all`) }, ...options]}
      selectedIds={[selection[SELECTION_KEYS[kind]] ?? NO_OPTION_ID]}
      onSelect={(id) => onChange({ ...selection, [SELECTION_KEYS[kind]]: id || null })}
      onClose={onClose}
    />
  );
}
