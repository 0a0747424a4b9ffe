import type { Bilingual } from '@divit/domain/i18n/language';
import type { Letter } from '@divit/domain/requests/letter';
import type { DocRequest } from '@divit/domain/requests/request';
import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { day, instant, owner } from '../columns';

export const docRequests = pgTable(
  'doc_requests',
  {
    ownerId: owner(),
    id: uuid().notNull(),
    /** Names the job and the Message-ID. A client chooses `id`, so that is unique only to its owner. */
    deliveryId: uuid().notNull().defaultRandom().unique('doc_requests_delivery'),
    type: text().$type<DocRequest['type']>().notNull(),
    params: jsonb().$type<DocRequest['params']>().notNull(),
    title: text().notNull(),
    toEmail: text().notNull(),
    status: text().$type<DocRequest['status']>().notNull().default('queued'),
    error: jsonb().$type<Bilingual>(),
    /** The day whose limit it counts against. */
    day: day().notNull(),
    createdAt: instant().notNull(),
    /** These two are kept only while it is queued. `contents` is a paper or a parcel, as JSON. */
    letter: jsonb().$type<Omit<Letter, 'title'>>(),
    contents: text(),
  },
  (table) => [
    primaryKey({ name: 'doc_requests_key', columns: [table.ownerId, table.id] }),
    index('doc_requests_history').on(table.ownerId, table.createdAt, table.id),
    index('doc_requests_day').on(table.day, table.ownerId),
  ],
);

/** When each job runner last said that it had work in hand. */
export const runnerPulses = pgTable('runner_pulses', {
  runnerId: text().primaryKey(),
  seenAt: instant().notNull().defaultNow(),
});
