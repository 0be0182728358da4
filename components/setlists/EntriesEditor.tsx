import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { ReorderButtons } from '@/components/ui/ReorderButtons';
import { moveItem } from '@/domain/arrays';
import { MAX_SETLIST_ENTRIES, type SetlistEntry } from '@/domain/setlist';
import { useResolvedEntries } from '@/hooks/setlists/use-resolved-entries';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { EntryRow } from './EntryRow';
import { HymnPickerSheet } from './HymnPickerSheet';
import { VersePickerSheet } from './VersePickerSheet';

interface EntriesEditorProps {
  entries: SetlistEntry[];
  onChange(entries: SetlistEntry[]): void;
}

/** Adds, orders and removes the hymns of a reader's list or of a hymn board. */
export function EntriesEditor({ entries, onChange }: EntriesEditorProps) {
  const { t } = useTranslation();
  const resolvedEntries = useResolvedEntries(entries) ?? [];
  const [isAdding, setIsAdding] = useState(false);
  const [versesIndex, setVersesIndex] = useState(-1);
  const versesEntry = entries[versesIndex];
  const [removalIndex, setRemovalIndex] = useState(-1);
  const removedEntry = resolvedEntries[removalIndex];

  return (
    <View style={layout.stack}>
      {resolvedEntries.length > 0 && (
        <Card>
          {resolvedEntries.map((entry, index) => (
            <View key={entry.key}>
              <EntryRow entry={entry} onPress={() => setVersesIndex(index)} />
              <View style={styles.tools}>
                <View style={[layout.chipRow, layout.fill]}>
                  {entry.reference !== null && (
                    <Chip
                      label={t('lists.verses')}
                      aria-label={`${t('lists.verses')}, ${entry.title}`}
                      trailingIcon="chevron-down"
                      onPress={() => setVersesIndex(index)}
                    />
                  )}
                </View>
                <ReorderButtons
                  name={entry.title}
                  index={index}
                  itemCount={entries.length}
                  onMove={(targetIndex) => onChange(moveItem(entries, index, targetIndex))}
                />
                <IconButton
                  icon="trash-2"
                  color="danger"
                  label={t('lists.removeEntry', { title: entry.title })}
                  onPress={() => setRemovalIndex(index)}
                />
              </View>
            </View>
          ))}
        </Card>
      )}
      {entries.length < MAX_SETLIST_ENTRIES ? (
        <Button icon="plus" label={t('lists.addHymn')} onPress={() => setIsAdding(true)} />
      ) : (
        <AppText color="textMuted">{t('lists.full', { limit: MAX_SETLIST_ENTRIES })}</AppText>
      )}
      {isAdding && (
        <HymnPickerSheet
          onSelect={({ id, title }) => onChange([...entries, { hymnId: id, title, verses: null }])}
          onClose={() => setIsAdding(false)}
        />
      )}
      {removedEntry && (
        <ConfirmDialog
          isDestructive
          title={t('lists.removeEntry', { title: removedEntry.title })}
          confirmLabel={t('common.confirm')}
          onConfirm={() => onChange(entries.filter((_, index) => index !== removalIndex))}
          onClose={() => setRemovalIndex(-1)}
        />
      )}
      {versesEntry && (
        <VersePickerSheet
          key={versesIndex}
          entry={versesEntry}
          onChange={(verses) =>
            onChange(entries.map((entry) => (entry === versesEntry ? { ...entry, verses } : entry)))
          }
          onClose={() => setVersesIndex(-1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
