import type { ForumCategory, Post } from '@divit/domain/forum/post';
import type { PostReport } from '@divit/domain/forum/report';
import { sql } from 'drizzle-orm';
import {
  customType,
  index,
  pgTable,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant, owner } from '../columns';
import { users } from './accounts';

const lexemes = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Names an account in a row that outlives it. */
export const formerOrMember = () => uuid().references(() => users.id, { onDelete: 'set null' });

/** Topics and replies, which are edited, reported and hidden alike. A topic has no `topicId`. */
export const forumPosts = pgTable(
  'forum_posts',
  {
    id: uuid().primaryKey(),
    topicId: uuid().references((): AnyPgColumn => forumPosts.id, { onDelete: 'cascade' }),
    authorId: formerOrMember(),
    category: text().$type<ForumCategory>().notNull().default('general'),
    title: text().notNull().default(''),
    body: text().notNull(),
    /** Its folded words, for search. */
    words: lexemes(),
    hiddenReason: text().$type<NonNullable<Post['hiddenReason']>>(),
    createdAt: instant().notNull(),
    editedAt: instant(),
  },
  ({ id, topicId, authorId, category, words, createdAt }) => [
    index('forum_topics_by_time')
      .on(createdAt, id)
      .where(sql`topic_id is null`),
    index('forum_topics_by_category')
      .on(category, createdAt, id)
      .where(sql`topic_id is null`),
    index('forum_replies_by_time')
      .on(topicId, createdAt, id)
      .where(sql`topic_id is not null`),
    index('forum_posts_hidden')
      .on(createdAt, id)
      .where(sql`hidden_reason is not null`),
    index('forum_posts_author').on(authorId),
    // Every search would have to read through a list of pending entries.
    index('forum_posts_words').using('gin', words).with({ fastupdate: 'off' }),
  ],
);

/** When each teacher last posted. Kept apart, so that deleting a post returns no allowance. */
export const forumPostings = pgTable(
  'forum_postings',
  { userId: owner(), postedAt: instant().notNull() },
  (table) => [index('forum_postings_user').on(table.userId)],
);

export const forumReports = pgTable(
  'forum_reports',
  {
    id: uuid().primaryKey(),
    postId: uuid()
      .notNull()
      .references(() => forumPosts.id, { onDelete: 'cascade' }),
    reporterId: formerOrMember(),
    reason: text().notNull(),
    status: text().$type<PostReport['status']>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('forum_reports_once').on(table.postId, table.reporterId),
    index('forum_reports_queue').on(table.status, table.createdAt, table.id),
    index('forum_reports_reporter').on(table.reporterId),
  ],
);
