import type { Reply, Topic, TopicFilter } from '@divit/domain/forum/post';
import { asReply, asTopic, missingPost, opensFor } from '@divit/domain/forum/storedPost';
import type { Language } from '@divit/domain/i18n/language';
import type { Page } from '@divit/domain/paging';
import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import type { Database } from '../db/database';
import { PAGE_PROBE, pageFrom } from '../db/pages';
import { forumPosts } from '../db/schema/forum';
import type { Account } from './accounts.service';
import { NEWEST_POSTS, OLDEST_POSTS, placeInTime, readPost, selectPosts } from './forum/postRows';
import { findTopicIds } from './forum/topicSearch';

/** Whoever is asking, and the language that she asks in. */
export type Reader = Pick<Account, 'id' | 'isAdmin'> & { language: Language };

/** A hidden post stays in its author's own lists, so that she sees why it is hidden. */
const listedFor = ({ id }: Reader) =>
  or(isNull(forumPosts.hiddenReason), eq(forumPosts.authorId, id));

export async function pageOfTopics(
  db: Database,
  reader: Reader,
  { category, q, cursor }: TopicFilter & { cursor?: string },
): Promise<Page<Topic>> {
  const scope = and(
    isNull(forumPosts.topicId),
    category ? eq(forumPosts.category, category) : undefined,
    listedFor(reader),
    NEWEST_POSTS.after(cursor),
  );
  const rows = await selectPosts(db)
    .where(q ? inArray(forumPosts.id, await findTopicIds(db, scope, q)) : scope)
    .orderBy(...NEWEST_POSTS.by)
    .limit(PAGE_PROBE);
  return pageFrom(rows, placeInTime, (row) => asTopic(row, reader.language));
}

export async function readTopic(db: Database, reader: Reader, id: string): Promise<Topic> {
  const topic = await readPost(db, { id });
  if (!opensFor(topic, reader)) throw missingPost();
  return asTopic(topic, reader.language);
}

export async function pageOfReplies(
  db: Database,
  reader: Reader,
  topicId: string,
  cursor: string | undefined,
): Promise<Page<Reply>> {
  await readTopic(db, reader, topicId);
  const rows = await selectPosts(db)
    .where(and(eq(forumPosts.topicId, topicId), listedFor(reader), OLDEST_POSTS.after(cursor)))
    .orderBy(...OLDEST_POSTS.by)
    .limit(PAGE_PROBE);
  return pageFrom(rows, placeInTime, (row) => asReply(row, reader.language));
}
