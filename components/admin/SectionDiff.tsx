import { diffArrays } from 'diff';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import type { DiffSections } from '@/hooks/admin/use-diff-sections';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';

const LINE_MARKS = {
  added: { sign: '+', tint: 'successTint', color: 'success' },
  removed: { sign: '−', tint: 'dangerTint', color: 'danger' },
  unchanged: { sign: '', tint: 'card', color: 'textMuted' },
} as const;

const splitLines = (text: string | undefined) => (text ? text.split('\n') : []);

export function DiffLines({ mark, text }: { mark: keyof typeof LINE_MARKS; text: string }) {
  const colors = useTheme();
  const { sign, tint, color } = LINE_MARKS[mark];
  return (
    <View testID={`diff-${mark}`} style={[styles.lines, { backgroundColor: colors[tint] }]}>
      <AppText variant="label" color={color} style={styles.sign}>
        {sign}
      </AppText>
      <AppText variant="small" color={mark === 'unchanged' ? color : 'text'} style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}

/** The sections that differ, with removed and added lines marked. */
export function SectionDiff({ before, after }: { before: DiffSections; after: DiffSections }) {
  const changedLabels = Object.keys({ ...before, ...after }).filter(
    (label) => (before[label] ?? '') !== (after[label] ?? '')
  );
  return (
    <View style={layout.stack}>
      {changedLabels.map((label) => (
        <View key={label}>
          <AppText variant="label">{label}</AppText>
          {diffArrays(splitLines(before[label]), splitLines(after[label])).map(
            ({ added, removed, value }, index) => (
              <DiffLines
                // biome-ignore lint/suspicious/noArrayIndexKey: the parts of a diff have no identity
                key={index}
                mark={(added && 'added') || (removed && 'removed') || 'unchanged'}
                text={value.join('\n')}
              />
            )
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingVertical: 2 },
  sign: { minWidth: spacing.lg },
});
