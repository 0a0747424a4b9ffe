import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { cellColumns, ownKey, underRecord } from '../../columns';
import { classes } from './classes';

export const seatingPlans = pgTable(
  'seating_plans',
  {
    ...cellColumns(),
    classId: uuid().notNull(),
    blocks: integer(),
    rows: integer(),
    deskSize: integer().notNull(),
    doorSide: text().notNull(),
    seats: jsonb().notNull(),
    picked: jsonb().notNull(),
  },
  (table) => [
    ...ownKey('seating_plans', table, table.classId),
    underRecord('seating_plans_class', table, table.classId, classes),
  ],
);
