import type { OfficialEntry } from '../content/officialCalendar';
import { shiftDay, spanHolds, weekdayOf, type Day } from '../dates/days';
import { isSchoolDay, spanOfEntry } from '../dates/schoolWeeks';
import { schoolYearOf } from '../dates/schoolYear';
import { groupInto } from '../lists';
import type { SchoolClass } from '../records/kinds/classes';
import { LAST_SCHOOL_DAY } from '../records/kinds/lessons';
import type { RecordReader } from '../records/recordSet';
import { lessonsOfWeek } from './week';

// Far enough to see across the mid-year holiday, and not across the summer.
const DAYS_LOOKED_AHEAD = 21;

type Closure = 'weekend' | 'holiday';
export type ClassVisit = { schoolClass: SchoolClass; periods: number[] };

/** Why school is shut on a day, if it is. A holiday of her own, such as a snow day, counts too. */
export function closureOn(
  records: RecordReader,
  calendar: readonly OfficialEntry[],
  day: Day,
): Closure | null {
  if (weekdayOf(day) > LAST_SCHOOL_DAY) return 'weekend';
  const isOwnHoliday = records
    .all('calendar-entries')
    .some((entry) => entry.kind === 'holiday' && spanHolds(spanOfEntry(entry), day));
  return isOwnHoliday || !isSchoolDay(calendar, day) ? 'holiday' : null;
}

function visitsOn(records: RecordReader, day: Day): ClassVisit[] {
  const weekday = weekdayOf(day);
  const lessons = lessonsOfWeek(records, schoolYearOf(day)).filter((one) => one.day === weekday);
  return [...groupInto(lessons, ({ schoolClass }) => schoolClass)].map(([schoolClass, taught]) => ({
    schoolClass,
    periods: taught.map(({ period }) => period),
  }));
}

/** The classes that she teaches today, or else on the next day that she teaches. */
export function comingLessons(
  records: RecordReader,
  calendar: readonly OfficialEntry[],
  today: Day,
): { day: Day; visits: ClassVisit[] } | null {
  for (let ahead = 0; ahead <= DAYS_LOOKED_AHEAD; ahead++) {
    const day = shiftDay(today, ahead);
    const visits = visitsOn(records, day);
    if (visits.length > 0 && !closureOn(records, calendar, day)) return { day, visits };
  }
  return null;
}

/** Lessons 1, 2 and 5 read as 1–2 and 5. */
export function periodRuns(periods: readonly number[]): string[] {
  const ends = periods.filter((period) => !periods.includes(period + 1));
  return periods
    .filter((period) => !periods.includes(period - 1))
    .map((start, at) => (start === ends[at] ? `${start}` : `${start}–${ends[at]}`));
}
