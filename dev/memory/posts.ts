import type { PostAddress } from '@divit/domain/forum/post';
import { missingPost, type ReadPost, type StoredPost } from '@divit/domain/forum/storedPost';
import { TOPIC_CHANGED } from '@divit/domain/forum/watching';
import { communityOf, displayNameAt } from './communityState';
import type { MemoryState } from './state';

export function postAt(state: MemoryState, { id, topicId = null }: PostAddress): StoredPost {
  const post = communityOf(state).posts.find((one) => one.id === id && one.topicId === topicId);
  if (!post) throw missingPost();
  return post;
}

export const lookUp = (state: MemoryState, post: StoredPost): ReadPost => ({
  ...post,
  displayName: displayNameAt(state, post.authorId),
  replyCount: communityOf(state).posts.filter((one) => one.topicId === post.id && !one.hiddenReason)
    .length,
});

/** This server keeps no watch lists: it tells everyone. */
export function announcePost(state: MemoryState, { id, topicId }: PostAddress): void {
  for (const userId of state.accounts.keys())
    state.emit(userId, TOPIC_CHANGED, { topicId: topicId ?? id });
}
