import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { QueryValues } from '../lib/api/transport';
import { useDesk } from '../providers/session';

type ReadOptions = {
  query?: QueryValues;
  /** Keeps the answer on the phone, to be shown with no connection. */
  keep?: boolean;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
};

/** A GET. Its query key is `[path, query]`, so `[path]` invalidates every read of that route. */
export function useServerQuery<Data>(
  path: string,
  { query = {}, keep, ...options }: ReadOptions = {},
) {
  const { server } = useDesk();
  return useQuery({
    ...options,
    queryKey: [path, query],
    queryFn: () => server.get<Data>(path, query),
    meta: { keep },
  });
}

/** A GET that comes in pages, as one growing list. The last list stays while a new search loads. */
export function usePagedQuery<Item>(
  path: string,
  { query = {}, keep, ...options }: ReadOptions = {},
) {
  const { server } = useDesk();
  const read = useInfiniteQuery({
    ...options,
    queryKey: [path, query],
    queryFn: ({ pageParam }) =>
      server.page<Item>(path, { ...query, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    meta: { keep },
  });
  const data = useMemo(() => read.data?.pages.flatMap((page) => page.data), [read.data]);

  return {
    data,
    error: read.error,
    refetch: read.refetch,
    loadingMore: read.isFetchingNextPage,
    loadMore() {
      if (read.hasNextPage && !read.isFetchingNextPage) void read.fetchNextPage();
    },
  };
}
