import type { Clock } from '@divit/domain/dates/days';
import {
  MESSAGE_NEW,
  MESSAGES_MISSED,
  UNREAD_UPDATE,
  type Message,
} from '@divit/domain/messages/message';
import type { Desk } from '../../lib/session/desk';
import { refresherOf } from '../../lib/socket/refresher';
import { fileMessage, SUMMARY_READS, THREAD_READS } from './conversationReads';
import { MessageQueue } from './messageQueue';

/**
 * Keeps a teacher's threads and counts in step with the server, and sends what she has queued.
 * Counts are always read, never added up from events, which can be lost or cross on the way.
 */
export function startMessaging(desk: Desk, clock: Clock) {
  const { reads, socket, connections$ } = desk;
  const refreshSummaries = refresherOf(reads, SUMMARY_READS);
  const refreshThreads = refresherOf(reads, THREAD_READS);
  const queue = new MessageQueue(desk, clock, takeIn);

  function takeIn(message: Message): void {
    void fileMessage(reads, message);
    // A message from the other teacher is followed by its own `unread:update`.
    if (message.senderId === desk.userId) void refreshSummaries();
  }

  function catchUp(): void {
    void refreshSummaries();
    void refreshThreads();
    void queue.flush();
  }

  const subscriptions = [
    socket.on(MESSAGE_NEW, takeIn),
    socket.on(UNREAD_UPDATE, refreshSummaries),
    socket.on(MESSAGES_MISSED, catchUp),
    connections$.onChange(catchUp),
  ];

  function stop(): void {
    queue.stop();
    for (const unsubscribe of subscriptions) unsubscribe();
  }
  return { queue, stop };
}
