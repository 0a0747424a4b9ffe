import { z } from 'zod';
import type { Localized } from '../i18n/language';
import { bilingualField, dayField, endsAfterStart, idField, nameField } from '../validation/fields';

export const OFFICIAL_ENTRY_KINDS = [
  'term',
  'holiday',
  'exam',
  'meeting',
  'commemoration',
] as const;

export const officialEntrySchema = z
  .object({
    id: idField,
    title: bilingualField(nameField(200)),
    kind: z.enum(OFFICIAL_ENTRY_KINDS),
    date: dayField,
    endDate: dayField.nullable().default(null),
    halfDay: z.boolean().default(false),
  })
  .check(endsAfterStart);
export type OfficialEntry = Localized<z.output<typeof officialEntrySchema>>;
