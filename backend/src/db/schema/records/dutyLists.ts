import { jsonb, pgTable } from 'drizzle-orm/pg-core';
import { day, ownKey, recordColumns, underAccount } from '../../columns';

export const dutyLists = pgTable(
  'duty_lists',
  {
    ...recordColumns(),
    weekStart: day().notNull(),
    entries: jsonb().notNull(),
  },
  (table) => [...ownKey('duty_lists', table, table.id), underAccount('duty_lists', table)],
);
