import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { day, ownKey, recordColumns, underRecord } from '../../columns';
import { students } from './students';

export const interviews = pgTable(
  'interviews',
  {
    ...recordColumns(),
    studentId: uuid().notNull(),
    date: day().notNull(),
    parentName: text().notNull(),
    parentRelation: text().notNull(),
    mode: text().notNull(),
    topic: text().notNull(),
    notes: text().notNull(),
    actions: text().notNull(),
    followUpDate: day(),
  },
  (table) => [
    ...ownKey('interviews', table, table.id),
    underRecord('interviews_student', table, table.studentId, students),
    index('interviews_by_student').on(table.studentId, table.ownerId),
  ],
);
