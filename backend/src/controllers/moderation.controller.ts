import { memberSchema } from '@divit/domain/forum/member';
import {
  newReportSchema,
  postReportSchema,
  postReviewSchema,
  queuedReportSchema,
  reportFilterSchema,
  rulingSchema,
} from '@divit/domain/forum/report';
import { z } from 'zod';
import { cursorQuerySchema } from '../db/pages';
import {
  fileReport,
  pageOfHiddenPosts,
  pageOfReports,
  ruleOnPost,
} from '../services/moderation.service';
import { setSuspension, suspendedMembers } from '../services/standing.service';
import { controller } from './controller';

export const reportPost = controller(
  { body: newReportSchema, answer: postReportSchema, created: true },
  ({ backend, caller, body }) => fileReport(backend, caller.account.id, body),
);

export const listPostReports = controller(
  { query: reportFilterSchema.extend(cursorQuerySchema.shape), page: queuedReportSchema },
  ({ backend, query, language }) => pageOfReports(backend.db, query, language),
);

export const listHiddenPosts = controller(
  { query: cursorQuerySchema, page: postReviewSchema },
  ({ backend, query, language }) => pageOfHiddenPosts(backend.db, query.cursor, language),
);

export const saveRuling = controller(
  { body: rulingSchema, answer: postReviewSchema },
  ({ backend, pathId, body, language }) => ruleOnPost(backend, pathId(), body.hidden, language),
);

export const listSuspended = controller(
  { answer: z.array(memberSchema) },
  ({ backend, language }) => suspendedMembers(backend.db, language),
);

export const saveSuspension = (suspended: boolean) =>
  controller({ answer: z.null() }, ({ backend, caller, pathId }) =>
    setSuspension(backend, caller.account.id, pathId('userId'), suspended),
  );
