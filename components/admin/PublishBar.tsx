import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { LiveText } from '@/components/ui/LiveText';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { layout } from '@/theme/layout';
import { CHROME_MAX_FONT_SCALE, spacing } from '@/theme/tokens';

interface PublishBarProps extends PropsWithChildren<Omit<ButtonProps, 'children'>> {
  /** Says what the button will do. */
  summary?: string;
}

/** The button that writes to the server. `children` are secondary actions. */
export function PublishBar({ summary, children, disabled, ...buttonProps }: PublishBarProps) {
  const isOnline = useIsOnline();
  return (
    <BottomBar>
      <View style={[layout.wrappingRow, styles.actions]}>
        {summary !== undefined && (
          <LiveText
            testID="publish-summary"
            variant="small"
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            style={styles.summary}
          >
            {summary}
          </LiveText>
        )}
        {children}
        <Button
          testID="publish-button"
          variant="primary"
          {...buttonProps}
          disabled={disabled || !isOnline}
          style={styles.button}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end', paddingHorizontal: spacing.xs },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
  button: { minWidth: 140 },
});
