import { randomUUID } from 'node:crypto';
import { allowanceStart, refuseIfAllowanceSpent } from '@divit/domain/forum/allowance';
import { refuseIfSuspended, takenId } from '@divit/domain/forum/member';
import type { PostAddress, TopicFields } from '@divit/domain/forum/post';
import {
  missingPost,
  opensFor,
  refuseIfHidden,
  type ReadPost,
} from '@divit/domain/forum/storedPost';
import { and, eq, lte } from 'drizzle-orm';
import type { Backend } from '../backend';
import { inTransaction, type Transaction } from '../db/database';
import { forumPostings, forumPosts } from '../db/schema/forum';
import { announcePost } from '../realtime/forum.socket';
import { withAccountLocked } from './accounts.service';
import { lockPost, readPost, selectPosts } from './forum/postRows';
import { wordsOfPost } from './forum/topicSearch';

type NewPost = { id?: string } & (
  (TopicFields & { topicId: null }) | { body: string; topicId: string }
);

/** The author's account must be locked. */
async function spendAllowance(tx: Transaction, userId: string, now: Date): Promise<void> {
  const hers = eq(forumPostings.userId, userId);
  await tx.delete(forumPostings).where(and(hers, lte(forumPostings.postedAt, allowanceStart(now))));
  const postings = await tx.select().from(forumPostings).where(hers);
  refuseIfAllowanceSpent(
    postings.map(({ postedAt }) => postedAt),
    now,
  );
  await tx.insert(forumPostings).values({ userId, postedAt: now });
}

/** The same id again gives the post that it made, and spends nothing. */
export async function publishPost(
  backend: Backend,
  authorId: string,
  { id = randomUUID(), ...fields }: NewPost,
): Promise<ReadPost> {
  const published = await withAccountLocked(backend.db, authorId, async (tx, author) => {
    const [earlier] = await selectPosts(tx).where(eq(forumPosts.id, id));
    if (earlier?.authorId === authorId && earlier.topicId === fields.topicId) return earlier;

    refuseIfSuspended(author);
    if (fields.topicId) {
      const topic = await lockPost(tx, { id: fields.topicId }, 'key share');
      if (!opensFor(topic, author)) throw missingPost();
      refuseIfHidden(topic);
    }
    const createdAt = backend.clock();
    await spendAllowance(tx, authorId, createdAt);

    const { rowCount } = await tx
      .insert(forumPosts)
      .values({ ...fields, id, authorId, words: wordsOfPost(fields), createdAt })
      .onConflictDoNothing();
    if (!rowCount) throw takenId();
    return readPost(tx, { id, topicId: fields.topicId });
  });
  announcePost(backend, published);
  return published;
}

async function lockOwnPost(tx: Transaction, authorId: string, address: PostAddress) {
  const post = await lockPost(tx, address);
  if (post.authorId !== authorId) throw missingPost();
  return post;
}

export async function revisePost(
  backend: Backend,
  authorId: string,
  address: PostAddress,
  patch: Partial<TopicFields>,
): Promise<ReadPost> {
  const revised = await withAccountLocked(backend.db, authorId, async (tx, author) => {
    const post = await lockOwnPost(tx, authorId, address);
    refuseIfSuspended(author);
    // The admin must review the text that was hidden, not one written since.
    refuseIfHidden(post);
    if (Object.keys(patch).length > 0) {
      const words = wordsOfPost({ ...post, ...patch });
      await tx
        .update(forumPosts)
        .set({ ...patch, words, editedAt: backend.clock() })
        .where(eq(forumPosts.id, post.id));
    }
    return readPost(tx, address);
  });
  announcePost(backend, revised);
  return revised;
}

/** A topic takes its replies with it. */
export async function withdrawPost(backend: Backend, authorId: string, address: PostAddress) {
  await inTransaction(backend.db, async (tx) => {
    const { id } = await lockOwnPost(tx, authorId, address);
    await tx.delete(forumPosts).where(eq(forumPosts.id, id));
  });
  announcePost(backend, address);
  return null;
}
