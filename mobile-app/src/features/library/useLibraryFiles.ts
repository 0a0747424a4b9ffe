import type { LibraryFile, LibraryFilter } from '@divit/domain/library/libraryFile';
import { searchOver } from '@divit/domain/library/search';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { usePagedQuery } from '../../hooks/useServerQuery';
import { useSettled } from '../../hooks/useSettled';
import type { ServerCalls } from '../../lib/api/serverCalls';
import { useLanguage } from '../../lib/i18n/useStrings';
import { useDesk, useOnline } from '../../providers/session';

export const LIBRARY_PATH = '/library-files';
/** About a quarter of the room that kept reads have. A larger library is searched on the server. */
export const KEPT_FILES = 500;

const keptList = (server: ServerCalls) =>
  queryOptions({
    queryKey: [LIBRARY_PATH, 'kept'],
    meta: { keep: true },
    async queryFn() {
      const files: LibraryFile[] = [];
      let cursor: string | undefined;
      do {
        const page = await server.page<LibraryFile>(LIBRARY_PATH, { cursor });
        files.push(...page.data);
        cursor = page.nextCursor ?? undefined;
      } while (cursor && files.length < KEPT_FILES);
      return { files, whole: !cursor };
    },
  });

/** Fetches the list ahead of need, so that it is there offline before its screen was ever opened. */
export function LibraryKeeper() {
  const { reads, server } = useDesk();
  const [online, language] = [useOnline(), useLanguage()];
  useEffect(() => {
    if (online) void reads.prefetchQuery({ ...keptList(server), staleTime: 0 });
  }, [reads, server, online, language]);
  return null;
}

export function useLibraryFiles({ category, q }: LibraryFilter) {
  const online = useOnline();
  const kept = useQuery({ ...keptList(useDesk().server), refetchOnMount: 'always' });
  const search = useMemo(() => kept.data && searchOver(kept.data.files), [kept.data]);
  const onPhone = useMemo(() => search?.({ category, q }), [search, category, q]);

  const tooLong = kept.data?.whole === false;
  const query = { category, q: useSettled(q) };
  const onServer = usePagedQuery<LibraryFile>(LIBRARY_PATH, { query, enabled: tooLong && online });
  const partial = tooLong && (!online || !!onServer.error);

  if (tooLong && !partial && onServer.data) return { ...onServer, partial };
  return { data: onPhone, error: kept.error, refetch: kept.refetch, loadMore: undefined, partial };
}
