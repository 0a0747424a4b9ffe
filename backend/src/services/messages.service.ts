import {
  MESSAGE_NEW,
  seqField,
  type Delivery,
  type Message,
  type OutgoingMessage,
} from '@divit/domain/messages/message';
import type { Page } from '@divit/domain/paging';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Backend } from '../backend';
import { inTransaction, type Database } from '../db/database';
import { PAGE_PROBE, pageFrom, readCursor } from '../db/pages';
import { conversations, messages } from '../db/schema/messages';
import { accountRoom } from '../realtime/rooms';
import { announceUnread, isHers, orMissing } from './messages/conversationRows';
import { storeMessage } from './messages/storeMessage';
import type { Rate } from './rates.service';

/** Counts repeats and undelivered messages too, which the limit on stored ones does not. */
const SEND_ATTEMPTS: Rate = { name: 'sends', times: 1000, seconds: 60, perProcess: true };

export const asMessage = ({ createdAt, ...row }: typeof messages.$inferSelect): Message => ({
  ...row,
  createdAt: createdAt.toISOString(),
  status: 'sent',
});

/** Newest first; the cursor leads backwards. */
export async function pageOfMessages(
  db: Database,
  userId: string,
  conversationId: string,
  cursor: string | undefined,
): Promise<Page<Message>> {
  orMissing(await db.select().from(conversations).where(isHers(conversationId, userId)));
  const before = readCursor(seqField, cursor);
  const rows = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        before === undefined ? undefined : lt(messages.seq, before),
      ),
    )
    .orderBy(desc(messages.seq))
    .limit(PAGE_PROBE);
  return pageFrom(rows, ({ seq }) => seq, asMessage);
}

/** Tells nobody of a message until it is committed. */
export async function deliverMessage(
  backend: Backend,
  senderId: string,
  outgoing: OutgoingMessage,
): Promise<Delivery> {
  const { db, clock, rates, sockets } = backend;
  await rates.spend(SEND_ATTEMPTS, senderId);
  const stored = await inTransaction(db, (tx) => storeMessage(tx, clock, senderId, outgoing));
  if (!stored) return { status: 'notDelivered' };

  const { row, recipientId, unread, isNew } = stored;
  const message = asMessage(row);
  if (isNew) sockets.to([senderId, recipientId].map(accountRoom)).emit(MESSAGE_NEW, message);
  // For a repeat too: the process that stored it may have died before it told the recipient.
  announceUnread(backend, recipientId, { conversationId: row.conversationId, unread });
  return { status: 'sent', message };
}
