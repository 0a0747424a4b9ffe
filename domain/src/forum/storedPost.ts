import type { Language } from '../i18n/language';
import { Refusal } from '../validation/refusal';
import { memberName } from './member';
import type { ForumCategory, Post, Reply, Topic } from './post';
import { forumRuleStrings as strings } from './strings';

/** A topic or reply as a server keeps it. It holds no name, and an erased one holds no text. */
export type StoredPost = Pick<Topic, 'id' | 'authorId' | 'title' | 'body' | 'hiddenReason'> & {
  topicId: string | null;
  category: ForumCategory;
  createdAt: Date;
  editedAt: Date | null;
};

/** A stored post with what is looked up each time it is read. */
export type ReadPost = StoredPost & { displayName: string | null; replyCount: number };

export const missingPost = () => new Refusal(404, 'not_found', strings.phrase('gone'));

/** A hidden post opens only for its author and for admins. */
export function opensFor(post: StoredPost, reader: { id: string; isAdmin: boolean }): boolean {
  return !post.hiddenReason || post.authorId === reader.id || reader.isAdmin;
}

export function refuseIfHidden({ hiddenReason }: StoredPost): void {
  if (hiddenReason) throw new Refusal(409, 'post_hidden', strings.phrase('hidden'));
}

const orErased = (text: string, language: Language) => text || strings.in(language)('erased');

const sharedFields = (post: ReadPost, language: Language) => ({
  id: post.id,
  authorId: post.authorId,
  authorName: memberName(post.displayName, language),
  body: orErased(post.body, language),
  hidden: post.hiddenReason !== null,
  hiddenReason: post.hiddenReason,
  createdAt: post.createdAt.toISOString(),
  editedAt: post.editedAt?.toISOString() ?? null,
});

export const asTopic = (post: ReadPost, language: Language): Topic => ({
  ...sharedFields(post, language),
  category: post.category,
  title: orErased(post.title, language),
  replyCount: post.replyCount,
});

export const asReply = (post: ReadPost, language: Language): Reply => ({
  ...sharedFields(post, language),
  topicId: post.topicId ?? post.id,
});

export const asPost = (post: ReadPost, language: Language): Post =>
  post.topicId ? asReply(post, language) : asTopic(post, language);
