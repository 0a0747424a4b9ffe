import { randomUUID } from 'node:crypto';
import { refuseIfAllowanceSpent } from '@divit/domain/forum/allowance';
import { refuseIfSuspended, takenId } from '@divit/domain/forum/member';
import {
  newReplySchema,
  newTopicSchema,
  replyFieldsSchema,
  topicFilterSchema,
  topicPatchSchema,
  type TopicFields,
} from '@divit/domain/forum/post';
import { foundReply, holdsTerms, searchTerms } from '@divit/domain/forum/search';
import {
  asPost,
  missingPost,
  opensFor,
  refuseIfHidden,
  type StoredPost,
} from '@divit/domain/forum/storedPost';
import { parseOrRefuse } from '@divit/domain/validation/refusal';
import { communityOf, pageAfter } from './communityState';
import { moderationRoutes } from './moderation';
import { announcePost, lookUp, postAt } from './posts';
import {
  keptFor,
  type MemoryAccount,
  type MemoryCall,
  type MemoryRoutes,
  type MemoryState,
} from './state';

const postingsOf = keptFor((_: MemoryAccount): Date[] => []);

const shown = ({ state, language }: MemoryCall, post: StoredPost) =>
  asPost(lookUp(state, post), language);

const listed = ({ state, account }: MemoryCall, topicId: string | null) =>
  communityOf(state).posts.filter(
    (post) =>
      post.topicId === topicId && (!post.hiddenReason || post.authorId === account.profile.id),
  );

/** The topic as a search lists it, if it does. */
function searched(call: MemoryCall, topic: StoredPost, query: string) {
  const terms = searchTerms(query);
  if (holdsTerms(`${topic.title} ${topic.body}`, terms)) return shown(call, topic);
  const reply = listed(call, topic.id).find(
    ({ body, hiddenReason }) => !hiddenReason && holdsTerms(body, terms),
  );
  return reply ? { ...shown(call, topic), foundInReply: foundReply(reply, terms) } : [];
}

function openTopic({ state, account, ids: [id = ''] }: MemoryCall): StoredPost {
  const topic = postAt(state, { id });
  if (!opensFor(topic, account.profile)) throw missingPost();
  return topic;
}

function ownPost({ state, account, ids: [topicId = '', replyId] }: MemoryCall): StoredPost {
  const post = postAt(state, replyId ? { id: replyId, topicId } : { id: topicId });
  if (post.authorId !== account.profile.id) throw missingPost();
  return post;
}

function publish(
  call: MemoryCall,
  { id = randomUUID(), ...fields }: { id?: string; body: string },
) {
  const {
    state,
    account,
    ids: [topicId = null],
  } = call;
  const { posts } = communityOf(state);
  const earlier = posts.find((post) => post.id === id);
  if (earlier?.authorId === account.profile.id && earlier.topicId === topicId)
    return shown(call, earlier);
  if (earlier) throw takenId();

  refuseIfSuspended(account.profile);
  if (topicId) refuseIfHidden(openTopic(call));
  refuseIfAllowanceSpent(postingsOf(account), state.clock());
  const post: StoredPost = {
    category: 'general',
    title: '',
    ...fields,
    id,
    topicId,
    authorId: account.profile.id,
    hiddenReason: null,
    createdAt: state.clock(),
    editedAt: null,
  };
  postingsOf(account).push(post.createdAt);
  posts.push(post);
  announcePost(state, post);
  return shown(call, post);
}

function revise(call: MemoryCall, patch: Partial<TopicFields>) {
  const post = ownPost(call);
  refuseIfSuspended(call.account.profile);
  refuseIfHidden(post);
  Object.assign(post, patch, { editedAt: call.state.clock() });
  announcePost(call.state, post);
  return shown(call, post);
}

function withdraw(call: MemoryCall) {
  const [{ id, topicId }, community] = [ownPost(call), communityOf(call.state)];
  community.posts = community.posts.filter((post) => post.id !== id && post.topicId !== id);
  community.reports = community.reports.filter(({ targetPath }) => !targetPath.includes(id));
  announcePost(call.state, { id, topicId });
  return null;
}

export const forumRoutes: MemoryRoutes = {
  'GET /forum/topics'(call) {
    const { category, q } = parseOrRefuse(topicFilterSchema, call.query);
    const topics = listed(call, null)
      .filter((topic) => !category || topic.category === category)
      .flatMap((topic) => (q ? searched(call, topic, q) : shown(call, topic)));
    return pageAfter(call, topics.reverse());
  },
  'POST /forum/topics': (call) => publish(call, parseOrRefuse(newTopicSchema, call.body)),
  'GET /forum/topics/:id': (call) => shown(call, openTopic(call)),
  'PATCH /forum/topics/:id': (call) => revise(call, parseOrRefuse(topicPatchSchema, call.body)),
  'DELETE /forum/topics/:id': withdraw,
  'GET /forum/topics/:id/replies': (call) =>
    pageAfter(
      call,
      listed(call, openTopic(call).id).map((reply) => shown(call, reply)),
    ),
  'POST /forum/topics/:id/replies': (call) =>
    publish(call, parseOrRefuse(newReplySchema, call.body)),
  'PATCH /forum/topics/:id/replies/:replyId': (call) =>
    revise(call, parseOrRefuse(replyFieldsSchema, call.body)),
  'DELETE /forum/topics/:id/replies/:replyId': withdraw,
  ...moderationRoutes,
};

export function forgetMember(state: MemoryState, userId: string, eraseText: boolean): void {
  const community = communityOf(state);
  const hers = community.posts.filter(({ authorId }) => authorId === userId);
  for (const post of hers) {
    Object.assign(post, { authorId: null }, eraseText && { title: '', body: '' });
  }
  for (const id of new Set(hers.map((post) => post.topicId ?? post.id)))
    announcePost(state, { id });
  for (const report of community.reports.filter(({ reporterId }) => reporterId === userId)) {
    Object.assign(report, { reporterId: null, reason: '' });
  }
  community.threads = community.threads.filter((thread) => {
    thread.messages = thread.messages.filter(({ senderId }) => senderId !== userId);
    return !thread.read.delete(userId) || thread.messages.length > 0;
  });
  for (const { profile } of state.accounts.values()) {
    profile.blocked = profile.blocked.filter((id) => id !== userId);
  }
}
