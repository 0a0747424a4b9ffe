import { z } from 'zod';
import { dayField, endsAfterStart, idField, nameField } from '../../validation/fields';
import type { KindDefinition, Stamped } from '../definition';

export const calendarEntryFields = z
  .object({
    id: idField,
    title: nameField(200),
    kind: z.enum(['personal', 'exam', 'meeting', 'holiday', 'term']).default('personal'),
    date: dayField,
    endDate: dayField.nullable().default(null),
  })
  .check(endsAfterStart);
export type PersonalEntry = Stamped<z.output<typeof calendarEntryFields>>;

export const calendarEntryKind: KindDefinition<typeof calendarEntryFields, PersonalEntry> = {
  fields: calendarEntryFields,
  limit: 10_000,
  shelf: () => 'calendar',
};
