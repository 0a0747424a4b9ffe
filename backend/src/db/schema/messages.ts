import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, owner } from '../columns';
import { formerOrMember } from './forum';

/** The member with the lower id is the first, so that a pair has one row whoever starts it. */
export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey(),
    firstId: formerOrMember(),
    secondId: formerOrMember(),
    /** The `seq` up to which each member has read. */
    firstRead: integer().notNull().default(0),
    secondRead: integer().notNull().default(0),
    /** The last `seq` given out. */
    lastSeq: integer().notNull().default(0),
    lastAt: instant().notNull(),
  },
  (table) => [
    unique('conversations_pair').on(table.firstId, table.secondId),
    index('conversations_second').on(table.secondId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    senderId: owner(),
    seq: integer().notNull(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('messages_order').on(table.conversationId, table.seq),
    index('messages_sender').on(table.senderId, table.createdAt),
  ],
);
