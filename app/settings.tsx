import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/app/Screen';
import { Lyrics } from '@/components/reader/Lyrics';
import { TextSettings } from '@/components/settings/TextSettings';
import { Card } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSettings } from '@/hooks/app/use-settings';
import { INTERFACE_LANGUAGES } from '@/lib/i18n/languages';
import { VIDEO_MODES } from '@/services/preferences/schemas';
import { layout } from '@/theme/layout';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const languages = { system: t('settings.deviceLanguage'), ...INTERFACE_LANGUAGES };
  return (
    <Screen title={t('settings.title')} background="grouped">
      <ScrollPage>
        <Card title={t('settings.reading')}>
          <TextSettings />
          <SwitchRow
            label={t('settings.keepAwake')}
            value={settings.keepAwake}
            onChange={(keepAwake) => updateSettings({ keepAwake })}
          />
          <View style={layout.padded}>
            <Lyrics lyrics={t('settings.sampleVerse')} />
          </View>
        </Card>
        <Card title={t('settings.videoMode')}>
          {VIDEO_MODES.map((videoMode) => (
            <OptionRow
              key={videoMode}
              role="radio"
              label={t(`settings.videoModes.${videoMode}`)}
              detail={t(`settings.videoModeDetails.${videoMode}`)}
              isChecked={videoMode === settings.videoMode}
              onPress={() => updateSettings({ videoMode })}
            />
          ))}
        </Card>
        <Card title={t('settings.language')}>
          {Object.entries(languages).map(([language, name]) => (
            <OptionRow
              key={language}
              role="radio"
              label={name}
              isChecked={language === settings.language}
              onPress={() => updateSettings({ language })}
            />
          ))}
        </Card>
      </ScrollPage>
    </Screen>
  );
}
