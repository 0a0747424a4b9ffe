import { z } from 'zod';
import { dayField, endsAfterStart, idField, nameField } from '../../validation/fields';
import type { KindDefinition, Stamped } from '../definition';

const PERSONAL_ENTRY_KINDS = ['personal', 'exam', 'meeting', 'holiday', 'term'] as const;

export const calendarEntryFields = z
  .object({
    id: idField,
    title: nameField(200),
    kind: z.enum(PERSONAL_ENTRY_KINDS).default('personal'),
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
