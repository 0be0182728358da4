import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePane } from '@/contexts/PaneContext';

/** The safe-area insets, without the side on which the current pane adjoins the other one. */
export function usePaneInsets() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const pane = usePane();
  const sidePadding = {
    paddingLeft: pane === 'detail' ? 0 : left,
    paddingRight: pane === 'list' ? 0 : right,
  };
  return { top, bottom, sidePadding };
}
