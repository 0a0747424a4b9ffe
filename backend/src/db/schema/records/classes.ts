import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { ownKey, recordColumns, underAccount } from '../../columns';

export const classes = pgTable(
  'classes',
  {
    ...recordColumns(),
    name: text().notNull(),
    grade: integer().notNull(),
    subject: text().notNull(),
    academicYear: text().notNull(),
  },
  (table) => [...ownKey('classes', table, table.id), underAccount('classes', table)],
);
