import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/theme/layout';

export interface ScreenSlotProps extends PropsWithChildren {
  isHidden: boolean;
  /** Without one, the slot fills the remaining space. */
  width?: number;
  /** Whether the keyboard focus belongs in this screen. */
  isActive?: boolean;
}

/** Holds a screen that may be hidden. It stays laid out, so that its lists keep their position. */
export function ScreenSlot({ isHidden, width, children }: ScreenSlotProps) {
  return (
    <View
      aria-hidden={isHidden}
      style={[
        width ? { width } : layout.fill,
        isHidden && [StyleSheet.absoluteFill, styles.hidden],
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
