import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionDiff } from '@/components/admin/SectionDiff';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { findById } from '@/domain/arrays';
import type { Filters } from '@/domain/filters';
import type { HymnChange } from '@/domain/history-api';
import type { Hymn } from '@/domain/hymn';
import { createHymnFormValues } from '@/domain/hymn-form';
import { useDiffSections } from '@/hooks/admin/use-diff-sections';
import { layout } from '@/theme/layout';

interface HymnChangeViewProps {
  change: HymnChange;
  filters: Filters;
  isInitiallyOpen: boolean;
  /** Missing if the write changed only numbers, which a restore leaves as they are. */
  onRestore?(): void;
  isBusy: boolean;
}

export function HymnChangeView({
  change,
  filters,
  isInitiallyOpen,
  onRestore,
  isBusy,
}: HymnChangeViewProps) {
  const { before, after, currentVersion } = change;
  const { t } = useTranslation();
  const { describeHymn } = useDiffSections();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const hymn = after ?? before;
  const describeState = (state: Hymn | null) =>
    describeHymn(createHymnFormValues(state ?? {}), filters);

  function describeKind(): string {
    if (!before) return t('history.kinds.create');
    if (!after) return t('history.kinds.delete');
    return before.number === after.number
      ? t('history.kinds.edit')
      : t('rearrange.previousNumber', { number: before.number });
  }

  return (
    <>
      <MenuRow
        label={[findById(filters.songbooks, hymn?.songbookId)?.abbr, hymn?.number, '·', hymn?.title]
          .join(' ')
          .trim()}
        detail={describeKind()}
        aria-expanded={isOpen}
        trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <View style={[layout.stack, layout.padded, { paddingTop: 0 }]}>
          <SectionDiff before={describeState(before)} after={describeState(after)} />
          {before && onRestore && (
            <Button
              icon="clock"
              label={currentVersion === null ? t('history.bringBack') : t('history.restore')}
              disabled={isBusy}
              onPress={onRestore}
            />
          )}
        </View>
      )}
    </>
  );
}
