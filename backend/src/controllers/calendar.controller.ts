import { listedEntrySchema, yearQuerySchema } from '@divit/domain/calendar/listing';
import { yearDatesSchema } from '@divit/domain/calendar/yearDates';
import { officialEntrySchema } from '@divit/domain/content/officialCalendar';
import { z } from 'zod';
import { addSchoolYear, calendarOf } from '../services/calendar.service';
import { controller } from './controller';

export const listCalendar = controller(
  { query: yearQuerySchema, answer: z.array(listedEntrySchema) },
  ({ backend, caller, query }) => calendarOf(backend.db, caller.account, query),
);

export const setUpSchoolYear = controller(
  { body: yearDatesSchema, answer: z.array(officialEntrySchema), created: true },
  ({ backend, body }) => addSchoolYear(backend, body),
);
