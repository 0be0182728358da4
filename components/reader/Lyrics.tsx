import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { arrangeStanzas } from '@/domain/stanza-order';
import { parseStanzas } from '@/domain/stanzas';
import { getTextDirection } from '@/domain/text-direction';
import { useSettings } from '@/hooks/app/use-settings';
import { fontFamilies, LYRICS_LINE_HEIGHT } from '@/theme/tokens';
import { StanzaView } from './StanzaView';

// Multiples of the font size.
const DIGIT_WIDTH = 0.55;
const NUMBER_GAP = 0.7;

interface LyricsProps {
  lyrics: string;
  languageTag?: string | null;
  sungVerses?: number[] | null;
  testID?: string;
}

export function Lyrics({ lyrics, languageTag, sungVerses = null, testID }: LyricsProps) {
  const colors = useTheme();
  const { fontSize, typeface, repeatChorus } = useSettings().settings;
  const stanzas = arrangeStanzas(parseStanzas(lyrics), { repeatChorus, sungVerses });
  const digitCount = Math.max(0, ...stanzas.map(({ number }) => number?.length ?? 0));
  const marginWidth = digitCount === 0 ? 0 : digitCount * DIGIT_WIDTH + NUMBER_GAP;
  const typography = {
    fontFamily: fontFamilies[typeface],
    fontSize,
    lineHeight: Math.round(fontSize * LYRICS_LINE_HEIGHT),
    color: colors.text,
    direction: getTextDirection(lyrics),
    languageTag: languageTag ?? undefined,
  };

  return (
    <View testID={testID} style={{ gap: fontSize }}>
      {stanzas.map((stanza, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: stanzas repeat, and hold no state
        <StanzaView key={index} stanza={stanza} typography={typography} marginWidth={marginWidth} />
      ))}
    </View>
  );
}
