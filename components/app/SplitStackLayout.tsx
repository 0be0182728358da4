import type { ReactNode } from 'react';
import { Dimensions, Platform, StyleSheet, View } from 'react-native';
import { useImmersiveState } from '@/contexts/ImmersiveContext';
import { DetailHymnContext, type Pane, PaneContext } from '@/contexts/PaneContext';
import { useStyles } from '@/contexts/ThemeContext';
import { useIsWideWindow } from '@/hooks/app/use-is-wide-window';
import { READER_ROUTE } from '@/hooks/app/use-open-hymn';
import { layout } from '@/theme/layout';
import type { Palette } from '@/theme/palettes';
import { sizes } from '@/theme/tokens';
import { EmptyDetailPane } from './EmptyDetailPane';
import { ScreenSlot } from './ScreenSlot';

/** Routes that are not listed take the whole window. */
const ROUTE_PANES: Record<string, Pane> = {
  '(tabs)': 'list',
  indexes: 'list',
  list: 'list',
  'lists/[id]': 'list',
  [READER_ROUTE]: 'detail',
  settings: 'detail',
  'sign-in': 'detail',
};

interface StackRoute {
  key: string;
  name: string;
  params?: { id?: string };
}

interface SplitStackLayoutProps {
  state: { routes: StackRoute[] };
  descriptors: Record<string, { render(): ReactNode }>;
  /** The platform's own stack. */
  children: ReactNode;
}

const MIN_TABLET_WIDTH = 600;

/** Other windows can cross the breakpoint, and changing to the native stack would remount every screen. */
function isPhone(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Platform.OS !== 'web' && Math.min(width, height) < MIN_TABLET_WIDTH;
}

/** In a wide window, shows the stack's topmost list screen beside the screen that it opened. */
export function SplitStackLayout({ state, descriptors, children }: SplitStackLayoutProps) {
  const styles = useStyles(createStyles);
  const isWideWindow = useIsWideWindow();
  const [isImmersive] = useImmersiveState();
  if (!isWideWindow && isPhone()) return children;

  const getPane = (route?: StackRoute): Pane =>
    (isWideWindow && ROUTE_PANES[route?.name ?? '']) || 'window';
  const topRoute = state.routes.at(-1);
  const isSplit = getPane(topRoute) !== 'window' && !isImmersive;
  const listRoute = state.routes.filter((route) => isSplit && getPane(route) === 'list').at(-1);
  const detailHymnId = isSplit && topRoute?.name === READER_ROUTE ? topRoute.params?.id : undefined;

  return (
    <DetailHymnContext value={detailHymnId}>
      <View style={layout.panes}>
        {state.routes.map((route) => (
          <ScreenSlot
            key={route.key}
            isActive={route === topRoute}
            isHidden={route !== topRoute && route !== listRoute}
            width={getPane(route) === 'list' ? sizes.listPaneWidth : undefined}
          >
            <PaneContext value={getPane(route)}>{descriptors[route.key]?.render()}</PaneContext>
          </ScreenSlot>
        ))}
        {topRoute === listRoute && <EmptyDetailPane />}
        {listRoute && <View style={styles.divider} />}
      </View>
    </DetailHymnContext>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    divider: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: sizes.listPaneWidth,
      width: 1,
      backgroundColor: colors.paneDivider,
    },
  });
