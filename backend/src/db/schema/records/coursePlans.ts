import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { cellColumns, ownKey, underAccount } from '../../columns';

export const coursePlans = pgTable(
  'course_plans',
  {
    ...cellColumns(),
    subject: text().notNull(),
    grade: integer().notNull(),
    weeklyHours: integer(),
    methods: text().notNull(),
    materials: text().notNull(),
    moves: jsonb().notNull(),
  },
  (table) => [
    ...ownKey('course_plans', table, table.grade, table.subject),
    underAccount('course_plans', table),
  ],
);

export const ownOutcomes = pgTable(
  'own_outcomes',
  {
    ...cellColumns(),
    subject: text().notNull(),
    grade: integer().notNull(),
    outcomes: jsonb().notNull(),
  },
  (table) => [
    ...ownKey('own_outcomes', table, table.grade, table.subject),
    underAccount('own_outcomes', table),
  ],
);
