import { planSwap } from '@/domain/numbering';
import { createAdminApi } from '@/lib/api/admin-api';
import { createHttpClient } from '@/lib/api/http-client';

export async function createRemoteAdmin(server) {
  const api = createAdminApi(createHttpClient(server.url), await server.createAdminToken());
  return {
    ...api,
    async editHymn(id, changes) {
      const hymn = await api.fetchHymn(id);
      await api.saveHymn(id, { ...hymn, ...changes, baseVersion: hymn.version });
    },
    async removeHymn(id) {
      await api.deleteHymn(id, (await api.fetchHymn(id)).version);
    },
    async swapHymns(firstId, secondId) {
      const [first, second] = await Promise.all([api.fetchHymn(firstId), api.fetchHymn(secondId)]);
      await api.moveHymns({
        type: 'swap',
        songbookId: first.songbookId,
        ...planSwap(first, second),
      });
    },
    async publishBoard(date, hymnIds, verses = null) {
      const hymns = await Promise.all(hymnIds.map(api.fetchHymn));
      const entries = hymns.map(({ id, title }, index) => ({
        hymnId: id,
        title,
        verses: index === 0 ? verses : null,
      }));
      await api.saveBoard('board-1', { name: 'Sunday morning', date, entries, baseVersion: null });
    },
    async getNumbers(hymnIds) {
      const catalog = await api.fetchCatalog();
      return hymnIds.map((id) => catalog.find((hymn) => hymn.id === id)?.number);
    },
  };
}
