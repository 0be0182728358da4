import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/app/Screen';
import { AccountCard } from '@/components/settings/AccountCard';
import { InviteRow } from '@/components/settings/InviteRow';
import { SyncProgress } from '@/components/sync/SyncProgress';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useLibraryQuery } from '@/hooks/library/use-library-query';
import { useSync } from '@/hooks/library/use-sync';
import { countHymns } from '@/services/hymns/list-hymns';
import { layout } from '@/theme/layout';

export default function MoreScreen() {
  const { t } = useTranslation();
  const { statusText, isSyncing, startSync } = useSync();
  const { data: hymnCount } = useLibraryQuery(['hymnCount'], countHymns);
  return (
    <Screen isTab title={t('more.title')} background="grouped">
      <ScrollPage>
        <Card>
          <MenuRow
            testID="sync-button"
            icon="refresh-cw"
            label={t('sync.action')}
            detail={statusText}
            aria-busy={isSyncing}
            onPress={startSync}
          />
          <MenuRow
            icon="settings"
            label={t('settings.title')}
            trailingIcon="chevron-right"
            onPress={() => router.navigate('/settings')}
          />
        </Card>
        <Card>
          <MenuRow
            icon="type"
            label={t('indexes.title')}
            detail={t('indexes.detail')}
            trailingIcon="chevron-right"
            onPress={() => router.navigate('/indexes')}
          />
          <InviteRow />
        </Card>
        <AccountCard />
        <View>
          <AppText variant="serifHeading" color="accentText" style={layout.centeredText}>
            Descant
          </AppText>
          <AppText variant="small" color="textMuted" style={layout.centeredText}>
            {t('more.version', { version: Constants.expoConfig?.version })}
            {hymnCount !== undefined && ` · ${t('common.hymnCount', { count: hymnCount })}`}
          </AppText>
        </View>
      </ScrollPage>
      <SyncProgress />
    </Screen>
  );
}
