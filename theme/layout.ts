import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from './tokens';

/** Layout styles that do not depend on the palette. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  listRow: {
    minHeight: sizes.rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  roundButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.xs },
  padded: { padding: spacing.lg },
  page: { padding: spacing.lg, paddingBottom: spacing.xxxl, gap: spacing.xl },
  listHeader: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  gutters: { paddingHorizontal: spacing.lg },
  centeredText: { textAlign: 'center' },
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
});
