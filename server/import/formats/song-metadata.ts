import { posix } from 'node:path';
import { foldText } from '@/domain/fold';
import type { SourceHymn } from '@/server/import/types';

/** "012 Title", "12. Title", "Hymn 12a - Title" or "12_Title", but not "10,000 Reasons". */
const LEADING_NUMBER =
  /^(?:hymn\s|no\.?\s?|#)?(?<number>\d{1,5}[a-z]?)(?:\s?[-–—.:)_]\s{0,3}|\s{1,3})(?<title>[^\d\s].*)$/i;
/** "Title (12)" or "Title #12", but not "Psalm 23" or "Title (1779)". */
const TRAILING_NUMBER = /^(?<title>.*\S)\s(?:#|\((?=\d{1,3}\)))(?<number>\d{1,5})\)?$/;
const NUMBER_ALONE = /^(?:hymn ?)?(?<number>\d{1,5}[a-z]?)$/i;
/** An OpenSong file has no extension, so a full stop in its name may be part of the title. */
const EXTENSION = /\.[a-z]{2,8}$|\.[A-Z]{3}$/;

/** Returns distinct `names` as one credit, or undefined if there are none. */
export function joinNames(names: (string | undefined)[]): string | undefined {
  return [...new Set(names.filter(Boolean))].join(', ') || undefined;
}

/** Returns undefined for an empty list, so that the hymn keeps its stored categories. */
export function listCategories(names: (string | undefined)[]): string[] | undefined {
  const categories = names.flatMap((name) => name?.trim() || []);
  return categories.length > 0 ? categories : undefined;
}

function matchNumberedTitle(text: string, patterns: RegExp[], lyrics: string) {
  const groups = patterns.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  // The number in "40 Days" is a sung word.
  const isSung = groups?.title && foldText(lyrics).includes(foldText(text));
  return isSung ? undefined : groups;
}

/** Completes a song's number and title from its title and its file's name. */
export function applyNumberedTitle(hymn: SourceHymn, fileName: string): SourceHymn {
  const baseName = posix.basename(fileName).replace(EXTENSION, '');
  const inTitle = matchNumberedTitle(
    hymn.title ?? '',
    [LEADING_NUMBER, TRAILING_NUMBER],
    hymn.lyrics
  );
  // A trailing "(2)" in a file name marks a copy.
  const inFileName = matchNumberedTitle(baseName, [LEADING_NUMBER, NUMBER_ALONE], hymn.lyrics);

  const number = hymn.number ?? inTitle?.number ?? inFileName?.number;
  const repeatsNumber =
    inTitle && Number.parseInt(`${inTitle.number}`, 10) === Number.parseInt(`${number}`, 10);
  return { ...hymn, number, title: repeatsNumber ? inTitle.title : hymn.title };
}
