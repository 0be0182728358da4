import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { formatVersionTag } from '@/domain/sync-api';
import type { AdminApi } from '@/lib/api/admin-api';
import type { AdminLibrary } from '@/services/admin/admin-library';
import { useAdminApi } from './use-admin-api';

const ADMIN_QUERY_KEY = 'admin';

export function useAdminQuery<Result>(
  key: unknown[],
  fetchResult: (api: AdminApi) => Promise<Result>
) {
  const { callApi } = useAdminApi();
  return useQuery({
    queryKey: [ADMIN_QUERY_KEY, ...key],
    queryFn: () => callApi(fetchResult),
    staleTime: 0,
  });
}

/** `getNextCursor` returns null for the last page. The first page's cursor is undefined. */
export function usePagedAdminQuery<Page>(
  key: unknown[],
  fetchPage: (api: AdminApi, cursor: number | undefined) => Promise<Page>,
  getNextCursor: (page: Page) => number | null
) {
  const { callApi } = useAdminApi();
  return useInfiniteQuery({
    queryKey: [ADMIN_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => callApi((api) => fetchPage(api, pageParam)),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: getNextCursor,
    staleTime: 0,
  });
}

export function useAdminFilters() {
  return useAdminQuery(['filters'], (api) => api.fetchFilters());
}

export function useAdminBoards() {
  return useAdminQuery(['boards'], (api) => api.fetchBoards());
}

/** Each screen checks the version, and downloads the catalog only if that has changed. */
export function useAdminLibrary() {
  const queryClient = useQueryClient();
  return useAdminQuery(['library'], async (api): Promise<AdminLibrary> => {
    const versionTag = formatVersionTag(await api.fetchMeta());
    const cachedLibrary = queryClient.getQueryData<AdminLibrary>([ADMIN_QUERY_KEY, 'library']);
    if (cachedLibrary?.versionTag === versionTag) return cachedLibrary;
    const [catalog, filters] = await Promise.all([api.fetchCatalog(), api.fetchFilters()]);
    return { versionTag, catalog, ...filters };
  });
}

export function useReloadAdminData() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [ADMIN_QUERY_KEY] });
}
