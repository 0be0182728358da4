import { useTranslation } from 'react-i18next';
import { findById } from '@/domain/arrays';
import { type Category, FILTER_KINDS, type FilterEntry, type Filters } from '@/domain/filters';
import { type HymnFormValues, hymnFormValuesSchema } from '@/domain/hymn-form';
import type { BoardInput } from '@/domain/setlist';

/** A stored thing as text by section label, so that two states can be compared line by line. */
export type DiffSections = Record<string, string>;

const joinParts = (parts: unknown[]) => parts.filter(Boolean).join(' · ');

export function useDiffSections() {
  const { t } = useTranslation();
  const getName = (entries: Category[], id: string) =>
    id && (findById(entries, id)?.name ?? t('history.deletedEntry'));

  function describeHymn(hymn: HymnFormValues, filters: Filters): DiffSections {
    const texts = {
      ...hymn,
      songbookId: getName(filters.songbooks, hymn.songbookId),
      languageId: getName(filters.languages, hymn.languageId),
      categoryIds: hymn.categoryIds
        .map((id) => getName(filters.categories, id))
        .sort()
        .join('\n'),
    };
    const fields = hymnFormValuesSchema.keyof().options;
    return Object.fromEntries(fields.map((field) => [t(`fields.${field}`), texts[field]]));
  }

  function describeFilters(filters: Filters): DiffSections {
    const describeEntry = ({ name, abbr, tag, languageId }: FilterEntry) =>
      joinParts([name, abbr, tag, languageId && getName(filters.languages, languageId)]);
    return Object.fromEntries(
      FILTER_KINDS.map((kind) => [
        t(`filters.${kind}.plural`),
        filters[kind].map(describeEntry).join('\n'),
      ])
    );
  }

  function describeBoard({ name, date, entries }: BoardInput): DiffSections {
    return {
      [t('fields.name')]: name,
      [t('fields.date')]: date,
      [t('hymns.title')]: entries
        .map(({ title, verses }) => joinParts([title, verses?.join(', ')]))
        .join('\n'),
    };
  }

  return { describeHymn, describeFilters, describeBoard };
}
