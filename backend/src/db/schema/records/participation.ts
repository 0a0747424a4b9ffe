import { integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { cellColumns, day, ownKey, underRecord } from '../../columns';
import { students } from './students';

export const participation = pgTable(
  'participation',
  {
    ...cellColumns(),
    studentId: uuid().notNull(),
    date: day().notNull(),
    plus: integer().notNull(),
    minus: integer().notNull(),
  },
  (table) => [
    ...ownKey('participation', table, table.studentId, table.date),
    underRecord('participation_student', table, table.studentId, students),
  ],
);
