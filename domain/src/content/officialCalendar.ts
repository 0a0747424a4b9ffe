import { z } from 'zod';
import { daysBetween } from '../dates/days';
import type { Localized } from '../i18n/language';
import { defineStrings } from '../i18n/strings';
import {
  because,
  bilingualField,
  dayField,
  endsAfterStart,
  idField,
  nameField,
} from '../validation/fields';

export const OFFICIAL_ENTRY_KINDS = [
  'term',
  'holiday',
  'exam',
  'meeting',
  'commemoration',
] as const;

/** A mistyped year would otherwise stretch a term, and every teacher's plan with it, over decades. */
const LONGEST_OFFICIAL_ENTRY = 366;

const strings = defineStrings('officialCalendarRules', {
  en: { tooLong: 'An official entry lasts at most {{limit}} days.' },
  tr: { tooLong: 'Resmî bir kayıt en fazla {{limit}} gün sürebilir.' },
});

export const officialEntrySchema = z
  .object({
    id: idField,
    title: bilingualField(nameField(200)),
    kind: z.enum(OFFICIAL_ENTRY_KINDS),
    date: dayField,
    endDate: dayField.nullable().default(null),
    halfDay: z.boolean().default(false),
  })
  .check(endsAfterStart)
  .refine(
    ({ date, endDate }) => endDate === null || daysBetween(date, endDate) < LONGEST_OFFICIAL_ENTRY,
    because(strings.phrase('tooLong', { limit: LONGEST_OFFICIAL_ENTRY }), 'endDate'),
  );
export type OfficialEntry = Localized<z.output<typeof officialEntrySchema>>;
