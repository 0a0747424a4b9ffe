import { yearOfDates, type YearDates } from '@divit/domain/calendar/yearDates';
import { officialEntrySchema } from '@divit/domain/content/officialCalendar';
import { firstYearOf } from '@divit/domain/dates/schoolYear';
import { starterId, type Starters } from '../starters';
import { commemorations } from './commemorations';
import { termsAndHolidays } from './termsAndHolidays';

/** A school year's whole calendar, from the few dates that differ each year. */
export function entriesOfYear(dates: YearDates): Starters<'calendar'> {
  const year = firstYearOf(yearOfDates(dates));
  const entries: Starters<'calendar'> = {};
  for (const [name, { when, ...entry }] of Object.entries({
    ...termsAndHolidays,
    ...commemorations,
  })) {
    const span = when(dates);
    if (!span) continue;
    const endDate = span.to === span.from ? null : span.to;
    entries[`${year}/${name}`] = { ...entry, date: span.from, endDate };
  }
  return entries;
}

/** The same under the ids that they have as starters. */
export function storableYear(dates: YearDates) {
  return Object.entries(entriesOfYear(dates)).map(([key, entry]) =>
    officialEntrySchema.parse({ ...entry, id: starterId('calendar', key) }),
  );
}
