import { randomUUID } from 'node:crypto';
import type { Clock } from '@divit/domain/dates/days';
import { refuseIfSuspended, takenId } from '@divit/domain/forum/member';
import type { OutgoingMessage } from '@divit/domain/messages/message';
import { canCorrespond, MESSAGES_PER_MINUTE, tooManyMessages } from '@divit/domain/messages/reach';
import { and, eq, gt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/database';
import { perConnection } from '../../db/perConnection';
import { users } from '../../db/schema/accounts';
import { conversations, messages } from '../../db/schema/messages';
import { lockAccount } from '../accounts.service';
import { CORRESPONDENT, isHers, orMissing, partnerOf, unreadOf } from './conversationRows';

const given = (name: keyof typeof messages.$inferSelect) => sql.placeholder(name);

const statementsOn = perConnection((db) => {
  const earlier = alias(messages, 'earlier');
  const now = sql`${given('createdAt')}::timestamptz`;
  const ofLastMinute = and(
    eq(messages.senderId, given('senderId')),
    gt(messages.createdAt, sql`${now} - interval '1 minute'`),
  );
  const turn = db.$with('turn').as(
    db
      .update(conversations)
      .set({ lastSeq: sql`${conversations.lastSeq} + 1`, lastAt: now })
      .where(eq(conversations.id, given('conversationId')))
      .returning({ lastSeq: conversations.lastSeq }),
  );

  return {
    survey: db
      .select({
        recipient: CORRESPONDENT,
        unread: unreadOf(users.id),
        sentLately: sql<number>`(select count(*)::int from ${messages} where ${ofLastMinute})`,
        earlier,
      })
      .from(conversations)
      .leftJoin(users, eq(users.id, partnerOf(given('senderId'))))
      .leftJoin(earlier, eq(earlier.id, given('id')))
      .where(isHers(given('conversationId'), given('senderId')))
      // Held until the commit, so that messages commit in the order of their `seq`.
      .for('no key update', { of: conversations })
      .prepare('survey message'),
    append: db
      .with(turn)
      .insert(messages)
      .values({
        id: given('id'),
        conversationId: given('conversationId'),
        senderId: given('senderId'),
        text: given('text'),
        createdAt: now,
        seq: sql`(select last_seq from ${turn})`,
      })
      .onConflictDoNothing()
      .returning()
      .prepare('append message'),
  };
});

/** Gives nothing when the message may not be delivered. An id sent again stores and costs nothing. */
export async function storeMessage(
  tx: Transaction,
  clock: Clock,
  senderId: string,
  { id = randomUUID(), ...outgoing }: OutgoingMessage,
) {
  const { survey, append } = statementsOn(tx);
  const sender = await lockAccount(tx, senderId);
  const values = { ...outgoing, id, senderId, createdAt: clock().toISOString() };
  const { recipient, unread, sentLately, earlier } = orMissing(await survey.execute(values));
  if (!recipient) return undefined;
  if (earlier?.senderId === senderId && earlier.conversationId === outgoing.conversationId) {
    return { row: earlier, recipientId: recipient.id, unread, isNew: false };
  }

  refuseIfSuspended(sender);
  if (!canCorrespond(sender, recipient)) return undefined;
  if (sentLately >= MESSAGES_PER_MINUTE) throw tooManyMessages();
  const [row] = await append.execute(values);
  if (!row) throw takenId();
  return { row, recipientId: recipient.id, unread: unread + 1, isNew: true };
}
