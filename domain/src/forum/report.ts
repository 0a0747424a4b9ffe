import { z } from 'zod';
import { because, idField, proseField } from '../validation/fields';
import { replySchema, topicSchema, type PostAddress } from './post';
import { forumRuleStrings as strings } from './strings';

export const REPORTS_TO_HIDE = 3;
export const REASON_LENGTH = 500;

const ID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const TARGET_PATH = new RegExp(`^topics/${ID}(?:/replies/${ID})?$`);

export const reportReasonSchema = z.object({ reason: proseField(REASON_LENGTH).min(1) });
export const newReportSchema = reportReasonSchema.extend({
  id: idField.optional(),
  targetPath: z
    .string()
    .toLowerCase()
    .refine((path) => TARGET_PATH.test(path), because(strings.phrase('targetPath'))),
});
export type NewReport = z.output<typeof newReportSchema>;

export function addressOfPath(targetPath: string): PostAddress {
  const [, topicId = '', , replyId] = targetPath.split('/');
  return replyId ? { id: replyId, topicId } : { id: topicId };
}

const statusField = z.enum(['open', 'resolved']);
export const reportFilterSchema = z.object({ status: statusField.default('open') });

export const postReportSchema = z.object({
  id: idField,
  targetPath: z.string(),
  /** Null, with an empty reason, once the reporter has deleted her account. */
  reporterId: idField.nullable(),
  reason: z.string(),
  status: statusField,
  createdAt: z.iso.datetime(),
});
export type PostReport = z.output<typeof postReportSchema>;

/** A post as an admin reviews it. */
export const postReviewSchema = z.object({
  post: z.union([topicSchema, replySchema]),
  authorSuspended: z.boolean(),
});
export type PostReview = z.output<typeof postReviewSchema>;

export const queuedReportSchema = postReportSchema.extend(postReviewSchema.shape);
export type QueuedReport = z.output<typeof queuedReportSchema>;

export const rulingSchema = z.object({ hidden: z.boolean() });

/** A former member's report does not count, or one person could sign up anew and report again. */
export function reportsHide(reports: readonly Pick<PostReport, 'status' | 'reporterId'>[]) {
  const counted = reports.filter(({ status, reporterId }) => status === 'open' && reporterId);
  return counted.length >= REPORTS_TO_HIDE;
}
