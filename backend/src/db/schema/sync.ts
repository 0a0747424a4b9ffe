import type { Problem } from '@divit/domain/validation/refusal';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, owner } from '../columns';

export const buckets = pgTable(
  'buckets',
  { ownerId: owner(), name: text().notNull(), tag: text().notNull() },
  (table) => [primaryKey({ name: 'buckets_key', columns: [table.ownerId, table.name] })],
);

/** The verdicts of one batch of changes: each of `seqs` was applied unless `refusals` has it. */
export const batches = pgTable(
  'batches',
  {
    ownerId: owner(),
    checkpoint: text().notNull(),
    launchId: uuid(),
    seqs: integer().array().notNull(),
    lastSeq: integer().notNull(),
    refusals: jsonb().$type<Record<number, Problem>>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ name: 'batches_key', columns: [table.ownerId, table.checkpoint] }),
    index('batches_launch').on(table.launchId, table.lastSeq),
    index('batches_age').on(table.createdAt),
  ],
);
