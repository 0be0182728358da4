import { startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Slider } from '@/components/ui/Slider';
import { useSettings } from '@/hooks/app/use-settings';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '@/services/preferences/schemas';
import { layout } from '@/theme/layout';

export function FontSizeControl() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  // The thumb must follow the finger at once, while the setting changes only once it is stored.
  const [fontSize, setOptimisticSize] = useOptimistic(settings.fontSize);

  function changeFontSize(size: number) {
    startTransition(async () => {
      setOptimisticSize(size);
      await updateSettings({ fontSize: size });
    });
  }

  return (
    <View>
      <View style={layout.row}>
        <AppText style={layout.fill}>{t('settings.fontSize')}</AppText>
        <AppText variant="strong" color="accentText">
          {fontSize}
        </AppText>
      </View>
      <View style={layout.row}>
        <Chip
          label="A−"
          aria-label={`A−, ${t('settings.smaller')}`}
          disabled={fontSize <= MIN_FONT_SIZE}
          onPress={() => changeFontSize(fontSize - 1)}
        />
        <Slider
          testID="font-slider"
          label={t('settings.fontSize')}
          value={fontSize}
          valueText={String(fontSize)}
          minimum={MIN_FONT_SIZE}
          maximum={MAX_FONT_SIZE}
          onChange={changeFontSize}
        />
        <Chip
          label="A+"
          aria-label={`A+, ${t('settings.larger')}`}
          disabled={fontSize >= MAX_FONT_SIZE}
          onPress={() => changeFontSize(fontSize + 1)}
        />
      </View>
    </View>
  );
}
