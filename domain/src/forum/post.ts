import { z } from 'zod';
import { idField, lineField, proseField } from '../validation/fields';

export const FORUM_CATEGORIES = [
  'general',
  'plans',
  'assessment',
  'classroom',
  'parents',
  'regulations',
] as const;
export type ForumCategory = (typeof FORUM_CATEGORIES)[number];

export const TITLE_LENGTH = { min: 5, max: 120 };
export const POST_LENGTH = 5000;
const SEARCH_LENGTH = 200;

const categoryField = z.enum(FORUM_CATEGORIES);

export const replyFieldsSchema = z.object({ body: proseField(POST_LENGTH).min(1) });
export const topicFieldsSchema = z.object({
  category: categoryField,
  title: lineField(TITLE_LENGTH.max).min(TITLE_LENGTH.min),
  ...replyFieldsSchema.shape,
});
export type TopicFields = z.output<typeof topicFieldsSchema>;

export const newTopicSchema = topicFieldsSchema.extend({ id: idField.optional() });
export const newReplySchema = replyFieldsSchema.extend({ id: idField.optional() });
export const topicPatchSchema = topicFieldsSchema.partial();

export const topicFilterSchema = z.object({
  category: categoryField.or(z.literal('')).optional(),
  q: lineField(SEARCH_LENGTH).optional(),
});
export type TopicFilter = z.output<typeof topicFilterSchema>;

const postSchema = z.object({
  id: idField,
  /** Null for a former member. */
  authorId: idField.nullable(),
  authorName: z.string(),
  body: z.string(),
  hidden: z.boolean(),
  hiddenReason: z.enum(['reports', 'moderator']).nullable(),
  createdAt: z.iso.datetime(),
  editedAt: z.iso.datetime().nullable(),
});

export const topicSchema = postSchema.extend({
  category: categoryField,
  title: z.string(),
  replyCount: z.int(),
  /** In a search that found it by a reply: that reply, and its words around the match. */
  foundInReply: z.object({ id: idField, passage: z.string() }).optional(),
});
export const replySchema = postSchema.extend({ topicId: idField });

export type Topic = z.output<typeof topicSchema>;
export type Reply = z.output<typeof replySchema>;
export type Post = Topic | Reply;

/** Where a post is. A topic has no `topicId`. */
export type PostAddress = { id: string; topicId?: string | null };

export function pathOfPost({ id, topicId }: PostAddress): string {
  return topicId ? `topics/${topicId}/replies/${id}` : `topics/${id}`;
}
