import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { debounce } from 'es-toolkit/function/debounce';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useEffect } from 'react';
import type { LibraryKind } from '../../ports/deviceLibrary';
import { usePlatform } from '../platform/context';
import { listLibrary, type Listed } from './listing';

const PAGE_SIZE = 120;
/** One new photo brings several change events. */
const SETTLE_MS = 300;

const none: Listed[] = [];

// A photo taken between two pages shifts every offset by one.
const joinPages = ({ pages }: InfiniteData<Listed[]>) => uniqBy(pages.flat(), ({ media }) => media.refId);

/** The device library's items of one kind, a page at a time. It is left unread unless `isAllowed`. */
export function useLibrary(kind: LibraryKind, isAllowed: boolean) {
  const { library, system } = usePlatform();
  const { data, isLoading, isError, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['library', kind],
    queryFn: async ({ pageParam }) => listLibrary(await library.list(kind, pageParam, PAGE_SIZE), kind),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length < PAGE_SIZE ? null : offset + PAGE_SIZE),
    select: joinPages,
    enabled: isAllowed,
    staleTime: Infinity,
    gcTime: 0,
  });

  useEffect(() => {
    if (!isAllowed) return;
    const refresh = debounce(() => void refetch(), SETTLE_MS);
    const cleanUps = [library.on('changed', refresh), system.on('foreground', refresh), refresh.cancel];
    return () => cleanUps.forEach((cleanUp) => cleanUp());
  }, [isAllowed, library, refetch, system]);

  return {
    items: (isAllowed && data) || none,
    isLoading,
    hasFailed: isAllowed && isError,
    hasMore: isAllowed && hasNextPage,
    loadMore: () => void (isAllowed && hasNextPage && !isFetchingNextPage && !isError && fetchNextPage()),
    retry: () => void refetch(),
  };
}
