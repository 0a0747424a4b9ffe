import type { Language } from '@divit/domain/i18n/language';
import type { RecordKind } from '@divit/domain/records/catalogue';
import type { Course } from '@divit/domain/validation/fields';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  docEmail: text().notNull(),
  displayName: text().notNull(),
  schoolName: text().notNull(),
  principalName: text().notNull(),
  province: text().notNull(),
  district: text().notNull(),
  subjects: jsonb().$type<Course[]>().notNull(),
  colleagues: jsonb().$type<string[]>().notNull(),
  language: text().$type<Language>().notNull(),
  acceptsMessages: boolean().notNull(),
  isAdmin: boolean().notNull(),
  suspended: boolean().notNull(),
  blocked: uuid().array().notNull(),
  /** Names the last batch of changes that was applied. */
  checkpoint: text(),
  /** She holds at most this many rows of each kind. Cascading deletes do not lower it. */
  tally: jsonb().$type<Partial<Record<RecordKind, number>>>().notNull().default({}),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    deviceName: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    lastUsedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** One row for each deleted account, so that it can be told from one that a restore lost. */
export const erasures = pgTable('erasures', { digest: text().primaryKey() });

export type CodePurpose = 'signIn' | 'docEmail' | 'deletion';

export const challenges = pgTable('challenges', {
  id: uuid().primaryKey(),
  purpose: text().$type<CodePurpose>().notNull(),
  email: text().notNull(),
  /** The account that asked, when the code is not for signing in. */
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  codeDigest: text().notNull(),
  tries: integer().notNull().default(0),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** The shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
