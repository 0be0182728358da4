import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useRuntime } from '@/contexts/RuntimeContext';
import { layout } from '@/theme/layout';
import { CHROME_MAX_FONT_SCALE, spacing } from '@/theme/tokens';

/** Holds the player's controls outside its frame, which YouTube's terms forbid covering. */
export function VideoTitleBar({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  const { media } = useRuntime();
  return (
    <View style={styles.bar}>
      <AppText
        variant="label"
        color="onChrome"
        numberOfLines={1}
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        style={layout.fill}
      >
        {title}
      </AppText>
      {children}
      <IconButton icon="x" color="onChrome" label={t('video.close')} onPress={media.closeVideo} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
