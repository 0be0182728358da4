import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useDetailHymnId } from '@/contexts/PaneContext';
import { useTheme } from '@/contexts/ThemeContext';
import { formatHymnReference } from '@/domain/hymn';
import type { SearchResult } from '@/services/search/types';
import { layout } from '@/theme/layout';
import { HighlightedMatch } from './HighlightedMatch';

export function SearchResultRow({ result, onPress }: { result: SearchResult; onPress(): void }) {
  const { id, songbookAbbr, number, title, titleRanges, snippet } = result;
  const colors = useTheme();
  const isOpen = useDetailHymnId() === id;
  const reference = formatHymnReference(songbookAbbr, number);
  return (
    <Touchable
      testID="search-result"
      label={[reference, title, snippet?.text].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[layout.listRow, isOpen && { backgroundColor: colors.accentTint }]}
    >
      <View style={styles.lines}>
        <AppText variant="label" color="accentText">
          {reference}
        </AppText>
        <HighlightedMatch text={title} ranges={titleRanges} />
        {snippet && <HighlightedMatch {...snippet} variant="small" color="textMuted" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ lines: { flex: 1, gap: 2, paddingVertical: 2 } });
