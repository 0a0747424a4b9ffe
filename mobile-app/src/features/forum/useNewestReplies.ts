import type { Reply } from '@divit/domain/forum/post';
import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { LiveTopic } from './useLiveTopic';

/** Counts the replies that arrived below where she is reading, and takes her to them. */
export function useNewestReplies({ read, replies }: LiveTopic) {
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

  // A long topic comes in pages, so the way to its end leads through those not read yet.
  const [goal, setGoal] = useState<{ place: number }>();
  const reachedGoal = useRef(goal);
  useEffect(() => {
    if (!goal || goal === reachedGoal.current || replies.error) return;
    if ((replies.data?.length ?? 0) < goal.place) return replies.loadMore();
    reachedGoal.current = goal;
    list.current?.scrollToEnd();
  });

  return {
    list,
    onViewableItemsChanged,
    unseen: read.data ? total - known : 0,
    goToReply: (place: number) => setGoal({ place }),
  };
}
