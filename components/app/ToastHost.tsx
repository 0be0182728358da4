import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useStyles } from '@/contexts/ThemeContext';
import { type Toast, useCurrentToast, useShowToast } from '@/contexts/ToastContext';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import type { Palette } from '@/theme/palettes';
import { FLOATING_SHADOW, radii, sizes, spacing } from '@/theme/tokens';

const BASE_DURATION_MS = 3_000;
const DURATION_PER_CHARACTER_MS = 60;
const ACTION_DURATION_MS = 4_000;
const TAB_BAR_CLEARANCE = 88;

function getDurationMs({ message, action }: Toast): number {
  const readingMs = BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS;
  return readingMs + (action ? ACTION_DURATION_MS : 0);
}

export function ToastHost() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const action = toast?.action;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => showToast(null), getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast, showToast]);

  // A browser announces changes only in a live region that was already mounted.
  return (
    <View role="status" style={[styles.host, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
      {toast && (
        <View testID="toast-message" style={[styles.toast, !action && styles.passive]}>
          <AppText color="onChrome" style={styles.message}>
            {toast.message}
          </AppText>
          {action && (
            <Touchable
              label={action.label}
              onPress={() => {
                showToast(null);
                action.onPress();
              }}
              style={styles.action}
            >
              <AppText variant="strong" color="accentOnChrome">
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    host: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.card,
      backgroundColor: colors.toast,
      boxShadow: FLOATING_SHADOW,
    },
    passive: { pointerEvents: 'none' },
    message: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    action: {
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
    },
  });
