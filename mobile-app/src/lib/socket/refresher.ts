import type { Query, QueryClient } from '@tanstack/react-query';

/** Gives a function that has these paths read afresh. A burst of calls makes two reads, not many. */
export function refresherOf(reads: QueryClient, paths: RegExp): () => Promise<void> {
  const filter = { predicate: ({ queryKey }: Query) => paths.test(String(queryKey[0])) };
  let [running, wanted] = [false, false];
  return async () => {
    wanted = true;
    if (running) return;
    running = true;
    while (wanted) {
      wanted = false;
      // A first read that is under way would be kept, though it may be older than the news.
      await reads.cancelQueries(filter);
      await reads.invalidateQueries(filter);
    }
    running = false;
  };
}
