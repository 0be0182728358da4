import { Fragment } from 'react';
import { Text } from 'react-native';
import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import type { TextRange } from '@/services/search/types';

interface HighlightedMatchProps extends AppTextProps {
  text: string;
  /** In order, without overlap. */
  ranges: TextRange[];
}

export function HighlightedMatch({ text, ranges, ...props }: HighlightedMatchProps) {
  const colors = useTheme();
  const highlightStyle = { backgroundColor: colors.highlight, color: colors.text };
  return (
    <AppText {...props}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text testID="search-highlight" style={highlightStyle}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </AppText>
  );
}
