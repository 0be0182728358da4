import { useTranslation } from 'react-i18next';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_VERSE_COUNT, type SetlistEntry, toggleSungVerse } from '@/domain/setlist';
import { parseStanzas } from '@/domain/stanzas';
import { useDisplayedHymn } from '@/hooks/reader/use-displayed-hymn';

interface VersePickerSheetProps {
  entry: SetlistEntry;
  onChange(verses: SetlistEntry['verses']): void;
  onClose(): void;
}

export function VersePickerSheet({ entry, onChange, onClose }: VersePickerSheetProps) {
  const { t } = useTranslation();
  const { data: hymn } = useDisplayedHymn(entry.hymnId);
  if (!hymn) return null;

  const verses = parseStanzas(hymn.lyrics)
    .flatMap(({ verseOrdinal, lines }) => (verseOrdinal === null ? [] : [{ verseOrdinal, lines }]))
    .slice(0, MAX_VERSE_COUNT);
  return (
    <Sheet title={t('lists.chooseVerses')} onClose={onClose}>
      {verses.map(({ verseOrdinal, lines }) => (
        <OptionRow
          key={verseOrdinal}
          role="checkbox"
          label={t('lists.verse', { number: verseOrdinal })}
          detail={lines[0]}
          isChecked={entry.verses?.includes(verseOrdinal) ?? true}
          onPress={() => onChange(toggleSungVerse(entry.verses, verseOrdinal, verses.length))}
        />
      ))}
    </Sheet>
  );
}
