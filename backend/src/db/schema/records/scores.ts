import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { cellColumns, ownKey, underRecord } from '../../columns';
import { assessments } from './assessments';
import { students } from './students';

export const scores = pgTable(
  'scores',
  {
    ...cellColumns(),
    assessmentId: uuid().notNull(),
    studentId: uuid().notNull(),
    values: jsonb().notNull(),
    mark: text(),
    total: integer(),
  },
  (table) => [
    ...ownKey('scores', table, table.assessmentId, table.studentId),
    underRecord('scores_assessment', table, table.assessmentId, assessments),
    underRecord('scores_student', table, table.studentId, students),
    index('scores_by_student').on(table.studentId, table.ownerId),
  ],
);
