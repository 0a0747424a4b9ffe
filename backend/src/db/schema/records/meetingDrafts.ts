import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { cellColumns, day, ownKey, underAccount } from '../../columns';

export const meetingDrafts = pgTable(
  'meeting_drafts',
  {
    ...cellColumns(),
    meetingType: text().notNull(),
    term: text().notNull(),
    date: day(),
    place: text().notNull(),
    attendees: jsonb().notNull(),
  },
  (table) => [
    ...ownKey('meeting_drafts', table, table.meetingType, table.term),
    underAccount('meeting_drafts', table),
  ],
);
