import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import { useSync } from '@/hooks/library/use-sync';
import { layout } from '@/theme/layout';
import { CHROME_MAX_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens';

/** The header's Sync action, with the last-synced time. */
export function SyncButton({ onPress }: { onPress?(): void }) {
  const { t } = useTranslation();
  const { isSyncing, statusText, startSync } = useSync();
  const textProps = { maxFontSizeMultiplier: CHROME_MAX_FONT_SCALE, style: styles.text };
  return (
    <Touchable
      testID="sync-button"
      label={`${t('sync.action')}, ${statusText}`}
      aria-busy={isSyncing}
      onPress={() => {
        startSync();
        onPress?.();
      }}
      style={[layout.row, styles.button]}
    >
      <View style={layout.shrink}>
        <AppText variant="label" color="onChrome" {...textProps}>
          {t('sync.action')}
        </AppText>
        <AppText variant="caption" color="onChromeMuted" {...textProps}>
          {statusText}
        </AppText>
      </View>
      {isSyncing ? (
        <Spinner color="accentOnChrome" />
      ) : (
        <Icon name="refresh-cw" color="accentOnChrome" size={20} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '58%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  text: { textAlign: 'right' },
});
