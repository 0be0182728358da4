import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CREDIT_FIELDS, type Hymn } from '@/domain/hymn';
import { getTextDirection } from '@/domain/text-direction';
import { useSettings } from '@/hooks/app/use-settings';
import { layout } from '@/theme/layout';
import { fontFamilies, fontSizes, spacing } from '@/theme/tokens';
import { Lyrics } from './Lyrics';

const TITLE_LINE_HEIGHT = 1.3;

export interface PrintedHymn
  extends Pick<Hymn, 'title' | 'lyrics' | (typeof CREDIT_FIELDS)[number]> {
  languageTag: string | null;
}

interface HymnPageProps extends PropsWithChildren {
  hymn: PrintedHymn;
  /** The songbook and number, above the title. */
  caption: string;
  sungVerses?: number[] | null;
}

/** A hymn as a hymnal prints it. `children` stand between the title and the lyrics. */
export function HymnPage({ hymn, caption, sungVerses, children }: HymnPageProps) {
  const { t } = useTranslation();
  const { fontSize, typeface } = useSettings().settings;
  const textAlign = getTextDirection(hymn.lyrics) === 'rtl' ? 'right' : 'left';
  const titleSize = Math.max(fontSizes.title, fontSize);
  const titleFont = {
    fontFamily: fontFamilies[typeface],
    fontSize: titleSize,
    lineHeight: titleSize * TITLE_LINE_HEIGHT,
  };

  return (
    <View style={styles.page}>
      <View style={layout.tightStack}>
        <AppText variant="label" color="accentText" style={{ textAlign }}>
          {caption}
        </AppText>
        <AppText testID="reader-title" role="heading" style={[titleFont, { textAlign }]}>
          {hymn.title}
        </AppText>
        {children}
      </View>
      <Lyrics
        testID="reader-lyrics"
        lyrics={hymn.lyrics}
        languageTag={hymn.languageTag}
        sungVerses={sungVerses}
      />
      <View>
        {CREDIT_FIELDS.filter((field) => hymn[field]).map((field) => (
          <AppText key={field} variant="small" color="textMuted">
            {t('reader.credit', { label: t(`fields.${field}`), value: hymn[field] })}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ page: { gap: spacing.xl } });
