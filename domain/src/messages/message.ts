import { z } from 'zod';
import { idField, proseField } from '../validation/fields';
import type { Problem } from '../validation/refusal';

export const MESSAGE_LENGTH = 2000;

export const MESSAGE_SEND = 'message:send';
export const MESSAGE_NEW = 'message:new';
export const UNREAD_UPDATE = 'unread:update';
/** Events may have been lost between server processes, so a client should fetch afresh. */
export const MESSAGES_MISSED = 'messages:missed';

export const outgoingMessageSchema = z.object({
  id: idField.optional(),
  conversationId: idField,
  text: proseField(MESSAGE_LENGTH).min(1),
});
export type OutgoingMessage = z.output<typeof outgoingMessageSchema>;

/** A message's place in its conversation, from 1. As a read position, 0 is before the first. */
export const seqField = z.int32().min(0);

export const chatMessageSchema = z.object({
  id: idField,
  conversationId: idField,
  senderId: idField,
  seq: seqField,
  text: z.string(),
  createdAt: z.iso.datetime(),
  /** A pending message exists only on its sender's phone. */
  status: z.literal('sent'),
});
export type Message = z.output<typeof chatMessageSchema>;

export type Delivery = { status: 'sent'; message: Message } | { status: 'notDelivered' };
export type Acknowledgement = Delivery | { error: Problem };
export type UnreadUpdate = { conversationId: string; unread: number };
