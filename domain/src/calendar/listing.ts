import { z } from 'zod';
import { OFFICIAL_ENTRY_KINDS, type OfficialEntry } from '../content/officialCalendar';
import { schoolYearSpan } from '../dates/schoolYear';
import type { PersonalEntry } from '../records/kinds/calendarEntries';
import { dayField, idField, schoolYearField } from '../validation/fields';
import { byDateAndTitle, touches } from './entries';

export const yearQuerySchema = z.object({ academicYear: schoolYearField.optional() });
export type YearQuery = z.output<typeof yearQuerySchema>;

export const listedEntrySchema = z.object({
  id: idField,
  /** Null for an official entry. */
  ownerId: idField.nullable(),
  title: z.string(),
  kind: z.enum([...OFFICIAL_ENTRY_KINDS, 'personal']),
  date: dayField,
  endDate: dayField.nullable(),
  halfDay: z.boolean(),
});
type ListedEntry = z.output<typeof listedEntrySchema>;

/** The official entries together with one teacher's, as the API gives them. */
export function calendarListing(
  official: readonly OfficialEntry[],
  own: { ownerId: string; entries: readonly PersonalEntry[] },
  { academicYear }: YearQuery,
): ListedEntry[] {
  const { ownerId } = own;
  return [
    ...official.map((entry) => ({ ...entry, ownerId: null })),
    ...own.entries.map(({ createdAt, ...entry }) => ({ ...entry, ownerId, halfDay: false })),
  ]
    .filter((entry) => !academicYear || touches(schoolYearSpan(academicYear), entry))
    .sort(byDateAndTitle);
}
