import { useTranslation } from 'react-i18next';
import type { Publication } from '@/domain/history-api';
import { formatHymnReference } from '@/domain/hymn';
import { useDateFormats } from '@/hooks/app/use-date-formats';

/** Returns a function that says what a write did, and who made it when. */
export function usePublicationText() {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormats();

  function describeSubject({ counts, sampleHymns, boardName }: Publication): string {
    const count = counts.created + counts.updated + counts.deleted;
    if (count > 2) return t('common.hymnCount', { count });
    const names = sampleHymns.map(
      ({ songbookAbbr, number, title }) => `${formatHymnReference(songbookAbbr, number)} ${title}`
    );
    return boardName ?? names.join(', ');
  }

  return (publication: Publication) => ({
    label: [t(`history.kinds.${publication.kind}`), describeSubject(publication)]
      .filter(Boolean)
      .join(' · '),
    detail: `${publication.adminEmail ?? t('history.commandLine')} · ${formatTimestamp(publication.publishedAt)}`,
  });
}
