import { randomUUID } from 'node:crypto';
import { refuseIfSuspended, takenId } from '@divit/domain/forum/member';
import { pathOfPost, type PostAddress } from '@divit/domain/forum/post';
import {
  addressOfPath,
  reportsHide,
  type NewReport,
  type PostReport,
  type PostReview,
  type QueuedReport,
} from '@divit/domain/forum/report';
import { asPost, missingPost, type ReadPost } from '@divit/domain/forum/storedPost';
import type { Language } from '@divit/domain/i18n/language';
import type { Page } from '@divit/domain/paging';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Backend } from '../backend';
import { inTransaction, type Database } from '../db/database';
import { PAGE_PROBE, pageFrom } from '../db/pages';
import { users } from '../db/schema/accounts';
import { forumPosts, forumReports } from '../db/schema/forum';
import { timeOrder } from '../db/timeOrder';
import { announcePost } from '../realtime/forum.socket';
import { withAccountLocked } from './accounts.service';
import {
  BY_AUTHOR,
  lockPost,
  NEWEST_POSTS,
  placeInTime,
  READ_POST,
  readPost,
  selectPosts,
} from './forum/postRows';
import type { Rate } from './rates.service';

const REPORTS_PER_ACCOUNT: Rate = { name: 'reports', times: 60, seconds: 60 * 60 };
const NEWEST_REPORTS = timeOrder(forumReports.createdAt, forumReports.id, 'newest');

export const asPostReport = (
  { postId, createdAt, ...report }: typeof forumReports.$inferSelect,
  target: PostAddress,
): PostReport => ({
  ...report,
  targetPath: pathOfPost(target),
  createdAt: createdAt.toISOString(),
});

const asReview = (
  post: ReadPost & { authorSuspended: boolean },
  language: Language,
): PostReview => ({
  post: asPost(post, language),
  authorSuspended: post.authorSuspended,
});

/** Reporting a post again gives the first report as it stands, even a resolved one. */
export async function fileReport(
  backend: Backend,
  reporterId: string,
  { id = randomUUID(), targetPath, reason }: NewReport,
): Promise<PostReport> {
  const { db, clock, rates } = backend;
  await rates.spend(REPORTS_PER_ACCOUNT, reporterId);
  const report = await withAccountLocked(db, reporterId, async (tx, reporter) => {
    refuseIfSuspended(reporter);
    const post = await lockPost(tx, addressOfPath(targetPath));
    await tx
      .insert(forumReports)
      .values({ id, postId: post.id, reporterId, reason, status: 'open', createdAt: clock() })
      .onConflictDoNothing();

    const reports = await tx.select().from(forumReports).where(eq(forumReports.postId, post.id));
    const hers = reports.find((report) => report.reporterId === reporterId);
    if (!hers) throw takenId();
    if (!post.hiddenReason && reportsHide(reports)) {
      await tx
        .update(forumPosts)
        .set({ hiddenReason: 'reports' })
        .where(eq(forumPosts.id, post.id));
    }
    return asPostReport(hers, post);
  });
  announcePost(backend, addressOfPath(targetPath));
  return report;
}

export async function pageOfReports(
  db: Database,
  { status, cursor }: Pick<PostReport, 'status'> & { cursor?: string },
  language: Language,
): Promise<Page<QueuedReport>> {
  const rows = await db
    .select({ ...READ_POST, report: forumReports })
    .from(forumReports)
    .innerJoin(forumPosts, eq(forumPosts.id, forumReports.postId))
    .leftJoin(users, BY_AUTHOR)
    .where(and(eq(forumReports.status, status), NEWEST_REPORTS.after(cursor)))
    .orderBy(...NEWEST_REPORTS.by)
    .limit(PAGE_PROBE);
  return pageFrom(
    rows,
    ({ report }) => placeInTime(report),
    ({ report, ...post }) => ({ ...asPostReport(report, post), ...asReview(post, language) }),
  );
}

export async function pageOfHiddenPosts(
  db: Database,
  cursor: string | undefined,
  language: Language,
): Promise<Page<PostReview>> {
  const rows = await selectPosts(db)
    .where(and(isNotNull(forumPosts.hiddenReason), NEWEST_POSTS.after(cursor)))
    .orderBy(...NEWEST_POSTS.by)
    .limit(PAGE_PROBE);
  return pageFrom(rows, placeInTime, (post) => asReview(post, language));
}

/** Hides or restores a post. Either way its reports are resolved, and never count again. */
export async function ruleOnPost(
  backend: Backend,
  id: string,
  hidden: boolean,
  language: Language,
): Promise<PostReview> {
  const post = await inTransaction(backend.db, async (tx) => {
    const [address] = await tx
      .update(forumPosts)
      .set({ hiddenReason: hidden ? 'moderator' : null })
      .where(eq(forumPosts.id, id))
      .returning({ id: forumPosts.id, topicId: forumPosts.topicId });
    if (!address) throw missingPost();
    await tx.update(forumReports).set({ status: 'resolved' }).where(eq(forumReports.postId, id));
    return readPost(tx, address);
  });
  announcePost(backend, post);
  return asReview(post, language);
}
