import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { ownKey, recordColumns, underAccount } from '../../columns';

export const criteriaSets = pgTable(
  'criteria_sets',
  {
    ...recordColumns(),
    kind: text().notNull(),
    name: text().notNull(),
    criteria: jsonb().notNull(),
  },
  (table) => [...ownKey('criteria_sets', table, table.id), underAccount('criteria_sets', table)],
);
