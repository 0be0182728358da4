import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import type { ArrangedStanza } from '@/domain/stanza-order';
import { layout } from '@/theme/layout';
import { fontSizes } from '@/theme/tokens';
import { LyricLine, type LyricTypography } from './LyricLine';

// Multiples of the font size.
const CHORUS_INDENT = 0.9;
const NUMBER_SIZE = 0.85;
const LABEL_SIZE = 0.6;

interface StanzaViewProps {
  stanza: ArrangedStanza;
  typography: LyricTypography;
  /** The width of the verse numbers' margin, as a multiple of the font size. */
  marginWidth: number;
}

export function StanzaView({ stanza, typography, marginWidth }: StanzaViewProps) {
  const { t } = useTranslation();
  const colors = useTheme();
  const { fontScale } = useWindowDimensions();
  const { fontFamily, fontSize, lineHeight, direction } = typography;
  const textAlign = direction === 'rtl' ? 'right' : 'left';
  const indent = marginWidth + (stanza.kind === 'chorus' ? CHORUS_INDENT : 0);
  const markColor = stanza.isSung ? colors.accentText : colors.textDimmed;
  const lineTypography = stanza.isSung ? typography : { ...typography, color: colors.textDimmed };
  const label = [stanza.label, !stanza.isSung && t('reader.notSung')].filter(Boolean).join(' · ');
  const labelSize = Math.max(fontSizes.caption, fontSize * LABEL_SIZE);

  return (
    <View
      testID={`stanza-${stanza.kind}`}
      style={{ flexDirection: direction === 'rtl' ? 'row-reverse' : 'row' }}
    >
      <Text
        style={{
          minWidth: indent * fontSize * fontScale,
          fontFamily,
          fontSize: fontSize * NUMBER_SIZE,
          lineHeight,
          textAlign,
          color: markColor,
        }}
      >
        {stanza.number}
      </Text>
      <View style={layout.fill}>
        {label !== '' && (
          <AppText
            variant="overline"
            style={[
              { fontSize: labelSize, lineHeight, textAlign, color: markColor },
              // Letter spacing breaks the joins of Arabic script.
              direction === 'rtl' && { letterSpacing: 0 },
            ]}
          >
            {label}
          </AppText>
        )}
        {stanza.lines.map((line, index) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: lines repeat, and never reorder
          <LyricLine key={index} text={line} typography={lineTypography} />
        ))}
      </View>
    </View>
  );
}
