import { randomUUID } from 'node:crypto';
import { memberName, takenId } from '@divit/domain/forum/member';
import type { Conversation, UnreadTotal } from '@divit/domain/messages/conversation';
import { refuseIfOutOfReach } from '@divit/domain/messages/reach';
import type { Page } from '@divit/domain/paging';
import { and, desc, eq, sql, type AnyColumn } from 'drizzle-orm';
import type { Backend } from '../backend';
import type { Database } from '../db/database';
import { PAGE_PROBE, pageFrom } from '../db/pages';
import { users } from '../db/schema/accounts';
import { conversations, messages } from '../db/schema/messages';
import { timeOrder } from '../db/timeOrder';
import { withAccountLocked } from './accounts.service';
import type { Reader } from './forum.service';
import {
  announceUnread,
  CORRESPONDENT,
  hasMember,
  isHers,
  orMissing,
  partnerOf,
  unreadOf,
} from './messages/conversationRows';
import type { Rate } from './rates.service';

const OPENINGS_PER_ACCOUNT: Rate = { name: 'conversations', times: 120, seconds: 60 * 60 };
const LATEST_FIRST = timeOrder(conversations.lastAt, conversations.id, 'newest');

function selectConversations(db: Database, userId: string) {
  const last = db
    .select({ text: messages.text, senderId: messages.senderId, seq: messages.seq })
    .from(messages)
    .where(eq(messages.conversationId, conversations.id))
    .orderBy(desc(messages.seq))
    .limit(1)
    .as('last');
  return db
    .select({
      id: conversations.id,
      lastAt: conversations.lastAt,
      partner: { id: users.id, displayName: users.displayName },
      last: { text: last.text, senderId: last.senderId, seq: last.seq },
      ownUnread: unreadOf(userId),
      partnerUnread: unreadOf(users.id),
    })
    .from(conversations)
    .leftJoin(users, eq(users.id, partnerOf(userId)))
    .leftJoinLateral(last, sql`true`);
}

type ConversationRow = Awaited<ReturnType<typeof selectConversations>>[number];

function asConversation({ partner, last, ...row }: ConversationRow, reader: Reader): Conversation {
  const unread = {
    [reader.id]: row.ownUnread,
    ...(partner && { [partner.id]: row.partnerUnread }),
  };
  return {
    id: row.id,
    memberIds: Object.keys(unread).sort(),
    partner: {
      id: partner?.id ?? null,
      name: memberName(partner?.displayName ?? null, reader.language),
    },
    lastMessage: last?.text ?? '',
    lastSenderId: last?.senderId ?? null,
    lastSeq: last?.seq ?? 0,
    lastAt: row.lastAt.toISOString(),
    unread,
  };
}

export async function pageOfConversations(
  db: Database,
  reader: Reader,
  cursor: string | undefined,
): Promise<Page<Conversation>> {
  const rows = await selectConversations(db, reader.id)
    .where(and(hasMember(reader.id), LATEST_FIRST.after(cursor)))
    .orderBy(...LATEST_FIRST.by)
    .limit(PAGE_PROBE);
  return pageFrom(
    rows,
    ({ lastAt, id }) => [lastAt, id],
    (row) => asConversation(row, reader),
  );
}

export async function readConversation(db: Database, reader: Reader, id: string) {
  const rows = await selectConversations(db, reader.id).where(isHers(id, reader.id));
  return asConversation(orMissing(rows), reader);
}

export async function countUnread(db: Database, userId: string): Promise<UnreadTotal> {
  const total = sql<number>`coalesce(sum(${unreadOf(userId)}), 0)::int`;
  return orMissing(await db.select({ total }).from(conversations).where(hasMember(userId)));
}

/** Gives the pair's conversation, which is made unless either of them already has. */
export async function joinInConversation(
  { db, clock, rates }: Backend,
  reader: Reader,
  { id = randomUUID(), userId }: { id?: string; userId: string },
): Promise<Conversation> {
  await rates.spend(OPENINGS_PER_ACCOUNT, reader.id);
  return withAccountLocked(db, reader.id, async (tx, starter) => {
    const other = tx.select(CORRESPONDENT).from(users).where(eq(users.id, userId)).for('key share');
    refuseIfOutOfReach(starter, orMissing(await other));

    const [firstId, secondId] = reader.id < userId ? [reader.id, userId] : [userId, reader.id];
    await tx
      .insert(conversations)
      .values({ id, firstId, secondId, lastAt: clock() })
      .onConflictDoNothing();
    const [row] = await selectConversations(tx, reader.id).where(
      and(eq(conversations.firstId, firstId), eq(conversations.secondId, secondId)),
    );
    if (!row) throw takenId();
    return asConversation(row, reader);
  });
}

/** A read position only moves forward, and never past the last message. */
export async function moveReadPosition(
  backend: Backend,
  reader: Reader,
  id: string,
  seq: number | undefined,
): Promise<Conversation> {
  const { firstId, secondId, firstRead, secondRead, lastSeq } = conversations;
  const moved = (member: AnyColumn, position: AnyColumn) =>
    sql`case when ${member} = ${reader.id}
      then greatest(${position}, least(${seq ?? lastSeq}, ${lastSeq})) else ${position} end`;
  await backend.db
    .update(conversations)
    .set({ firstRead: moved(firstId, firstRead), secondRead: moved(secondId, secondRead) })
    .where(isHers(id, reader.id));

  const conversation = await readConversation(backend.db, reader, id);
  const unread = conversation.unread[reader.id] ?? 0;
  announceUnread(backend, reader.id, { conversationId: id, unread });
  return conversation;
}
