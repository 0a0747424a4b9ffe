import type { PostAddress } from '@divit/domain/forum/post';
import {
  TOPIC_CHANGED,
  TOPIC_WATCH,
  topicNewsSchema,
  type TopicNews,
} from '@divit/domain/forum/watching';
import type { Socket } from 'socket.io';
import type { Backend } from '../backend';

const topicRoom = ({ topicId }: TopicNews): string => `topic:${topicId}`;

export function listenForTopics(socket: Socket): void {
  let watched: TopicNews | undefined;
  socket.on(TOPIC_WATCH, (...parts: unknown[]) => {
    if (watched) void socket.leave(topicRoom(watched));
    watched = topicNewsSchema.safeParse(parts[0]).data;
    if (watched) void socket.join(topicRoom(watched));
    parts.find((part) => typeof part === 'function')?.({ topicId: watched?.topicId ?? null });
  });
}

/** Tells those who have the post's topic open. Call it after the commit. */
export function announcePost({ sockets }: Backend, post: PostAddress): void {
  const news = { topicId: post.topicId ?? post.id };
  sockets.to(topicRoom(news)).emit(TOPIC_CHANGED, news);
}
