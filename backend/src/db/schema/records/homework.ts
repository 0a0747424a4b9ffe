import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { cellColumns, day, ownKey, recordColumns, underRecord } from '../../columns';
import { classes } from './classes';
import { students } from './students';

export const homeworkItems = pgTable(
  'homework_items',
  {
    ...recordColumns(),
    classId: uuid().notNull(),
    weekStart: day().notNull(),
    title: text().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    ...ownKey('homework_items', table, table.id),
    underRecord('homework_items_class', table, table.classId, classes),
    index('homework_items_by_class').on(table.classId, table.ownerId),
  ],
);

export const marks = pgTable(
  'marks',
  {
    ...cellColumns(),
    homeworkId: uuid().notNull(),
    studentId: uuid().notNull(),
    status: text().notNull(),
  },
  (table) => [
    ...ownKey('marks', table, table.homeworkId, table.studentId),
    underRecord('marks_homework', table, table.homeworkId, homeworkItems),
    underRecord('marks_student', table, table.studentId, students),
    index('marks_by_student').on(table.studentId, table.ownerId),
  ],
);
