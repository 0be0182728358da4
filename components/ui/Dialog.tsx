import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '@/contexts/ThemeContext';
import { layout } from '@/theme/layout';
import type { Palette } from '@/theme/palettes';
import { radii, sizes, spacing } from '@/theme/tokens';
import { KeyboardAvoidingView } from './keyboard';
import { Overlay, OverlayHeader, type OverlayProps } from './Overlay';

export interface DialogProps extends PropsWithChildren<OverlayProps> {
  /** Gives `children` a fixed height to fill, for a list, or for a field above the keyboard. */
  isTall?: boolean;
  isWide?: boolean;
  actions?: ReactNode;
}

/** A modal card in the middle of the window. It is open for as long as it is mounted. */
export function Dialog({ title, onClose, isTall, isWide, actions, children }: DialogProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + spacing.lg, marginBottom: insets.bottom + spacing.lg };
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.center}>
        <View style={[styles.card, margins, isTall && styles.tall, isWide && styles.wide]}>
          <OverlayHeader title={title} onClose={onClose} />
          {isTall ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
              {actions && <View style={[layout.wrappingRow, styles.actions]}>{actions}</View>}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    center: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      pointerEvents: 'box-none',
    },
    card: {
      flexShrink: 1,
      width: '100%',
      maxWidth: sizes.dialogMaxWidth,
      overflow: 'hidden',
      paddingTop: spacing.sm,
      borderRadius: radii.sheet,
      backgroundColor: colors.card,
    },
    tall: { height: 640 },
    wide: { maxWidth: sizes.contentMaxWidth },
    content: { paddingBottom: spacing.lg },
    actions: { justifyContent: 'flex-end', paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  });
