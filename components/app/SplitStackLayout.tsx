import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImmersiveState } from '@/contexts/ImmersiveContext';
import { DetailHymnContext, type Pane, PaneContext } from '@/contexts/PaneContext';
import { useStyles } from '@/contexts/ThemeContext';
import { useIsWideWindow } from '@/hooks/app/use-is-wide-window';
import { READER_ROUTE } from '@/hooks/app/use-open-hymn';
import { layout } from '@/theme/layout';
import type { Palette } from '@/theme/palettes';
import { sizes } from '@/theme/tokens';
import { EmptyDetailPane } from './EmptyDetailPane';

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

function getPane(route: StackRoute | undefined): Pane {
  return ROUTE_PANES[route?.name ?? ''] ?? 'window';
}

/** In a wide window, shows the stack's topmost list screen beside the screen that it opened. */
export function SplitStackLayout({ state, descriptors, children }: SplitStackLayoutProps) {
  const styles = useStyles(createStyles);
  const [isImmersive] = useImmersiveState();
  if (!useIsWideWindow()) return children;

  const topRoute = state.routes.at(-1);
  const isSplit = getPane(topRoute) !== 'window' && !isImmersive;
  const listRoute = state.routes.filter((route) => isSplit && getPane(route) === 'list').at(-1);

  return (
    <DetailHymnContext value={topRoute?.name === READER_ROUTE ? topRoute.params?.id : undefined}>
      <View style={styles.panes}>
        {state.routes.map((route) => (
          <View
            key={route.key}
            style={[
              getPane(route) === 'list' ? styles.listPane : layout.fill,
              route !== topRoute && route !== listRoute && styles.hidden,
            ]}
          >
            <PaneContext value={getPane(route)}>{descriptors[route.key]?.render()}</PaneContext>
          </View>
        ))}
        {topRoute === listRoute && <EmptyDetailPane />}
      </View>
    </DetailHymnContext>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    listPane: {
      width: sizes.listPaneWidth,
      borderRightWidth: StyleSheet.hairlineWidth,
      borderColor: colors.paneDivider,
    },
    hidden: { display: 'none' },
  });
