import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { day, ownKey, recordColumns, underRecord } from '../../columns';
import { classes } from './classes';

export const assessments = pgTable(
  'assessments',
  {
    ...recordColumns(),
    classId: uuid().notNull(),
    // No foreign key: it names either her own set or a default one.
    criteriaSetId: uuid(),
    kind: text().notNull(),
    criteriaSnapshot: jsonb().notNull(),
    title: text().notNull(),
    date: day().notNull(),
    participants: jsonb(),
    measures: text().notNull(),
  },
  (table) => [
    ...ownKey('assessments', table, table.id),
    underRecord('assessments_class', table, table.classId, classes),
    index('assessments_by_class').on(table.classId, table.ownerId),
  ],
);
