import { randomUUID } from 'node:crypto';
import type { Clock } from '@divit/domain/dates/days';
import { refuseIfSuspended, takenId } from '@divit/domain/forum/member';
import {
  MESSAGE_NEW,
  seqField,
  type Delivery,
  type Message,
  type OutgoingMessage,
} from '@divit/domain/messages/message';
import { canCorrespond } from '@divit/domain/messages/reach';
import type { Page } from '@divit/domain/paging';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Backend } from '../backend';
import { inTransaction, type Database, type Transaction } from '../db/database';
import { PAGE_PROBE, pageFrom, readCursor } from '../db/pages';
import { conversations, messages } from '../db/schema/messages';
import { accountRoom } from '../realtime/rooms';
import { lockAccount } from './accounts.service';
import {
  announceUnread,
  isHers,
  orMissing,
  selectCorrespondent,
  unreadOf,
} from './messages/conversationRows';
import type { Rate } from './rates.service';

/** Far above typing speed, since a phone sends all that it queued offline at once. */
export const MESSAGES_PER_ACCOUNT: Rate = { name: 'messages', times: 200, seconds: 60 };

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

/** Gives nothing when the message may not be delivered. */
async function storeMessage(
  tx: Transaction,
  clock: Clock,
  senderId: string,
  { id = randomUUID(), conversationId, text }: OutgoingMessage,
) {
  const sender = await lockAccount(tx, senderId);
  const here = isHers(conversationId, senderId);
  // Messages commit in the order of their `seq`, because each holds this lock until it does.
  const { firstId, secondId, lastSeq } = orMissing(
    await tx.select().from(conversations).where(here).for('no key update'),
  );
  const recipientId = firstId === senderId ? secondId : firstId;
  if (!recipientId) return undefined;
  const count = { unread: unreadOf(recipientId) };

  const [earlier] = await tx.select().from(messages).where(eq(messages.id, id));
  if (earlier?.senderId === senderId && earlier.conversationId === conversationId) {
    const { unread } = orMissing(await tx.select(count).from(conversations).where(here));
    return { row: earlier, recipientId, unread, isNew: false };
  }

  refuseIfSuspended(sender);
  const [recipient] = await selectCorrespondent(tx, recipientId);
  if (!recipient || !canCorrespond(sender, recipient)) return undefined;

  const row = { id, conversationId, senderId, seq: lastSeq + 1, text, createdAt: clock() };
  const { rowCount } = await tx.insert(messages).values(row).onConflictDoNothing();
  if (!rowCount) throw takenId();
  const latest = { lastSeq: row.seq, lastAt: row.createdAt };
  const { unread } = orMissing(
    await tx.update(conversations).set(latest).where(here).returning(count),
  );
  return { row, recipientId, unread, isNew: true };
}

/** Tells nobody of a message until it is committed. An id sent again stores and delivers nothing. */
export async function deliverMessage(
  backend: Backend,
  senderId: string,
  outgoing: OutgoingMessage,
): Promise<Delivery> {
  const { db, clock, rates, sockets } = backend;
  await rates.spend(MESSAGES_PER_ACCOUNT, senderId);
  const stored = await inTransaction(db, (tx) => storeMessage(tx, clock, senderId, outgoing));
  if (!stored) return { status: 'notDelivered' };

  const { row, recipientId, unread, isNew } = stored;
  const message = asMessage(row);
  if (isNew) sockets.to([senderId, recipientId].map(accountRoom)).emit(MESSAGE_NEW, message);
  // For a repeat too: the process that stored it may have died before it told the recipient.
  announceUnread(backend, recipientId, { conversationId: row.conversationId, unread });
  return { status: 'sent', message };
}
