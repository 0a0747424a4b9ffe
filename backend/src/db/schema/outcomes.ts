import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const outcomes = pgTable(
  'outcomes',
  {
    id: uuid().primaryKey(),
    /** The subject and grade as `courseKey` gives them, whatever the letter case. */
    course: text().notNull(),
    /** The order within the course. */
    position: integer().notNull(),
    subject: text().notNull(),
    grade: integer().notNull(),
    unit: text().notNull(),
    topic: text().notNull(),
    week: integer(),
    weekEnd: integer(),
    hours: integer(),
    code: text().notNull(),
    text: text().notNull(),
    processComponents: text().notNull(),
    assessment: text().notNull(),
    socialEmotional: text().notNull(),
    values: text().notNull(),
    literacy: text().notNull(),
  },
  (table) => [index('outcomes_course').on(table.course, table.position)],
);
