import { formatHymnReference } from '@/domain/hymn';
import type { ImportPreview, PreviewFile, PreviewHymn } from '@/domain/import-api';
import { createExcerpt } from './messages';

const MAX_LISTED_PROBLEMS = 200;

function formatHymn({ songbookAbbr, number, title }: PreviewHymn): string {
  const reference = songbookAbbr && number ? `${formatHymnReference(songbookAbbr, number)} ` : '';
  return `${reference}"${createExcerpt(title)}"`;
}

function formatLocation(item: PreviewFile | PreviewHymn): string {
  return 'status' in item
    ? `${createExcerpt(item.fileName)}, ${formatHymn(item)}`
    : createExcerpt(item.name);
}

function listMessages(items: (PreviewFile | PreviewHymn)[], kind: 'problems' | 'notes'): string[] {
  return items.flatMap((item) =>
    item[kind].map(({ message }) => `${formatLocation(item)}: ${message}`)
  );
}

/** Names the file, the hymn and the reason of each unresolved problem. */
export function formatProblems({ files, hymns, unresolvedCount }: ImportPreview): string {
  const unresolved = [...files, ...hymns].filter(({ resolution }) => !resolution);
  return [
    ...listMessages(unresolved, 'problems').slice(0, MAX_LISTED_PROBLEMS),
    `Nothing was imported, because of ${unresolvedCount} problem${unresolvedCount === 1 ? '' : 's'}.`,
  ].join('\n');
}

/** Returns one line for each new or changed hymn. */
export function listChanges({ hymns }: ImportPreview): string[] {
  return hymns.flatMap((hymn) => {
    if (hymn.status === 'new') return `New: ${formatHymn(hymn)}`;
    return hymn.status === 'changed'
      ? `Changed: ${formatHymn(hymn)} (${hymn.changedFields.join(', ')})`
      : [];
  });
}

/** Returns the notes, the resolved problems, the new filter entries and the totals. */
export function listSummary({ files, hymns, newFilters, counts }: ImportPreview): string[] {
  const items = [...files, ...hymns];
  const listResolved = (resolution: string) =>
    listMessages(
      items.filter((item) => item.resolution === resolution),
      'problems'
    );
  const { songbooks, languages, categories } = newFilters;
  return [
    ...listMessages(items, 'notes').map((line) => `Note: ${line}`),
    ...listResolved('skip').map((line) => `Skipped: ${line}`),
    ...listResolved('append').map((line) => `Renumbered: ${line}`),
    ...songbooks.map(({ name, abbr }) => `New songbook: ${name} (${abbr})`),
    ...(languages.length > 0 ? [`New languages: ${languages.join(', ')}`] : []),
    ...(categories.length > 0 ? [`New categories: ${categories.length}`] : []),
    `Hymns: ${counts.new} new, ${counts.changed} changed, ${counts.unchanged} unchanged, ${counts.skipped} skipped.`,
  ];
}
