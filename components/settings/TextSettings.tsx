import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSettings } from '@/hooks/app/use-settings';
import { THEME_CHOICES, TYPEFACES } from '@/services/preferences/schemas';
import { layout } from '@/theme/layout';
import { FontSizeControl } from './FontSizeControl';

/** The settings that change how a hymn looks. The Reader and Settings both show them. */
export function TextSettings() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  return (
    <>
      <View style={layout.listHeader}>
        <FontSizeControl />
        <ChoiceGroup
          label={t('settings.theme')}
          choices={THEME_CHOICES}
          value={settings.theme}
          getChoiceLabel={(theme) => t(`settings.themes.${theme}`)}
          onChange={(theme) => updateSettings({ theme })}
        />
        <ChoiceGroup
          label={t('settings.typeface')}
          choices={TYPEFACES}
          value={settings.typeface}
          getChoiceLabel={(typeface) => t(`settings.typefaces.${typeface}`)}
          onChange={(typeface) => updateSettings({ typeface })}
        />
      </View>
      <SwitchRow
        label={t('settings.repeatChorus')}
        value={settings.repeatChorus}
        onChange={(repeatChorus) => updateSettings({ repeatChorus })}
      />
    </>
  );
}
