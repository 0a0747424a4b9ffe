import type { Reply, Topic } from '@divit/domain/forum/post';
import { TOPIC_CHANGED, TOPIC_WATCH, type TopicNews } from '@divit/domain/forum/watching';
import { MESSAGES_MISSED } from '@divit/domain/messages/message';
import { useEffect } from 'react';
import { usePagedQuery, useServerQuery } from '../../hooks/useServerQuery';
import { refresherOf } from '../../lib/socket/refresher';
import { useDesk } from '../../providers/session';

const KEPT_BUT_AFRESH = { keep: true, staleTime: 0 };
/** The list too, since it counts the replies. Only what is on screen is fetched at once. */
const TOPIC_READS = /^\/forum\/topics/;

/** A topic and its replies, read afresh whenever someone changes them. */
export function useLiveTopic(id: string) {
  const { socket, reads, connections$ } = useDesk();

  useEffect(() => {
    const refresh = refresherOf(reads, TOPIC_READS);
    // With no connection this fails, and the next connection asks again.
    const watch = (topicId: string | null) =>
      socket.ask(TOPIC_WATCH, { topicId }).catch(() => undefined);
    const subscriptions = [
      socket.on<TopicNews>(TOPIC_CHANGED, ({ topicId }) => topicId === id && refresh()),
      socket.on(MESSAGES_MISSED, refresh),
      connections$.onChange(() => watch(id).then(refresh)),
    ];
    void watch(id);
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      void watch(null);
    };
  }, [id, socket, reads, connections$]);

  const path = `/forum/topics/${encodeURIComponent(id)}`;
  return {
    read: useServerQuery<Topic>(path, KEPT_BUT_AFRESH),
    replies: usePagedQuery<Reply>(`${path}/replies`, KEPT_BUT_AFRESH),
  };
}

export type LiveTopic = ReturnType<typeof useLiveTopic>;
