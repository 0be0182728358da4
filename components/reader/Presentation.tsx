import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { arrangeStanzas } from '@/domain/stanza-order';
import { parseStanzas } from '@/domain/stanzas';
import { getTextDirection } from '@/domain/text-direction';
import { useKeyActions } from '@/hooks/app/use-key-actions';
import { useSettings } from '@/hooks/app/use-settings';
import { fontFamilies, spacing } from '@/theme/tokens';
import { FittedStanza } from './FittedStanza';
import { PAGE_BUTTONS_CLEARANCE, PageButtons } from './PageButtons';

const NEXT_KEYS = ['ArrowRight', 'ArrowDown', 'PageDown', ' '];
const PREVIOUS_KEYS = ['ArrowLeft', 'ArrowUp', 'PageUp'];

interface PresentationProps {
  lyrics: string;
  sungVerses: number[] | null;
  startsAtEnd: boolean;
  /** Called on a step past the first or the last stanza. */
  onPreviousHymn?(): void;
  onNextHymn?(): void;
}

/** Steps through the sung stanzas of one hymn. */
export function Presentation({
  lyrics,
  sungVerses,
  startsAtEnd,
  onPreviousHymn,
  onNextHymn,
}: PresentationProps) {
  const { t } = useTranslation();
  const colors = useTheme();
  const { typeface } = useSettings().settings;
  const [area, setArea] = useState<LayoutRectangle | null>(null);

  // With one stanza on screen nobody can look back at the chorus, so it always repeats.
  const stanzas = arrangeStanzas(parseStanzas(lyrics), {
    repeatChorus: true,
    sungVerses,
  }).filter(({ isSung, lines }) => isSung && lines.length > 0);
  const [index, setIndex] = useState(startsAtEnd ? stanzas.length - 1 : 0);
  const stanza = stanzas[index];
  const stanzaName =
    stanza?.label ?? (stanza?.number && t('lists.verse', { number: stanza.number }));
  const position = t('common.position', { index: index + 1, total: stanzas.length });

  const showPrevious = index > 0 ? () => setIndex(index - 1) : onPreviousHymn;
  const showNext = index < stanzas.length - 1 ? () => setIndex(index + 1) : onNextHymn;
  useKeyActions(
    Object.fromEntries([
      ...PREVIOUS_KEYS.map((key) => [key, showPrevious]),
      ...NEXT_KEYS.map((key) => [key, showNext]),
    ])
  );

  return (
    <>
      <Pressable accessible={false} tabIndex={-1} onPress={showNext} style={styles.stage}>
        <View
          aria-live="polite"
          onLayout={(event) => setArea(event.nativeEvent.layout)}
          style={styles.area}
        >
          {area && stanza && (
            <FittedStanza
              key={[index, area.width, area.height].join()}
              lines={stanza.lines}
              area={area}
              style={{
                color: colors.text,
                fontFamily: fontFamilies[typeface],
                writingDirection: getTextDirection(lyrics),
              }}
            />
          )}
        </View>
      </Pressable>
      <PageButtons
        pageKey={index}
        previousLabel={t('present.previous')}
        nextLabel={t('present.next')}
        onPrevious={showPrevious}
        onNext={showNext}
      >
        <AppText testID="present-position" color="textMuted" style={styles.position}>
          {[stanzaName, position].filter(Boolean).join(' · ')}
        </AppText>
      </PageButtons>
    </>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    paddingHorizontal: spacing.xxl,
    paddingBottom: PAGE_BUTTONS_CLEARANCE - spacing.xxl,
  },
  area: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  position: { flex: 1, textAlign: 'center' },
});
