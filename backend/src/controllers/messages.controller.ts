import { teacherProfileSchema } from '@divit/domain/account/profile';
import { memberSchema } from '@divit/domain/forum/member';
import {
  conversationSchema,
  newConversationSchema,
  readPositionSchema,
  unreadTotalSchema,
} from '@divit/domain/messages/conversation';
import { chatMessageSchema } from '@divit/domain/messages/message';
import { z } from 'zod';
import { cursorQuerySchema } from '../db/pages';
import {
  countUnread,
  joinInConversation,
  moveReadPosition,
  pageOfConversations,
  readConversation,
} from '../services/conversations.service';
import { pageOfMessages } from '../services/messages.service';
import { blockedMembers, blockMember, unblockMember } from '../services/standing.service';
import { controller } from './controller';
import { readerOf } from './forum.controller';

export const listConversations = controller(
  { query: cursorQuerySchema, page: conversationSchema },
  (call) => pageOfConversations(call.backend.db, readerOf(call), call.query.cursor),
);

export const startConversation = controller(
  { body: newConversationSchema, answer: conversationSchema, created: true },
  (call) => joinInConversation(call.backend, readerOf(call), call.body),
);

export const showUnreadTotal = controller({ answer: unreadTotalSchema }, ({ backend, caller }) =>
  countUnread(backend.db, caller.account.id),
);

export const showConversation = controller({ answer: conversationSchema }, (call) =>
  readConversation(call.backend.db, readerOf(call), call.pathId()),
);

export const listThread = controller(
  { query: cursorQuerySchema, page: chatMessageSchema },
  ({ backend, caller, pathId, query }) =>
    pageOfMessages(backend.db, caller.account.id, pathId(), query.cursor),
);

export const saveReadPosition = controller(
  { body: readPositionSchema, answer: conversationSchema },
  (call) => moveReadPosition(call.backend, readerOf(call), call.pathId(), call.body.seq),
);

export const listBlocked = controller(
  { answer: z.array(memberSchema) },
  ({ backend, caller, language }) => blockedMembers(backend.db, caller.account, language),
);

export const addBlock = controller(
  { answer: teacherProfileSchema },
  ({ backend, caller, pathId }) => blockMember(backend, caller.account.id, pathId('userId')),
);

export const liftBlock = controller(
  { answer: teacherProfileSchema },
  ({ backend, caller, pathId }) => unblockMember(backend, caller.account.id, pathId('userId')),
);
