import { doublePrecision, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { day, ownKey, recordColumns, underRecord } from '../../columns';
import { students } from './students';

export const measurements = pgTable(
  'measurements',
  {
    ...recordColumns(),
    studentId: uuid().notNull(),
    date: day().notNull(),
    heightCm: doublePrecision().notNull(),
    weightKg: doublePrecision().notNull(),
  },
  (table) => [
    ...ownKey('measurements', table, table.id),
    underRecord('measurements_student', table, table.studentId, students),
    index('measurements_by_student').on(table.studentId, table.ownerId),
  ],
);
