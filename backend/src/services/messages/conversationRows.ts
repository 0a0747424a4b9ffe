import { UNREAD_UPDATE, type UnreadUpdate } from '@divit/domain/messages/message';
import { missingRecord } from '@divit/domain/validation/refusal';
import { and, eq, or, sql, type AnyColumn, type SQLWrapper } from 'drizzle-orm';
import type { Backend } from '../../backend';
import { users } from '../../db/schema/accounts';
import { conversations, messages } from '../../db/schema/messages';
import { accountRoom } from '../../realtime/rooms';

type Id = string | SQLWrapper;

const { id, firstId, secondId, firstRead, secondRead } = conversations;

export const hasMember = (userId: Id) => or(eq(firstId, userId), eq(secondId, userId));

export const isHers = (conversationId: Id, userId: Id) =>
  and(eq(id, conversationId), hasMember(userId));

/** Another pair's conversation is like one that does not exist, for admins too. */
export function orMissing<Row>([row]: Row[]): Row {
  if (!row) throw missingRecord();
  return row;
}

const bySeat = (userId: Id, ifFirst: AnyColumn, ifSecond: AnyColumn) =>
  sql`(case when ${firstId} = ${userId} then ${ifFirst} else ${ifSecond} end)`;

export const partnerOf = (userId: Id) => bySeat(userId, secondId, firstId);

/** What the other member wrote past this one's read position. No counter is kept that could drift. */
export function unreadOf(userId: Id) {
  const isUnread = and(
    eq(messages.senderId, partnerOf(userId)),
    eq(messages.conversationId, id),
    sql`${messages.seq} > ${bySeat(userId, firstRead, secondRead)}`,
  );
  return sql<number>`(select count(*)::int from ${messages} where ${isUnread})`;
}

export const CORRESPONDENT = {
  id: users.id,
  blocked: users.blocked,
  acceptsMessages: users.acceptsMessages,
};

export function announceUnread({ sockets }: Backend, userId: string, update: UnreadUpdate): void {
  sockets.to(accountRoom(userId)).emit(UNREAD_UPDATE, update);
}
