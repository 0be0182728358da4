import { Hono } from 'hono';
import {
  catalogEntrySchema,
  moveRequestSchema,
  saveBoardRequestSchema,
  saveFiltersRequestSchema,
  saveHymnRequestSchema,
  transferRequestSchema,
} from '@/domain/admin-api';
import { FILTER_KINDS, type FilterKind } from '@/domain/filters';
import type { HymnInput } from '@/domain/hymn';
import { findLowestFreeNumber, isMoveAllowed, isMoveApplicable } from '@/domain/numbering';
import { ApiError } from '@/server/http/api-error';
import { validateBaseVersion, validateJson } from '@/server/http/validation';
import { assertBaseVersion } from '@/server/library/base-version';
import { diffFilters } from '@/server/library/filter-diff';
import type { FakeLibrary } from './fake-server-library';

const REFERENCE_FIELDS = {
  languages: 'languageId',
  categories: 'categoryIds',
  songbooks: 'songbookId',
} as const;

function getReferencedIds(hymn: HymnInput, kind: FilterKind): string[] {
  return [hymn[REFERENCE_FIELDS[kind]]].flat();
}

function findById<Item extends { id: string }>(items: Item[], id: string): Item | null {
  return items.find((item) => item.id === id) ?? null;
}

function requireById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = findById(items, id);
  if (!item) throw new ApiError(404, 'not_found');
  return item;
}

function upsertById<Item extends { id: string }>(items: NoInfer<Item>[], item: Item): Item[] {
  return [...new Map([...items, item].map((element) => [element.id, element])).values()];
}

/** The admin routes of the fake server, without history, import and export. */
export function createFakeAdminRoutes({ getSnapshot, publishVersion }: FakeLibrary) {
  function getSongbookHymns(songbookId: string) {
    return getSnapshot().hymns.filter((hymn) => hymn.songbookId === songbookId);
  }

  function saveHymn(hymn: HymnInput & { id: string }) {
    const { hymns, filters } = getSnapshot();
    const { id, number, songbookId } = hymn;
    for (const kind of FILTER_KINDS) {
      if (getReferencedIds(hymn, kind).some((entryId) => !findById(filters[kind], entryId))) {
        throw new ApiError(400, 'unknown_reference', { field: REFERENCE_FIELDS[kind] });
      }
    }
    if (getSongbookHymns(songbookId).some((other) => other.number === number && other.id !== id)) {
      throw new ApiError(409, 'duplicate_number', { field: 'number', params: { number } });
    }
    const snapshot = publishVersion({ hymns: upsertById(hymns, hymn) });
    return { meta: snapshot.meta, hymn: requireById(snapshot.hymns, id) };
  }

  return new Hono()
    .get('/catalog', (context) =>
      context.json(catalogEntrySchema.array().parse(getSnapshot().hymns))
    )
    .get('/hymns/:id', (context) =>
      context.json(requireById(getSnapshot().hymns, context.req.param('id')))
    )
    .put('/hymns/:id', validateJson(saveHymnRequestSchema), (context) => {
      const id = context.req.param('id');
      const { baseVersion, ...input } = context.req.valid('json');
      assertBaseVersion(findById(getSnapshot().hymns, id), baseVersion);
      return context.json(saveHymn({ ...input, id }));
    })
    .delete('/hymns/:id', validateBaseVersion, (context) => {
      const { hymns } = getSnapshot();
      const hymn = requireById(hymns, context.req.param('id'));
      assertBaseVersion(hymn, context.req.valid('query').baseVersion);
      const { meta } = publishVersion({ hymns: hymns.filter((other) => other !== hymn) });
      return context.json({ meta });
    })
    .post('/hymns/moves', validateJson(moveRequestSchema), (context) => {
      const move = context.req.valid('json');
      if (!isMoveAllowed(move)) throw new ApiError(400, 'invalid_move', { field: 'after' });
      if (!isMoveApplicable(move, getSongbookHymns(move.songbookId))) {
        throw new ApiError(409, 'stale_move');
      }
      const hymns = getSnapshot().hymns.map((hymn) => ({
        ...hymn,
        number: move.after[hymn.id] ?? hymn.number,
      }));
      return context.json({ meta: publishVersion({ hymns }).meta });
    })
    .post('/hymns/:id/transfer', validateJson(transferRequestSchema), (context) => {
      const hymn = requireById(getSnapshot().hymns, context.req.param('id'));
      const { songbookId } = context.req.valid('json');
      const usedNumbers = getSongbookHymns(songbookId).map((other) => other.number);
      const number =
        hymn.songbookId === songbookId ? hymn.number : findLowestFreeNumber(usedNumbers);
      if (number === null) throw new ApiError(409, 'songbook_full', { field: 'songbookId' });
      return context.json({ meta: saveHymn({ ...hymn, songbookId, number }).meta, number });
    })
    .put('/filters', validateJson(saveFiltersRequestSchema), (context) => {
      const { base, ...filters } = context.req.valid('json');
      const { hymns, filters: current } = getSnapshot();
      if (diffFilters(base, current).length > 0)
        throw new ApiError(409, 'stale_state', { current });
      for (const { kind, id, name, after } of diffFilters(current, filters)) {
        const count = hymns.filter((hymn) => getReferencedIds(hymn, kind).includes(id)).length;
        if (!after && count > 0) {
          throw new ApiError(409, 'filter_in_use', { field: kind, params: { count, name } });
        }
      }
      return context.json({ meta: publishVersion({ filters }).meta, filters });
    })
    .put('/boards/:id', validateJson(saveBoardRequestSchema), (context) => {
      const id = context.req.param('id');
      const { baseVersion, ...input } = context.req.valid('json');
      assertBaseVersion(findById(getSnapshot().boards, id), baseVersion);
      const snapshot = publishVersion({
        boards: upsertById(getSnapshot().boards, { ...input, id }),
      });
      return context.json({ meta: snapshot.meta, board: requireById(snapshot.boards, id) });
    })
    .delete('/boards/:id', validateBaseVersion, (context) => {
      const { boards } = getSnapshot();
      const board = requireById(boards, context.req.param('id'));
      assertBaseVersion(board, context.req.valid('query').baseVersion);
      const { meta } = publishVersion({ boards: boards.filter((other) => other !== board) });
      return context.json({ meta });
    });
}
