import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AudioDock } from '@/components/media/AudioDock';
import { Header, type HeaderProps } from '@/components/ui/Header';
import { usePane } from '@/contexts/PaneContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useGoBack } from '@/hooks/app/use-go-back';
import { usePaneInsets } from '@/hooks/app/use-pane-insets';
import { layout } from '@/theme/layout';

export interface ScreenProps extends PropsWithChildren<HeaderProps> {
  /** A tab has no Back button, and the tab bar covers its bottom edge. */
  isTab?: boolean;
  isHeaderHidden?: boolean;
  background?: 'page' | 'grouped';
  /** Replaces the audio dock. */
  player?: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { isTab, isHeaderHidden, background = 'page', player, children, ...headerProps } = props;
  const colors = useTheme();
  const goBack = useGoBack();
  const { top, bottom, sidePadding } = usePaneInsets();
  const hasDock = usePane() !== 'detail' && !isTab && !isHeaderHidden;
  const verticalPadding = {
    paddingTop: isHeaderHidden ? top : 0,
    paddingBottom: isTab ? 0 : bottom,
  };
  return (
    <View style={[layout.fill, { backgroundColor: colors[background] }]}>
      {!isHeaderHidden && <Header onBack={isTab ? undefined : goBack} {...headerProps} />}
      <View style={[layout.fill, sidePadding, verticalPadding]}>
        <View style={layout.fill}>{children}</View>
        {player ?? (hasDock && <AudioDock />)}
      </View>
    </View>
  );
}
