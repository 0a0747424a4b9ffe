import type { ContentKind } from '@divit/domain/content/sharedContent';
import { boolean, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

export const contentItems = pgTable(
  'content_items',
  {
    kind: text().$type<ContentKind>().notNull(),
    id: uuid().notNull(),
    item: jsonb().notNull(),
    arrival: integer().generatedAlwaysAsIdentity(),
  },
  (table) => [primaryKey({ name: 'content_items_key', columns: [table.kind, table.id] })],
);

/** One row, whose tag changes with every edit of shared content. */
export const contentRevision = pgTable('content_revision', {
  only: boolean().primaryKey().default(true),
  tag: text().notNull(),
});

/** Starter items that were installed once, so that an upgrade neither overwrites nor revives them. */
export const installedStarters = pgTable('installed_starters', { id: uuid().primaryKey() });
