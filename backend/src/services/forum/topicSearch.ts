import { indexWords, searchTerms, type SearchTerm } from '@divit/domain/forum/search';
import { and, desc, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { PAGE_PROBE } from '../../db/pages';
import { forumPosts } from '../../db/schema/forum';
import { NEWEST_POSTS } from './postRows';

/** A word in one topic of forty fills a page from this many. */
const RECENT_TOPICS = 2000;

/** Words are folded by our own rule, so the database's locale and dictionaries play no part. */
export const wordsOfTopic = ({ title, body }: { title: string; body: string }): SQL =>
  sql`array_to_tsvector(${sql.param(indexWords(`${title} ${body}`))}::text[])`;

const asAlternatives = ({ stems, whole }: SearchTerm) =>
  `(${stems.map((stem) => `'${stem}'${whole ? '' : ':*'}`).join(' | ')})`;

/**
 * The ids of a page of the newest topics in `scope` that match. A common word is found soonest by
 * reading the newest topics, and a rare one through the index. The planner cannot tell which a
 * prefix is, so we try the first way on a bounded number of topics and then take the second.
 */
export async function findTopicIds(db: Database, scope: SQL | undefined, query: string) {
  const terms = searchTerms(query);
  if (terms.length === 0) return [];
  const matches = sql`words @@ ${terms.map(asAlternatives).join(' & ')}::tsquery`;

  const { id, createdAt, words } = forumPosts;
  const recent = db
    .select({ id, createdAt, words })
    .from(forumPosts)
    .where(scope)
    .orderBy(...NEWEST_POSTS.by)
    .limit(RECENT_TOPICS)
    .as('recent');
  const amongRecent = await db
    .select({ id: recent.id })
    .from(recent)
    .where(matches)
    .orderBy(desc(recent.createdAt), desc(recent.id))
    .limit(PAGE_PROBE);
  if (amongRecent.length === PAGE_PROBE) return amongRecent.map((topic) => topic.id);

  const { rows } = await db.execute<{ id: string }>(sql`
    with found as materialized (select id, created_at from ${forumPosts} where ${and(scope, matches)})
    select id from found order by created_at desc, id desc limit ${PAGE_PROBE}`);
  return rows.map((topic) => topic.id);
}
