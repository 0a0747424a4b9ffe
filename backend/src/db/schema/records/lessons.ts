import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { cellColumns, ownKey, underRecord } from '../../columns';
import { classes } from './classes';

export const lessons = pgTable(
  'lessons',
  {
    ...cellColumns(),
    academicYear: text().notNull(),
    day: integer().notNull(),
    period: integer().notNull(),
    classId: uuid().notNull(),
  },
  (table) => [
    ...ownKey('lessons', table, table.academicYear, table.day, table.period),
    underRecord('lessons_class', table, table.classId, classes),
    index('lessons_by_class').on(table.classId, table.ownerId),
  ],
);
