import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { cellColumns, day, ownKey, underAccount } from '../../columns';

export const meetingDrafts = pgTable(
  'meeting_drafts',
  {
    ...cellColumns(),
    meetingType: text().notNull(),
    term: text().notNull(),
    academicYear: text().notNull().default(''),
    circle: text().notNull().default(''),
    date: day(),
    time: text().notNull(),
    place: text().notNull(),
    chair: text().notNull(),
    attendees: jsonb(),
    agenda: jsonb(),
  },
  (table) => [
    ...ownKey(
      'meeting_drafts',
      table,
      table.meetingType,
      table.term,
      table.academicYear,
      table.circle,
    ),
    underAccount('meeting_drafts', table),
  ],
);
