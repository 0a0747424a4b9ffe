import type { Day } from '@divit/domain/dates/days';
import { dayOfMoment } from '@divit/domain/dates/moments';
import type { Message } from '@divit/domain/messages/message';
import type { UnsentMessage } from './messageQueue';

export type ThreadLine = {
  message: Message | UnsentMessage;
  isOwn: boolean;
  /** Set on each day's first message. */
  opensDay: Day | null;
};

/** A thread from top to bottom: what the server holds, oldest first, then what is still on the phone. */
export function threadLines(
  newestFirst: readonly Message[],
  unsent: readonly UnsentMessage[],
  ownId: string,
): ThreadLine[] {
  // A message whose acknowledgement was lost is in both lists.
  const storedIds = new Set(newestFirst.map(({ id }) => id));
  const messages = [
    ...[...newestFirst].reverse(),
    ...unsent.filter(({ id }) => !storedIds.has(id)),
  ];

  let latestDay = '';
  return messages.map((message) => {
    const day = dayOfMoment(message.createdAt);
    const opensDay = day > latestDay ? day : null;
    latestDay = opensDay ?? latestDay;
    return { message, opensDay, isOwn: message.status !== 'sent' || message.senderId === ownId };
  });
}
