import { randomUUID } from 'node:crypto';
import { memberName, refuseIfSuspended, takenId } from '@divit/domain/forum/member';
import { sumOf } from '@divit/domain/lists';
import {
  newConversationSchema,
  readPositionSchema,
  type Conversation,
} from '@divit/domain/messages/conversation';
import {
  MESSAGE_NEW,
  MESSAGE_SEND,
  outgoingMessageSchema,
  UNREAD_UPDATE,
  type Delivery,
  type Message,
} from '@divit/domain/messages/message';
import { canCorrespond, refuseIfOutOfReach, withBlocked } from '@divit/domain/messages/reach';
import { RECORDS_CHANGED } from '@divit/domain/sync/protocol';
import { missingRecord, parseOrRefuse } from '@divit/domain/validation/refusal';
import {
  communityOf,
  displayNameAt,
  membersAt,
  pageAfter,
  profileAt,
  type MemoryThread,
} from './communityState';
import type { MemoryCall, MemoryRoutes, MemoryState } from './state';

const threadsOf = ({ state, account }: MemoryCall) =>
  communityOf(state).threads.filter(({ read }) => read.has(account.profile.id));

function threadAt(call: MemoryCall, id = call.ids[0]): MemoryThread {
  const thread = threadsOf(call).find((one) => one.id === id);
  if (!thread) throw missingRecord();
  return thread;
}

const partnerIn = ({ read }: MemoryThread, userId: string) =>
  [...read.keys()].find((id) => id !== userId) ?? null;

const unreadIn = ({ messages, read }: MemoryThread, userId: string) =>
  messages.filter(({ senderId, seq }) => senderId !== userId && seq > (read.get(userId) ?? 0))
    .length;

const announceUnread = (state: MemoryState, thread: MemoryThread, userId: string) =>
  state.emit(userId, UNREAD_UPDATE, {
    conversationId: thread.id,
    unread: unreadIn(thread, userId),
  });

function shown({ state, account, language }: MemoryCall, thread: MemoryThread): Conversation {
  const [last, memberIds] = [thread.messages.at(-1), [...thread.read.keys()].sort()];
  const partnerId = partnerIn(thread, account.profile.id);
  return {
    id: thread.id,
    memberIds,
    partner: { id: partnerId, name: memberName(displayNameAt(state, partnerId), language) },
    lastMessage: last?.text ?? '',
    lastSenderId: last?.senderId ?? null,
    lastSeq: last?.seq ?? 0,
    lastAt: last?.createdAt ?? thread.startedAt,
    unread: Object.fromEntries(memberIds.map((id) => [id, unreadIn(thread, id)])),
  };
}

function setBlocked({ state, account: { profile } }: MemoryCall, blocked: string[]) {
  profile.blocked = blocked;
  state.emit(profile.id, RECORDS_CHANGED);
  return profile;
}

export const messageRoutes: MemoryRoutes = {
  'GET /conversations'(call) {
    const all = threadsOf(call).map((thread) => shown(call, thread));
    all.sort((a, b) => b.lastAt.localeCompare(a.lastAt));
    return pageAfter(call, all);
  },
  'POST /conversations'(call) {
    const { id = randomUUID(), userId } = parseOrRefuse(newConversationSchema, call.body);
    const { state, account } = call;
    refuseIfOutOfReach(account.profile, profileAt(state, userId));
    const earlier = threadsOf(call).find((thread) => thread.read.has(userId));
    if (earlier) return shown(call, earlier);
    const read = new Map([account.profile.id, userId].map((member) => [member, 0]));
    const thread = { id, read, messages: [], startedAt: state.clock().toISOString() };
    communityOf(state).threads.push(thread);
    return shown(call, thread);
  },
  'GET /conversations/unread': (call) => ({
    total: sumOf(threadsOf(call).map((thread) => unreadIn(thread, call.account.profile.id))),
  }),
  'GET /conversations/:id': (call) => shown(call, threadAt(call)),
  'GET /conversations/:id/messages': (call) =>
    pageAfter(call, [...threadAt(call).messages].reverse()),
  'PUT /conversations/:id/read'(call) {
    const { seq = Infinity } = parseOrRefuse(readPositionSchema, call.body);
    const [thread, { id }] = [threadAt(call), call.account.profile];
    const position = Math.min(seq, thread.messages.at(-1)?.seq ?? 0);
    thread.read.set(id, Math.max(thread.read.get(id) ?? 0, position));
    announceUnread(call.state, thread, id);
    return shown(call, thread);
  },
  'GET /me/blocked': (call) => membersAt(call, call.account.profile.blocked),
  'PUT /me/blocked/:userId': (call) =>
    setBlocked(call, withBlocked(call.account.profile, profileAt(call.state, call.ids[0]).id)),
  'DELETE /me/blocked/:userId': (call) =>
    setBlocked(
      call,
      call.account.profile.blocked.filter((id) => id !== call.ids[0]),
    ),
};

/** Socket events by name. The payload is the call's `body`, and the result is the acknowledgement. */
export const messageEvents: MemoryRoutes = {
  [MESSAGE_SEND](call): Delivery {
    const [{ state }, sender] = [call, call.account.profile];
    const { id = randomUUID(), ...fields } = parseOrRefuse(outgoingMessageSchema, call.body);
    const thread = threadAt(call, fields.conversationId);
    const earlier = thread.messages.find((message) => message.id === id);
    const recipientId = partnerIn(thread, sender.id) ?? '';
    if (earlier?.senderId === sender.id) {
      announceUnread(state, thread, recipientId);
      return { status: 'sent', message: earlier };
    }
    if (earlier) throw takenId();

    refuseIfSuspended(sender);
    const recipient = state.accounts.get(recipientId)?.profile;
    if (!recipient || !canCorrespond(sender, recipient)) return { status: 'notDelivered' };
    const [seq, createdAt] = [thread.messages.length + 1, state.clock().toISOString()];
    const message: Message = { ...fields, id, senderId: sender.id, seq, createdAt, status: 'sent' };
    thread.messages.push(message);
    for (const member of thread.read.keys()) state.emit(member, MESSAGE_NEW, message);
    announceUnread(state, thread, recipient.id);
    return { status: 'sent', message };
  },
};
