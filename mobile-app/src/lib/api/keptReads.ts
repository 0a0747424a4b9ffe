import { QueryClient, type QueryClientConfig, type QueryKey } from '@tanstack/react-query';
import type { Locker } from '../storage/locker';

const FOLDER = 'reads/';
const FRESH_MS = 30_000;
// Reads are a convenience, and must leave most of Android's storage to her own records.
const KEPT_CHARACTERS = 1_000_000;

/** A read is tried once, connected or not, so that a failure shows with its Retry at once. */
export const READ_DEFAULTS: QueryClientConfig = {
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: FRESH_MS, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
};

type KeptRead = { key: QueryKey; data: unknown; at: number };

/** A query client whose reads marked `meta.keep` are there after a restart with no connection. */
export async function openKeptReads(locker: Locker): Promise<QueryClient> {
  const client = new QueryClient(READ_DEFAULTS);

  // In the order last read, so the first is the one to let go.
  const kept = new Map<string, { data: unknown; size: number }>();
  const folder = await locker.readFolder(FOLDER).catch(() => []);
  const stored = [...folder] as [string, KeptRead | undefined][];
  for (const [hash, read] of stored.sort(([, a], [, b]) => (a?.at ?? 0) - (b?.at ?? 0))) {
    if (!Array.isArray(read?.key)) continue;
    client.setQueryData(read.key, read.data, { updatedAt: 0 });
    kept.set(hash, { data: read.data, size: JSON.stringify(read).length });
  }

  function makeRoom(): string[] {
    let total = [...kept.values()].reduce((sum, { size }) => sum + size, 0);
    const dropped: string[] = [];
    for (const [hash, { size }] of kept) {
      if (total <= KEPT_CHARACTERS) break;
      total -= size;
      kept.delete(hash);
      dropped.push(FOLDER + hash);
    }
    return dropped;
  }

  async function keep(hash: string, read: KeptRead) {
    const before = kept.get(hash);
    const unchanged = before !== undefined && before.data === read.data;
    const size = unchanged ? before.size : JSON.stringify(read).length;
    if (size > KEPT_CHARACTERS / 2) return;
    kept.delete(hash);
    kept.set(hash, { data: read.data, size });
    if (unchanged) return;
    await locker.remove(makeRoom());
    await locker.write([[FOLDER + hash, read]]);
  }

  client.getQueryCache().subscribe((event) => {
    const { queryHash, queryKey, meta, state } = event.query;
    // With no room to keep a read, it is simply fetched again.
    const ignore = () => undefined;
    if (event.type === 'removed' && kept.delete(queryHash)) {
      locker.remove([FOLDER + queryHash]).catch(ignore);
    } else if (event.type === 'updated' && event.action.type === 'success' && meta?.keep) {
      keep(queryHash, { key: queryKey, data: state.data, at: state.dataUpdatedAt }).catch(ignore);
    }
  });
  return client;
}
