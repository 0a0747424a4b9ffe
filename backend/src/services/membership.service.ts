import { distinct } from '@divit/domain/lists';
import { MESSAGES_MISSED } from '@divit/domain/messages/message';
import { and, arrayContains, eq, notExists, sql } from 'drizzle-orm';
import type { Backend } from '../backend';
import type { Database, Transaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { forumPosts, forumReports } from '../db/schema/forum';
import { conversations, messages } from '../db/schema/messages';
import { socketAttachments } from '../db/schema/sockets';
import { announcePost } from '../realtime/forum.socket';
import { accountRoom } from '../realtime/rooms';
import { OLDEST_POSTS, STORED_POST } from './forum/postRows';
import { asMessage } from './messages.service';
import { hasMember, partnerOf } from './messages/conversationRows';
import { asPostReport } from './moderation.service';

async function forgetMessages(tx: Transaction, userId: string): Promise<string[]> {
  const hers = hasMember(userId);
  // In one order, so that two members who leave at once do not wait for each other.
  const partners = await tx
    .select({ id: sql<string | null>`${partnerOf(userId)}` })
    .from(conversations)
    .where(hers)
    .orderBy(conversations.id)
    .for('update');
  await tx.delete(messages).where(eq(messages.senderId, userId));

  const remaining = eq(messages.conversationId, conversations.id);
  await tx
    .delete(conversations)
    .where(and(hers, notExists(tx.select().from(messages).where(remaining))));
  await tx
    .update(conversations)
    .set({ lastAt: sql`(select max(${messages.createdAt}) from ${messages} where ${remaining})` })
    .where(hers);
  // A long message passes between processes through this table, and would linger for a minute.
  await tx
    .delete(socketAttachments)
    .where(sql`position(${Buffer.from(userId)} in ${socketAttachments.payload}) > 0`);
  return partners.flatMap(({ id }) => id ?? []);
}

/** Those she corresponded with, and the topics that she wrote in. */
export type Departure = { partnerIds: string[]; topicIds: string[] };

/** Run just before her row is deleted. Her posts stay as a former member's; no row holds a name. */
export async function forgetMember(
  tx: Transaction,
  userId: string,
  { eraseText }: { eraseText: boolean },
): Promise<Departure> {
  const partnerIds = await forgetMessages(tx, userId);
  const posts = await tx
    .update(forumPosts)
    .set({ authorId: null, ...(eraseText && { title: '', body: '', words: null }) })
    .where(eq(forumPosts.authorId, userId))
    .returning({ id: forumPosts.id, topicId: forumPosts.topicId });
  // The bare report stays, so that a post which it helped to hide is still reviewed.
  await tx
    .update(forumReports)
    .set({ reporterId: null, reason: '' })
    .where(eq(forumReports.reporterId, userId));
  await tx
    .update(users)
    .set({ blocked: sql`array_remove(${users.blocked}, ${userId})` })
    .where(arrayContains(users.blocked, [userId]));
  return { partnerIds, topicIds: distinct(posts.map(({ id, topicId }) => topicId ?? id)) };
}

/** Has other phones drop her messages, and her name from an open topic. Call it after the commit. */
export function announceDeparture(backend: Backend, { partnerIds, topicIds }: Departure): void {
  for (const id of partnerIds) backend.sockets.to(accountRoom(id)).emit(MESSAGES_MISSED);
  for (const id of topicIds) announcePost(backend, { id });
}

/** All that she wrote for other teachers, for her export. What they wrote to her is theirs. */
export async function writingsOf(db: Database, userId: string) {
  const posts = await db
    .select(STORED_POST)
    .from(forumPosts)
    .where(eq(forumPosts.authorId, userId))
    .orderBy(...OLDEST_POSTS.by);
  const reports = await db
    .select({ report: forumReports, id: forumPosts.id, topicId: forumPosts.topicId })
    .from(forumReports)
    .innerJoin(forumPosts, eq(forumPosts.id, forumReports.postId))
    .where(eq(forumReports.reporterId, userId))
    .orderBy(forumReports.createdAt);
  const sent = await db
    .select()
    .from(messages)
    .where(eq(messages.senderId, userId))
    .orderBy(messages.conversationId, messages.seq);
  return {
    topics: posts.filter(({ topicId }) => !topicId).map(({ topicId, ...topic }) => topic),
    replies: posts.filter(({ topicId }) => topicId).map(({ title, category, ...reply }) => reply),
    reports: reports.map(({ report, ...target }) => asPostReport(report, target)),
    messages: sent.map(asMessage),
  };
}
