import { integer, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { cellColumns, ownKey, underRecord } from '../../columns';
import { classes } from './classes';

export const seatingPlans = pgTable(
  'seating_plans',
  {
    ...cellColumns(),
    classId: uuid().notNull(),
    blocks: integer().notNull(),
    rows: integer().notNull(),
    seats: jsonb().notNull(),
  },
  (table) => [
    ...ownKey('seating_plans', table, table.classId),
    underRecord('seating_plans_class', table, table.classId, classes),
  ],
);
