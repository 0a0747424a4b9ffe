import type { OfficialEntry } from '../content/officialCalendar';
import { daysBetween, shiftDay, type Day } from '../dates/days';
import { isSchoolDay, officialTerms, schoolDayFrom, spanOfEntry } from '../dates/schoolWeeks';
import { schoolYearOf } from '../dates/schoolYear';
import { countFrom } from '../lists';
import { byDateAndTitle } from './entries';
import { typeOfEntry } from './entryTypes';

export type BreakCountdown = {
  /** Null for the summer, which is no entry but what lies between two years' terms. */
  title: string | null;
} & (
  | { state: 'ahead'; day: Day; days: number; schoolDays: number }
  /** `day` is when the school opens again. */
  | { state: 'under way'; day: Day; days: number }
  /** The calendar does not have the next year yet. */
  | { state: 'open-ended' }
);

/** A single day off is no break. */
const isBreak = (entry: OfficialEntry) =>
  typeOfEntry(entry) === 'holiday' && spanOfEntry(entry).to > entry.date;

function untilOpening(calendar: readonly OfficialEntry[], today: Day) {
  const day = schoolDayFrom(calendar, today);
  if (!day || officialTerms(calendar, schoolYearOf(day)).length === 0) {
    return { state: 'open-ended' } as const;
  }
  return { state: 'under way', day, days: daysBetween(today, day) } as const;
}

/** The break that is under way or comes next. Null when the calendar does not have this year. */
export function nextBreak(calendar: readonly OfficialEntry[], today: Day): BreakCountdown | null {
  const terms = officialTerms(calendar, schoolYearOf(today));
  const [first, last] = [terms[0], terms.at(-1)];
  if (!first || !last) return null;
  if (today < first.from || today > last.to) {
    return { title: null, ...untilOpening(calendar, today) };
  }

  const summer = { title: null, date: shiftDay(last.to, 1) };
  const [{ title, date } = summer] = calendar
    .filter((entry) => isBreak(entry) && spanOfEntry(entry).to >= today && entry.date <= last.to)
    .sort(byDateAndTitle);
  if (date <= today) return { title, ...untilOpening(calendar, today) };

  const days = daysBetween(today, date);
  const schoolDays = countFrom(0, days - 1).filter((ahead) =>
    isSchoolDay(calendar, shiftDay(today, ahead)),
  ).length;
  return { title, state: 'ahead', day: date, days, schoolDays };
}
