import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DragList from 'react-native-draglist';
import { AdminScreen } from '@/components/admin/AdminScreen';
import { PublishBar } from '@/components/admin/PublishBar';
import { Button } from '@/components/ui/Button';
import { findById } from '@/domain/arrays';
import { planRearrange } from '@/domain/numbering';
import { useMoves } from '@/hooks/admin/use-moves';
import { layout } from '@/theme/layout';
import { type HymnMove, MoveToNumberDialog } from './MoveToNumberDialog';
import { RearrangeRow } from './RearrangeRow';
import { SongbookTool, type SongbookToolProps } from './SongbookTool';

export function RearrangeScreen() {
  const { t } = useTranslation();
  return <SongbookTool title={t('rearrange.title')} Tool={RearrangeTool} />;
}

function RearrangeTool({ title, songbook, hymns, songbookSelect }: SongbookToolProps) {
  const { t } = useTranslation();
  const { publishMove, isPublishing, failure } = useMoves();
  const [move, setMove] = useState<(HymnMove & { isTyped?: boolean }) | null>(null);
  /** The text that the dialog's "from" field opens with, or null while the dialog is closed. */
  const [dialogSource, setDialogSource] = useState<string | null>(null);

  const plan = move
    ? planRearrange(hymns, move.hymnId, move.targetNumber)
    : { before: {}, after: {} };
  const changeCount = Object.keys(plan.after).length;
  const movedHymn = changeCount > 0 ? findById(hymns, move?.hymnId) : undefined;
  // A typed move may lie far outside the visible rows, so its preview lists only what changes.
  const showsOnlyChanges = Boolean(movedHymn && move?.isTyped);
  const rows = hymns
    .filter(({ id }) => !showsOnlyChanges || id in plan.after)
    .map((hymn) => ({
      ...hymn,
      storedNumber: hymn.number,
      number: plan.after[hymn.id] ?? hymn.number,
    }))
    .sort((left, right) => left.number - right.number);

  function dropHymn(fromIndex: number, toIndex: number) {
    const dragged = hymns[fromIndex];
    const target = hymns[Math.min(toIndex, hymns.length - 1)];
    if (dragged && target) setMove({ hymnId: dragged.id, targetNumber: target.number });
  }

  function describeMove(): string {
    if (!movedHymn) return t('rearrange.hint');
    const change = t('admin.numberChange', {
      title: movedHymn.title,
      from: movedHymn.number,
      to: move?.targetNumber,
    });
    return changeCount === 1
      ? change
      : `${change}\n${t('rearrange.shifted', { count: changeCount - 1 })}`;
  }

  return (
    <AdminScreen title={title} background="page" failure={failure}>
      <DragList
        key={showsOnlyChanges ? 'changes' : 'all'}
        data={rows}
        keyExtractor={(hymn) => hymn.id}
        onReordered={dropHymn}
        keyboardShouldPersistTaps="handled"
        containerStyle={[layout.fill, layout.column]}
        ListHeaderComponent={<View style={layout.padded}>{songbookSelect}</View>}
        renderItem={({ item, isActive, onDragStart, onDragEnd }) => (
          <RearrangeRow
            hymn={item}
            isHighlighted={isActive || item.id === movedHymn?.id}
            isMovable={!movedHymn}
            onPress={() => setDialogSource(String(item.storedNumber))}
            onDragStart={onDragStart}
            onDragEnd={onDragEnd}
          />
        )}
      />
      <PublishBar
        summary={describeMove()}
        label={t('common.confirm')}
        disabled={!movedHymn}
        isBusy={isPublishing}
        onPress={() => publishMove({ type: 'rearrange', songbookId: songbook.id, ...plan })}
      >
        {movedHymn ? (
          <Button label={t('common.cancel')} onPress={() => setMove(null)} />
        ) : (
          <Button label={t('rearrange.moveToNumber')} onPress={() => setDialogSource('')} />
        )}
      </PublishBar>
      {dialogSource !== null && (
        <MoveToNumberDialog
          hymns={hymns}
          initialSource={dialogSource}
          onSubmit={(typedMove) => setMove({ ...typedMove, isTyped: true })}
          onClose={() => setDialogSource(null)}
        />
      )}
    </AdminScreen>
  );
}
