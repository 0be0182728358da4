import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useDetailHymnId, usePane } from '@/contexts/PaneContext';
import { useStyles } from '@/contexts/ThemeContext';
import { formatHymnReference } from '@/domain/hymn';
import { layout } from '@/theme/layout';
import type { Palette } from '@/theme/palettes';

export interface HymnLabel {
  id: string;
  songbookAbbr: string;
  number: number;
  title: string;
}

interface HymnRowProps extends Omit<TouchableProps, 'label'> {
  hymn: HymnLabel;
  /** Leaves out the abbreviation, where a heading already names the songbook. */
  isNumberOnly?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function HymnRow({ hymn, isNumberOnly, leading, trailing, style, ...props }: HymnRowProps) {
  const styles = useStyles(createStyles);
  const pane = usePane();
  const isOpen = useDetailHymnId() === hymn.id && pane === 'list';
  const reference = formatHymnReference(hymn.songbookAbbr, hymn.number);
  return (
    <Touchable
      {...props}
      label={`${reference}, ${hymn.title}`}
      style={[layout.listRow, style, isOpen && styles.open]}
    >
      {leading}
      <AppText
        variant={isNumberOnly ? 'strong' : 'label'}
        color="accentText"
        style={isNumberOnly ? styles.number : styles.reference}
      >
        {isNumberOnly ? hymn.number : reference}
      </AppText>
      <AppText style={layout.fill}>{hymn.title}</AppText>
      {trailing}
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    open: { backgroundColor: colors.accentTint },
    number: { minWidth: 32, textAlign: 'right', fontVariant: ['tabular-nums'] },
    reference: { minWidth: 48, maxWidth: '35%' },
  });
