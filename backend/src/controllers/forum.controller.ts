import {
  newReplySchema,
  newTopicSchema,
  replyFieldsSchema,
  replySchema,
  topicFilterSchema,
  topicPatchSchema,
  topicSchema,
} from '@divit/domain/forum/post';
import { asReply, asTopic } from '@divit/domain/forum/storedPost';
import { z } from 'zod';
import { cursorQuerySchema } from '../db/pages';
import { pageOfReplies, pageOfTopics, readTopic, type Reader } from '../services/forum.service';
import { publishPost, revisePost, withdrawPost } from '../services/posting.service';
import { controller, type Call } from './controller';

export const readerOf = ({ caller, language }: Pick<Call, 'caller' | 'language'>): Reader => ({
  id: caller.account.id,
  isAdmin: caller.account.isAdmin,
  language,
});

const replyAt = (pathId: Call['pathId']) => ({ topicId: pathId(), id: pathId('replyId') });

export const listTopics = controller(
  { query: topicFilterSchema.extend(cursorQuerySchema.shape), page: topicSchema },
  (call) => pageOfTopics(call.backend.db, readerOf(call), call.query),
);

export const showTopic = controller({ answer: topicSchema }, (call) =>
  readTopic(call.backend.db, readerOf(call), call.pathId()),
);

export const addTopic = controller(
  { body: newTopicSchema, answer: topicSchema, created: true },
  async ({ backend, caller, body, language }) =>
    asTopic(await publishPost(backend, caller.account.id, { ...body, topicId: null }), language),
);

export const editTopic = controller(
  { body: topicPatchSchema, answer: topicSchema },
  async ({ backend, caller, pathId, body, language }) =>
    asTopic(await revisePost(backend, caller.account.id, { id: pathId() }, body), language),
);

export const removeTopic = controller({ answer: z.null() }, ({ backend, caller, pathId }) =>
  withdrawPost(backend, caller.account.id, { id: pathId() }),
);

export const listReplies = controller({ query: cursorQuerySchema, page: replySchema }, (call) =>
  pageOfReplies(call.backend.db, readerOf(call), call.pathId(), call.query.cursor),
);

export const addReply = controller(
  { body: newReplySchema, answer: replySchema, created: true },
  async ({ backend, caller, pathId, body, language }) =>
    asReply(
      await publishPost(backend, caller.account.id, { ...body, topicId: pathId() }),
      language,
    ),
);

export const editReply = controller(
  { body: replyFieldsSchema, answer: replySchema },
  async ({ backend, caller, pathId, body, language }) =>
    asReply(await revisePost(backend, caller.account.id, replyAt(pathId), body), language),
);

export const removeReply = controller({ answer: z.null() }, ({ backend, caller, pathId }) =>
  withdrawPost(backend, caller.account.id, replyAt(pathId)),
);
