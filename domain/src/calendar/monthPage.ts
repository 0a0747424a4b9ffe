import type { OfficialEntry } from '../content/officialCalendar';
import { daysBetween, mondayOf, shiftDay, spanHolds, type Day } from '../dates/days';
import { schoolWeeks } from '../dates/schoolWeeks';
import { schoolYearOf } from '../dates/schoolYear';
import { countFrom } from '../lists';
import type { PersonalEntry } from '../records/kinds/calendarEntries';
import { entriesWithin, type ShownEntry } from './entries';
import { showsIn } from './entriesOn';
import { typeOfEntry, type EntryType } from './entryTypes';
import { spanOfMonth, type YearMonth } from './months';

/** What matters most comes first, since a day's cell has room for few. */
export const SIGN_ORDER: readonly EntryType[] = [
  'holiday',
  'halfDay',
  'personal',
  'term',
  'exam',
  'meeting',
  'commemoration',
];

export type PageDay = { day: Day; signs: EntryType[]; titles: string[] };
/** Its days in another month are null. */
export type PageWeek = { monday: Day; number: number | null; days: (PageDay | null)[] };
type MonthPage = { weeks: PageWeek[]; entries: ShownEntry[] };

function pageDay(entries: readonly ShownEntry[], day: Day): PageDay {
  const shown = entries.filter((entry) => showsIn({ from: day, to: day }, entry));
  const types = new Set(shown.map((entry) => (entry.own ? 'personal' : typeOfEntry(entry))));
  // A feast's eve can fall in a break, and the school does not open for half of it.
  if (types.has('holiday')) types.delete('halfDay');
  return {
    day,
    signs: SIGN_ORDER.filter((type) => types.has(type)),
    titles: shown.map(({ title }) => title),
  };
}

export function monthPage(
  official: readonly OfficialEntry[],
  personal: readonly PersonalEntry[],
  month: YearMonth,
): MonthPage {
  const span = spanOfMonth(month);
  const entries = entriesWithin(official, personal, span);
  const taught = schoolWeeks(official, schoolYearOf(span.from));
  const start = mondayOf(span.from);

  const weeks = countFrom(0, Math.floor(daysBetween(start, span.to) / 7)).map((row) => {
    const monday = shiftDay(start, row * 7);
    return {
      monday,
      number: taught.find(({ from }) => from === monday)?.number ?? null,
      days: countFrom(0, 6)
        .map((offset) => shiftDay(monday, offset))
        .map((day) => (spanHolds(span, day) ? pageDay(entries, day) : null)),
    };
  });
  return { weeks, entries };
}
