import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { useTheme } from '@/contexts/ThemeContext';
import { NEW_DRAFT_KEY } from '@/hooks/admin/use-editor';
import { layout } from '@/theme/layout';

interface Tool {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: (() => void) | null;
}

interface AdminToolsProps {
  songbookId: string | undefined;
  isSidebar: boolean;
  onUndo: (() => void) | null;
}

function createLink(icon: IconName, label: string, href: Href): Tool {
  return { icon, label, onPress: () => router.push(href) };
}

/** A sidebar in a wide window, and chips above the list on a phone. */
export function AdminTools({ songbookId, isSidebar, onUndo }: AdminToolsProps) {
  const { t } = useTranslation();
  const colors = useTheme();
  const params = songbookId ? { songbookId } : {};
  const newHymn = createLink('plus', t('editor.newTitle'), {
    pathname: '/admin/hymn/[id]',
    params: { ...params, id: NEW_DRAFT_KEY },
  });
  const numberingTools: Tool[] = [
    createLink('repeat', t('swap.title'), { pathname: '/admin/swap', params }),
    createLink('menu', t('rearrange.title'), { pathname: '/admin/rearrange', params }),
    createLink('corner-up-right', t('transfer.title'), { pathname: '/admin/transfer', params }),
    { icon: 'rotate-ccw', label: t('common.undo'), disabled: !onUndo, onPress: onUndo },
  ];
  const libraryTools = [
    createLink('filter', t('filters.title'), '/admin/filters'),
    createLink('calendar', t('board.title'), '/admin/boards'),
    createLink('upload-cloud', t('import.title'), '/admin/import'),
    createLink('download', t('export.title'), { pathname: '/admin/export', params }),
    createLink('clock', t('history.title'), '/admin/history'),
    createLink('archive', t('retire.title'), { pathname: '/admin/retire', params }),
  ];

  if (!isSidebar) {
    return (
      <View style={layout.chipRow}>
        <Chip isOn {...newHymn} />
        {[...numberingTools, ...libraryTools].map((tool) => (
          <Chip key={tool.icon} {...tool} />
        ))}
      </View>
    );
  }
  const renderRow = (tool: Tool) => <MenuRow key={tool.icon} {...tool} />;
  return (
    <ScrollView
      style={[styles.sidebar, { backgroundColor: colors.grouped }]}
      contentContainerStyle={[layout.stack, layout.padded]}
    >
      <Button variant="primary" {...newHymn} />
      <Card>{numberingTools.map(renderRow)}</Card>
      <Card>{libraryTools.map(renderRow)}</Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ sidebar: { flexGrow: 0, width: 300 } });
