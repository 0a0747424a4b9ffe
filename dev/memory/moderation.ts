import { randomUUID } from 'node:crypto';
import { refuseIfSelf, refuseIfSuspended } from '@divit/domain/forum/member';
import {
  addressOfPath,
  newReportSchema,
  reportFilterSchema,
  reportsHide,
  rulingSchema,
} from '@divit/domain/forum/report';
import { asPost, missingPost, type StoredPost } from '@divit/domain/forum/storedPost';
import { RECORDS_CHANGED } from '@divit/domain/sync/protocol';
import { parseOrRefuse } from '@divit/domain/validation/refusal';
import { communityOf, membersAt, pageAfter, profileAt } from './communityState';
import { announcePost, lookUp, postAt } from './posts';
import type { MemoryCall, MemoryRoutes, MemoryState } from './state';

const reportsOn = (state: MemoryState, { id }: StoredPost) =>
  communityOf(state).reports.filter(({ targetPath }) => targetPath.endsWith(id));

const reviewOf = ({ state, language }: MemoryCall, post: StoredPost) => ({
  post: asPost(lookUp(state, post), language),
  authorSuspended: state.accounts.get(post.authorId ?? '')?.profile.suspended ?? false,
});

function setSuspension({ state, account, ids: [userId = ''] }: MemoryCall, suspended: boolean) {
  if (suspended) refuseIfSelf(account.profile.id, userId);
  profileAt(state, userId).suspended = suspended;
  state.emit(userId, RECORDS_CHANGED);
  return null;
}

export const moderationRoutes: MemoryRoutes = {
  'POST /forum/reports'({ state, account: { profile }, body }) {
    const { id = randomUUID(), ...fields } = parseOrRefuse(newReportSchema, body);
    refuseIfSuspended(profile);
    const post = postAt(state, addressOfPath(fields.targetPath));
    const hers = () => reportsOn(state, post).find(({ reporterId }) => reporterId === profile.id);
    if (!hers()) {
      const filed = { id, reporterId: profile.id, createdAt: state.clock().toISOString() };
      communityOf(state).reports.push({ ...fields, ...filed, status: 'open' });
    }
    if (reportsHide(reportsOn(state, post))) post.hiddenReason ??= 'reports';
    announcePost(state, post);
    return hers();
  },
  'GET /admin/reports'(call) {
    const { status } = parseOrRefuse(reportFilterSchema, call.query);
    const queue = communityOf(call.state)
      .reports.filter((report) => report.status === status)
      .map((report) => ({
        ...report,
        ...reviewOf(call, postAt(call.state, addressOfPath(report.targetPath))),
      }));
    return pageAfter(call, queue.reverse());
  },
  'GET /admin/hidden-posts'(call) {
    const hidden = communityOf(call.state).posts.filter(({ hiddenReason }) => hiddenReason);
    const { data, nextCursor } = pageAfter(call, hidden.reverse());
    return { data: data.map((post) => reviewOf(call, post)), nextCursor };
  },
  'PUT /admin/posts/:id'(call) {
    const { hidden } = parseOrRefuse(rulingSchema, call.body);
    const post = communityOf(call.state).posts.find(({ id }) => id === call.ids[0]);
    if (!post) throw missingPost();
    post.hiddenReason = hidden ? 'moderator' : null;
    for (const report of reportsOn(call.state, post)) report.status = 'resolved';
    announcePost(call.state, post);
    return reviewOf(call, post);
  },
  'GET /admin/suspensions': (call) =>
    membersAt(
      call,
      [...call.state.accounts.keys()].filter((id) => profileAt(call.state, id).suspended),
    ),
  'PUT /admin/suspensions/:userId': (call) => setSuspension(call, true),
  'DELETE /admin/suspensions/:userId': (call) => setSuspension(call, false),
};
