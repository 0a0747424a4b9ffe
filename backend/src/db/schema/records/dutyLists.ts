import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { day, ownKey, recordColumns, underAccount } from '../../columns';

export const dutyLists = pgTable(
  'duty_lists',
  {
    ...recordColumns(),
    weekStart: day().notNull(),
    shift: text().notNull(),
    locations: jsonb().notNull(),
    entries: jsonb().notNull(),
    administrators: jsonb().notNull(),
    vicePrincipal: text().notNull(),
  },
  (table) => [...ownKey('duty_lists', table, table.id), underAccount('duty_lists', table)],
);
