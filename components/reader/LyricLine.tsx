import { useState } from 'react';
import { Text, type TextLayoutEvent, useWindowDimensions } from 'react-native';

export interface LyricTypography {
  fontFamily: string | undefined;
  fontSize: number;
  lineHeight: number;
  color: string;
  direction: 'ltr' | 'rtl';
  languageTag: string | undefined;
}

export interface LyricLineProps {
  text: string;
  typography: LyricTypography;
}

/** One line of verse. If it wraps, the rest is indented under its start. */
export function LyricLine(props: LyricLineProps) {
  const { width, fontScale } = useWindowDimensions();
  const { fontFamily, fontSize } = props.typography;
  // The key discards the measured break whenever it could have moved.
  return (
    <MeasuredLine key={[props.text, fontFamily, fontSize, width, fontScale].join()} {...props} />
  );
}

/** React Native has no hanging indent, so the text is split where the platform first broke it. */
function MeasuredLine({ text, typography }: LyricLineProps) {
  const { direction, languageTag, ...font } = typography;
  const [breakIndex, setBreakIndex] = useState(text.length);
  const isRtl = direction === 'rtl';
  const isSplit = breakIndex < text.length;
  const style = {
    ...font,
    writingDirection: direction,
    textAlign: isRtl ? 'right' : 'left',
  } as const;

  function recordFirstBreak({ nativeEvent }: TextLayoutEvent) {
    const [firstLine, secondLine] = nativeEvent.lines;
    if (firstLine && secondLine) setBreakIndex(firstLine.text.length);
  }

  return (
    <>
      <Text
        aria-label={text}
        accessibilityLanguage={languageTag}
        textBreakStrategy="simple"
        lineBreakStrategyIOS="hangul-word"
        onTextLayout={isSplit ? undefined : recordFirstBreak}
        style={style}
      >
        {text.slice(0, breakIndex).trimEnd()}
      </Text>
      {isSplit && (
        <Text
          aria-hidden
          style={[style, isRtl ? { paddingRight: font.fontSize } : { paddingLeft: font.fontSize }]}
        >
          {text.slice(breakIndex)}
        </Text>
      )}
    </>
  );
}
