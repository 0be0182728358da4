import { type PropsWithChildren, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '@/contexts/ThemeContext';
import { captureFocus } from '@/lib/focus';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const DOUBLE_TAP_MS = 400;

export interface OverlayProps {
  title: string;
  onClose(): void;
}

/** The platform's modal window, which traps the focus and closes on Back or Escape. */
export function Overlay({ title, onClose, children }: PropsWithChildren<OverlayProps>) {
  const colors = useTheme();
  const [openedAt] = useState(() => performance.now());
  const [restoreFocus] = useState(captureFocus);
  useEffect(() => restoreFocus, [restoreFocus]);

  // The second half of a double tap lands on the backdrop.
  function handleBackdropPress() {
    if (performance.now() - openedAt > DOUBLE_TAP_MS) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate native root, outside the app's gesture root. */}
      <GestureHandlerRootView style={layout.fill} onAccessibilityEscape={onClose}>
        <View style={styles.content}>{children}</View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleBackdropPress}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

export function OverlayHeader({ title, onClose }: OverlayProps) {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.header]}>
      <AppText role="heading" variant="heading" style={layout.fill}>
        {title}
      </AppText>
      <IconButton icon="x" color="textMuted" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The content precedes the backdrop, so that it receives the initial focus.
  content: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.xs },
});
