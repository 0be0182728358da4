import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/app/Screen';
import { FavoriteList } from '@/components/hymns/FavoriteList';
import { SetlistOverview } from '@/components/setlists/SetlistOverview';
import { PillTabs } from '@/components/ui/PillTabs';

const SECTIONS = ['pinned', 'lists'] as const;

export default function FavoritesScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('pinned');
  return (
    <Screen isTab title={t('favorites.title')}>
      <PillTabs
        tabs={SECTIONS}
        value={section}
        getTabLabel={(tab) => t(`favorites.${tab}`)}
        onChange={setSection}
      />
      {section === 'pinned' ? <FavoriteList /> : <SetlistOverview />}
    </Screen>
  );
}
