import type { Reply } from '@divit/domain/forum/post';
import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { LiveTopic } from './useLiveTopic';

/** Counts the replies that arrived below where she is reading, and takes her to a reply. */
export function useReplyPlace({ read, replies }: LiveTopic, openAt: string | undefined) {
  const list = useRef<FlashListRef<Reply>>(null);
  const total = read.data?.replyCount ?? Infinity;
  /** How many there were when she came, or as far as she has read since. */
  const [known, setKnown] = useState(total);
  if (known > total) setKnown(total);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Reply>[] }) => {
      const reached = (viewableItems.at(-1)?.index ?? -1) + 1;
      setKnown((count) => Math.max(count, reached));
    },
    [],
  );

  // A long topic comes in pages, so the way to a reply leads through those not fetched yet.
  const [goal, setGoal] = useState<{ id?: string } | null>(openAt ? { id: openAt } : null);
  const reachedGoal = useRef<typeof goal>(null);
  const [laidOut, setLaidOut] = useState(false);
  useEffect(() => {
    if (!goal || goal === reachedGoal.current || !laidOut || replies.error) return;
    const index =
      replies.data?.findIndex(({ id }, at) => (goal.id ? id === goal.id : at === total - 1)) ?? -1;
    if (index < 0) return replies.loadMore();
    reachedGoal.current = goal;
    void list.current?.scrollToIndex({ index });
  });

  return {
    listProps: { ref: list, onViewableItemsChanged, onLoad: () => setLaidOut(true) },
    unseen: read.data ? total - known : 0,
    /** With no id, to the last one. */
    goToReply: (id?: string) => setGoal({ id }),
  };
}
