import { indexWords, type SearchTerm } from '@divit/domain/forum/search';
import { and, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { PAGE_PROBE } from '../../db/pages';
import { forumPosts } from '../../db/schema/forum';
import { OLDEST_POSTS } from './postRows';

const SAMPLED_TOPICS = 1200;
/** With this many matches in the sample, reading the newest threads beats the index. */
const COMMON_MATCHES = 14;
const MOST_THREADS_READ = 6000;
/** Reading a post costs about as much as this many entries of the index. */
const ENTRIES_PER_POST = 30;
const NEWEST_FIRST = sql`order by created_at desc, id desc`;

/** Which topics may be listed. */
type Scope = SQL | undefined;

/** Words are folded by our own rule, so the database's locale and dictionaries play no part. */
export const wordsOfPost = ({ title = '', body }: { title?: string; body: string }): SQL =>
  sql`array_to_tsvector(${sql.param(indexWords(`${title} ${body}`))}::text[])`;

const asAlternatives = ({ stems, whole }: SearchTerm) =>
  `(${stems.map((stem) => `'${stem}'${whole ? '' : ':*'}`).join(' | ')})`;
const holds = (terms: readonly SearchTerm[]) =>
  sql`words @@ ${terms.map(asAlternatives).join(' & ')}::tsquery`;
/** As `holds`, in a form that the index cannot answer. */
const readsAs = (terms: readonly SearchTerm[]) => sql`(${holds(terms)}) is true`;

const newest = (scope: Scope, count: number) =>
  sql`(select id, created_at, words from ${forumPosts} where ${scope} ${NEWEST_FIRST} limit ${count})`;

async function idsFrom(db: Database, query: SQL): Promise<string[]> {
  return (await db.execute<{ id: string }>(query)).rows.map(({ id }) => id);
}

/** How many of the newest topics hold all the terms, then how many hold each. */
async function sampleCounts(db: Database, scope: Scope, terms: readonly SearchTerm[]) {
  const sets = terms.length > 1 ? [terms, ...terms.map((term) => [term])] : [terms];
  const tallies = sets.map((some) => sql`count(*) filter (where ${holds(some)})`);
  const { rows } = await db.execute<{ counts: number[] }>(sql`
    select array[${sql.join(tallies, sql`, `)}]::int[] as counts from ${newest(scope, SAMPLED_TOPICS)} topic`);
  return rows.flatMap(({ counts }) => counts);
}

function readNewestThreads(db: Database, scope: Scope, terms: readonly SearchTerm[]) {
  // The range and `offset 0` keep this one short lookup for each topic, whatever the planner guesses.
  return idsFrom(
    db,
    sql`select id from ${newest(scope, MOST_THREADS_READ)} topic
    where ${readsAs(terms)} or exists (select from ${forumPosts}
      where topic_id between topic.id and topic.id and hidden_reason is null and ${readsAs(terms)}
      order by topic_id offset 0)
    ${NEWEST_FIRST} limit ${PAGE_PROBE}`,
  );
}

function lookUpInIndex(
  db: Database,
  scope: Scope,
  terms: readonly SearchTerm[],
  rarest: readonly SearchTerm[],
) {
  // A reply is never older than its topic, so those from before a full page of topics add nothing.
  return idsFrom(
    db,
    sql`with found as materialized (
      select id, topic_id, created_at from ${forumPosts}
      where ${holds(rarest)} and ${readsAs(terms)}
        and (case when topic_id is null then ${scope} else hidden_reason is null end)),
    topics as (select id, created_at from found where topic_id is null ${NEWEST_FIRST} limit ${PAGE_PROBE})
    select id, created_at from topics
    union
    select topic.* from found,
      lateral (select id, created_at from ${forumPosts} where id = found.topic_id and ${scope} offset 0) topic
    where found.topic_id is not null
      and found.created_at >= all (select min(created_at) from topics having count(*) = ${PAGE_PROBE})
    ${NEWEST_FIRST} limit ${PAGE_PROBE}`,
  );
}

/**
 * The ids of a page of the newest topics that match, or have a reply that does. A common word is
 * found soonest by reading the newest threads, and a rare one through the index. The planner cannot
 * tell which a prefix is, so a sample decides.
 */
export async function findTopicIds(db: Database, scope: Scope, terms: readonly SearchTerm[]) {
  if (terms.length === 0) return [];
  const [matches = 0, ...counts] = await sampleCounts(db, scope, terms);
  const recent = matches >= COMMON_MATCHES ? await readNewestThreads(db, scope, terms) : [];
  if (recent.length === PAGE_PROBE) return recent;

  // The index would list nearly every post for a word such as "bir".
  const most = (Math.min(...counts) + 1) * ENTRIES_PER_POST;
  return lookUpInIndex(
    db,
    scope,
    terms,
    terms.filter((_, at) => (counts[at] ?? 0) <= most),
  );
}

/** Each topic's first reply that matches. */
export async function matchingReplies(
  db: Database,
  topicIds: string[],
  terms: readonly SearchTerm[],
) {
  const { id, topicId, body, hiddenReason } = forumPosts;
  if (topicIds.length === 0) return [];
  return db
    .selectDistinctOn([topicId], { id, topicId, body })
    .from(forumPosts)
    .where(and(inArray(topicId, topicIds), isNull(hiddenReason), readsAs(terms)))
    .orderBy(topicId, ...OLDEST_POSTS.by);
}
