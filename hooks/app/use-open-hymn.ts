import { router, useNavigationContainerRef } from 'expo-router';
import type { ReaderParams } from '@/services/hymns/hymn-sequence';

export const READER_ROUTE = 'hymn/[id]';

/** Returns a function that shows a hymn. It reuses an open Reader, so that Back leaves the Reader. */
export function useOpenHymn() {
  const navigation = useNavigationContainerRef();
  return (params: ReaderParams) => {
    // The container's own state holds one route, whose state is the root stack.
    const rootStack = navigation.getRootState()?.routes[0]?.state;
    if (rootStack?.routes.at(-1)?.name === READER_ROUTE) {
      router.setParams({ list: undefined, entry: undefined, ...params });
    } else {
      router.push({ pathname: '/hymn/[id]', params });
    }
  };
}
