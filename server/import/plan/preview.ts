import { MAX_LYRICS_LENGTH, MAX_TITLE_LENGTH } from '@/domain/hymn';
import type { ImportPreview, PreviewFile, PreviewHymn } from '@/domain/import-api';
import { mapInSlices } from '@/server/import/event-loop';
import { createMessage } from '@/server/import/messages';
import { type Candidate, resolveProblem } from './candidates';
import { listChangedFields, UNSPECIFIED_LANGUAGE } from './merge-hymn';
import type { ImportPlan, PlannedFile } from './plan-import';

function getOutcome(plan: ImportPlan, candidate: Candidate) {
  const resolved = resolveProblem(candidate, plan.settings);
  const hymn = plan.writes.get(candidate);
  const changedFields = hymn && candidate.stored ? listChangedFields(candidate.stored, hymn) : [];
  let status: PreviewHymn['status'] = changedFields.length > 0 ? 'changed' : 'unchanged';
  if (!hymn) status = resolved.resolution === 'skip' ? 'skipped' : 'problem';
  else if (!candidate.stored) status = 'new';
  return { ...resolved, status, changedFields };
}

function describeHymn(plan: ImportPlan, candidate: Candidate, fileName: string): PreviewHymn {
  const { key, source, fields, problem } = candidate;
  const { languages, categories } = plan.catalog.lists;
  const hymn = plan.writes.get(candidate);
  const content = hymn ?? fields;
  const language = hymn && languages.entriesById.get(hymn.languageId);
  const categoryNames = hymn?.categoryIds.flatMap(
    (id) => categories.entriesById.get(id)?.name ?? []
  );
  return {
    key,
    fileName,
    problems: problem ? [problem] : [],
    notes: source.notes ?? [],
    songbookAbbr: candidate.songbook?.abbr ?? null,
    number: candidate.number,
    title: (hymn ?? candidate).title.slice(0, MAX_TITLE_LENGTH),
    lyrics: (content ?? source).lyrics.slice(0, MAX_LYRICS_LENGTH),
    language: language?.name ?? fields?.language ?? null,
    languageTag: language?.tag ?? fields?.languageTag ?? null,
    categories: fields?.categories ?? categoryNames ?? [],
    author: content?.author ?? null,
    tune: content?.tune ?? null,
    meter: content?.meter ?? null,
    copyright: content?.copyright ?? null,
    ...getOutcome(plan, candidate),
  };
}

function describeFile(plan: ImportPlan, file: PlannedFile): PreviewFile {
  return {
    key: file.key,
    name: file.name,
    hymnCount: file.hymns.length,
    table: file.table ?? null,
    problems: file.problem ? [file.problem] : [],
    notes: [...(file.notes ?? [])],
    ...resolveProblem(file, plan.settings),
  };
}

/** The note is about the whole import, so only the first file that it concerns carries it. */
function addLanguageNote(files: PreviewFile[], hymns: PreviewHymn[]): void {
  const language = UNSPECIFIED_LANGUAGE;
  const hymn = hymns.find((item) => item.status === 'new' && item.language === language);
  const file = files.find(({ name }) => name === hymn?.fileName);
  file?.notes.push(createMessage('language_unspecified', { language }));
}

export async function describePlan(plan: ImportPlan, baseVersion: number): Promise<ImportPreview> {
  const files = plan.files.map((file) => describeFile(plan, file));
  const hymns = await mapInSlices(
    plan.files.flatMap(({ name, candidates }) =>
      candidates.map((candidate) => ({ name, candidate }))
    ),
    ({ name, candidate }) => describeHymn(plan, candidate, name)
  );
  addLanguageNote(files, hymns);

  const counts = { new: 0, changed: 0, unchanged: 0, problem: 0, skipped: 0 };
  for (const { status } of hymns) counts[status] += 1;
  const unresolvedFiles = files.filter(
    ({ problems, resolution }) => problems.length > 0 && !resolution
  );
  const { songbooks, languages, categories } = plan.newFilters;
  return {
    baseVersion,
    files,
    hymns,
    counts,
    unresolvedCount: counts.problem + unresolvedFiles.length,
    newFilters: {
      songbooks: songbooks.map(({ name, abbr }) => ({ name, abbr })),
      languages: languages.map(({ name }) => name),
      categories: categories.map(({ name }) => name),
    },
  };
}
