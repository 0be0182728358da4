import { useState } from 'react';
import { type LayoutRectangle, StyleSheet, Text, type TextStyle, View } from 'react-native';

const LINE_HEIGHT = 1.25;
/** Sets a new line of verse apart from a wrapped one. */
const LINE_GAP = 0.4;
const PROBE_FONT_SIZE = 20;
const MIN_FONT_SIZE = 8;
const MAX_FONT_SIZE = 140;
/** Unbroken lines are easier to sing, so they wrap only if they would be smaller than this. */
const MIN_UNWRAPPED_FONT_SIZE = 36;
const ROUNDING_MARGIN = 0.97;
const AVERAGE_GLYPH_WIDTH = 0.62;
/** Longer runs without a space are scripts that can break anywhere. */
const MAX_WORD_LENGTH = 14;

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

function estimateFontSize(text: string, probe: Size, area: Size): number {
  const heightLimit = (PROBE_FONT_SIZE * area.height) / probe.height;
  const unwrappedLimit = (PROBE_FONT_SIZE * area.width) / probe.width;
  const wordLength = Math.min(
    MAX_WORD_LENGTH,
    Math.max(...text.split(/\s/).map((word) => word.length))
  );
  const wrappedLimit = area.width / (wordLength * AVERAGE_GLYPH_WIDTH);
  const widthLimit = unwrappedLimit >= MIN_UNWRAPPED_FONT_SIZE ? unwrappedLimit : wrappedLimit;
  return Math.floor(Math.min(MAX_FONT_SIZE, heightLimit, widthLimit) * ROUNDING_MARGIN);
}

interface FittedStanzaProps {
  lines: string[];
  area: Size;
  style: TextStyle;
}

/** Shows `lines` as large as fits in `area`. Mount it anew when either changes. */
export function FittedStanza({ lines, area, style }: FittedStanzaProps) {
  const [fontSize, setFontSize] = useState<number | null>(null);
  const [isFitted, setIsFitted] = useState(false);

  function adjustFontSize(measured: Size) {
    if (fontSize === null) {
      const estimate = estimateFontSize(lines.join(' '), measured, area);
      // Text that does not wrap scales exactly, so it needs no second measurement.
      setIsFitted((measured.width * estimate) / PROBE_FONT_SIZE <= area.width);
      return setFontSize(estimate);
    }
    if (measured.height <= area.height || fontSize <= MIN_FONT_SIZE) return setIsFitted(true);
    // The height of wrapped text grows with the square of the font size.
    setFontSize(
      Math.min(fontSize - 1, Math.ceil(fontSize * Math.sqrt(area.height / measured.height)))
    );
  }

  const size = fontSize ?? PROBE_FONT_SIZE;
  return (
    <View style={[fontSize === null && styles.probe, { opacity: isFitted ? 1 : 0 }]}>
      <View
        key={fontSize}
        testID={isFitted ? 'present-stanza' : undefined}
        onLayout={(event) => adjustFontSize(event.nativeEvent.layout)}
        style={{ gap: size * LINE_GAP }}
      >
        {lines.map((line, index) => (
          <Text
            // biome-ignore lint/suspicious/noArrayIndexKey: lines repeat, and never reorder
            key={index}
            allowFontScaling={false}
            style={[style, { fontSize: size, lineHeight: size * LINE_HEIGHT, textAlign: 'center' }]}
          >
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Wide enough that no line wraps, so that the first layout gives the text's natural size.
  probe: { position: 'absolute', width: 10_000, alignItems: 'flex-start' },
});
