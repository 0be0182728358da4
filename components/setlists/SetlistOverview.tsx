import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useSetlists } from '@/hooks/setlists/use-setlists';
import { NameDialog } from './NameDialog';
import { SetlistRow } from './SetlistRow';

function openSetlist(id: string | null) {
  if (id !== null) router.push({ pathname: '/lists/[id]', params: { id } });
}

export function SetlistOverview() {
  const { t } = useTranslation();
  const { setlists, createSetlist } = useSetlists();
  const [isNaming, setIsNaming] = useState(false);
  const createButton = (
    <Button
      variant="primary"
      icon="plus"
      label={t('lists.create')}
      onPress={() => setIsNaming(true)}
    />
  );

  return (
    <>
      {setlists.length === 0 ? (
        <EmptyState icon="list" title={t('lists.none')} detail={t('lists.noneDetail')}>
          {createButton}
        </EmptyState>
      ) : (
        <ScrollPage>
          <Card>
            {setlists.map((setlist) => (
              <SetlistRow
                key={setlist.id}
                setlist={setlist}
                trailingIcon="chevron-right"
                onPress={() => openSetlist(setlist.id)}
              />
            ))}
          </Card>
          {createButton}
        </ScrollPage>
      )}
      {isNaming && (
        <NameDialog
          title={t('lists.create')}
          onSubmit={(name) => createSetlist({ name, entries: [] }).then(openSetlist)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
