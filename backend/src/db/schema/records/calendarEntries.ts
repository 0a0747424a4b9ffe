import { pgTable, text } from 'drizzle-orm/pg-core';
import { day, ownKey, recordColumns, underAccount } from '../../columns';

export const calendarEntries = pgTable(
  'calendar_entries',
  {
    ...recordColumns(),
    title: text().notNull(),
    kind: text().notNull(),
    date: day().notNull(),
    endDate: day(),
  },
  (table) => [
    ...ownKey('calendar_entries', table, table.id),
    underAccount('calendar_entries', table),
  ],
);
