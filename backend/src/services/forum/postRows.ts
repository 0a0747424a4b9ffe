import type { PostAddress } from '@divit/domain/forum/post';
import { missingPost, type StoredPost } from '@divit/domain/forum/storedPost';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';
import type { Database, Transaction } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { forumPosts } from '../../db/schema/forum';
import { timeOrder } from '../../db/timeOrder';

const { words, ...storedColumns } = getTableColumns(forumPosts);
export const STORED_POST = storedColumns;

/** Select these with `users` joined on `BY_AUTHOR`. */
export const READ_POST = {
  ...STORED_POST,
  displayName: users.displayName,
  authorSuspended: sql<boolean>`${users.suspended} is true`,
  // As a range: asked for equality, the planner takes every thread to be as long as the longest few,
  // and reads the whole table for each post.
  replyCount: sql<number>`(select count(*)::int from ${forumPosts} reply
    where reply.topic_id between ${forumPosts.id} and ${forumPosts.id} and reply.hidden_reason is null)`,
};
export const BY_AUTHOR = eq(users.id, forumPosts.authorId);

export const NEWEST_POSTS = timeOrder(forumPosts.createdAt, forumPosts.id, 'newest');
export const OLDEST_POSTS = timeOrder(forumPosts.createdAt, forumPosts.id, 'oldest');
export const placeInTime = ({ createdAt, id }: { createdAt: Date; id: string }) => [createdAt, id];

export const selectPosts = (db: Database) =>
  db.select(READ_POST).from(forumPosts).leftJoin(users, BY_AUTHOR);

const isAt = ({ id, topicId }: PostAddress) =>
  and(
    eq(forumPosts.id, id),
    topicId ? eq(forumPosts.topicId, topicId) : isNull(forumPosts.topicId),
  );

export async function readPost(db: Database, address: PostAddress) {
  const [post] = await selectPosts(db).where(isAt(address));
  if (!post) throw missingPost();
  return post;
}

export async function lockPost(
  tx: Transaction,
  address: PostAddress,
  strength: LockStrength = 'no key update',
): Promise<StoredPost> {
  const [post] = await tx.select(STORED_POST).from(forumPosts).where(isAt(address)).for(strength);
  if (!post) throw missingPost();
  return post;
}
