import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownKey, recordColumns, underRecord } from '../../columns';
import { classes } from './classes';

export const students = pgTable(
  'students',
  {
    ...recordColumns(),
    classId: uuid().notNull(),
    number: integer().notNull(),
    fullName: text().notNull(),
    parentName: text().notNull(),
    parentRelation: text().notNull(),
    parentPhone: text().notNull(),
    notes: text().notNull(),
    active: boolean().notNull(),
  },
  (table) => [
    ...ownKey('students', table, table.id),
    underRecord('students_class', table, table.classId, classes),
    index('students_by_class').on(table.classId, table.ownerId),
  ],
);
