import { z } from 'zod';
import { idField } from '../validation/fields';
import { seqField } from './message';

export const newConversationSchema = z.object({ id: idField.optional(), userId: idField });

/** Without `seq`, everything so far is read. */
export const readPositionSchema = z.object({ seq: seqField.optional() });

export const unreadTotalSchema = z.object({ total: z.int() });
export type UnreadTotal = z.output<typeof unreadTotalSchema>;

export const conversationSchema = z.object({
  id: idField,
  /** Both members, or one after the other has deleted her account. */
  memberIds: z.array(idField),
  /** The member who is not the reader. */
  partner: z.object({ id: idField.nullable(), name: z.string() }),
  /** Empty, with a `lastSeq` of 0, until someone writes. */
  lastMessage: z.string(),
  lastSenderId: idField.nullable(),
  lastSeq: seqField,
  lastAt: z.iso.datetime(),
  unread: z.record(z.string(), z.int()),
});
export type Conversation = z.output<typeof conversationSchema>;
