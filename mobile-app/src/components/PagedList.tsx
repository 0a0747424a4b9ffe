import type { ComponentProps } from 'react';
import { useAction } from '../hooks/useAction';
import { useOnline } from '../providers/session';
import { LongList } from './LongList';
import { Awaiting, ErrorCard, Skeleton, type Read } from './States';

type Props<Item> = Omit<ComponentProps<typeof LongList<Item>>, 'items'> & {
  read: Read<Item[]> & { loadMore: () => void; loadingMore: boolean };
};

/** A list from the server that reads on as she scrolls, and afresh when she pulls it down. */
export function PagedList<Item>({ read, empty, ...list }: Props<Item>) {
  const pull = useAction(async () => read.refetch());
  // With no connection, the offline strip has said it already.
  const failed = useOnline() && !!read.data && !!read.error;
  const failure = failed ? <ErrorCard error={read.error} onRetry={read.refetch} /> : null;
  return (
    <LongList
      items={read.data ?? []}
      empty={read.data ? empty : <Awaiting read={read} />}
      refreshing={pull.busy}
      onRefresh={pull.run}
      onEndReached={read.loadMore}
      ListFooterComponent={read.loadingMore ? <Skeleton rows={1} /> : failure}
      {...list}
    />
  );
}
