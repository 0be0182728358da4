import type { LyricLineProps } from './LyricLine';

/** One line of verse. If it wraps, the rest is indented under its start. */
export function LyricLine({ text, typography }: LyricLineProps) {
  const { direction, languageTag, lineHeight, ...font } = typography;
  return (
    <div
      dir={direction}
      lang={languageTag}
      style={{
        ...font,
        lineHeight: `${lineHeight}px`,
        paddingInlineStart: '1em',
        textIndent: '-1em',
        overflowWrap: 'anywhere',
        // Browsers otherwise break Korean inside words.
        wordBreak: /\p{Script=Hangul}/u.test(text) ? 'keep-all' : 'normal',
      }}
    >
      {text}
    </div>
  );
}
