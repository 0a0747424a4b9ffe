import type { Reply, Topic, TopicFilter } from '@divit/domain/forum/post';
import { foundReply, holdsTerms, searchTerms, type SearchTerm } from '@divit/domain/forum/search';
import { asReply, asTopic, missingPost, opensFor } from '@divit/domain/forum/storedPost';
import type { Language } from '@divit/domain/i18n/language';
import type { Page } from '@divit/domain/paging';
import { and, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { PAGE_PROBE, pageFrom } from '../db/pages';
import { forumPosts } from '../db/schema/forum';
import type { Account } from './accounts.service';
import { NEWEST_POSTS, OLDEST_POSTS, placeInTime, readPost, selectPosts } from './forum/postRows';
import { findTopicIds, matchingReplies } from './forum/topicSearch';

/** Whoever is asking, and the language that she asks in. */
export type Reader = Pick<Account, 'id' | 'isAdmin'> & { language: Language };

/** A hidden post stays in its author's own lists, so that she sees why it is hidden. */
const listedFor = ({ id }: Reader) =>
  or(isNull(forumPosts.hiddenReason), eq(forumPosts.authorId, id));

async function topicsWhere(db: Database, { language }: Reader, where: SQL | undefined) {
  const rows = await selectPosts(db)
    .where(where)
    .orderBy(...NEWEST_POSTS.by)
    .limit(PAGE_PROBE);
  return pageFrom(rows, placeInTime, (row) => asTopic(row, language));
}

async function searchTopics(
  db: Database,
  reader: Reader,
  scope: SQL | undefined,
  terms: SearchTerm[],
) {
  const ids = await findTopicIds(db, scope, terms);
  const [page, replies] = await Promise.all([
    topicsWhere(db, reader, inArray(forumPosts.id, ids)),
    matchingReplies(db, ids, terms),
  ]);
  const data = page.data.map((topic) => {
    const reply = replies.find(({ topicId }) => topicId === topic.id);
    return reply && !holdsTerms(`${topic.title} ${topic.body}`, terms)
      ? { ...topic, foundInReply: foundReply(reply, terms) }
      : topic;
  });
  return { ...page, data };
}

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
  return q ? searchTopics(db, reader, scope, searchTerms(q)) : topicsWhere(db, reader, scope);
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
