import { useTranslation } from 'react-i18next';
import { HymnRow } from '@/components/hymns/HymnRow';
import { Card } from '@/components/ui/Card';
import { useOpenHymn } from '@/hooks/app/use-open-hymn';
import { useLibraryQuery } from '@/hooks/library/use-library-query';
import { readCrossReferences } from '@/services/hymns/cross-references';
import type { HymnSummary } from '@/services/hymns/hymn-summary';

const SECTIONS = ['sameNumber', 'sameTune', 'related'] as const;

export function CrossReferences({ hymn }: { hymn: HymnSummary }) {
  const { t } = useTranslation();
  const openHymn = useOpenHymn();
  const { data: references } = useLibraryQuery(
    ['crossReferences', hymn.id, hymn.number],
    (database) => readCrossReferences(database, hymn)
  );
  if (!references) return null;

  return SECTIONS.filter((section) => references[section].length > 0).map((section) => (
    <Card key={section} testID={`reader-${section}`} title={t(`reader.${section}`)}>
      {references[section].map((other) => (
        <HymnRow key={other.id} hymn={other} onPress={() => openHymn({ id: other.id })} />
      ))}
    </Card>
  ));
}
