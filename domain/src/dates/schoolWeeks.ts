import type { OfficialEntry } from '../content/officialCalendar';
import { countFrom, distinct } from '../lists';
import {
  compareDays,
  mondayOf,
  shiftDay,
  spanHolds,
  weekdayOf,
  type Day,
  type DaySpan,
} from './days';
import { firstYearOf, schoolYearOf, schoolYearSpan, type SchoolYear } from './schoolYear';

const FULL_DAYS_OF_A_TEACHING_WEEK = 2;
const DAYS_OF_A_YEAR = 365;
export const FRIDAY = 5;

export type SchoolWeek = DaySpan & {
  /** The teaching week's number, or null for a holiday week. */
  number: number | null;
  holidays: OfficialEntry[];
};

export function spanOfEntry(entry: { date: Day; endDate: Day | null }): DaySpan {
  return { from: entry.date, to: entry.endDate ?? entry.date };
}

/** The year's terms in order; none when the calendar does not have the year. */
export function officialTerms(calendar: readonly OfficialEntry[], year: SchoolYear): DaySpan[] {
  return calendar
    .filter((entry) => entry.kind === 'term')
    .map(spanOfEntry)
    .filter((term) => schoolYearOf(term.to) === year)
    .sort((a, b) => compareDays(a.from, b.from));
}

/** The year cut in two where the second term starts, so that every day falls in one half. */
export function termHalves(calendar: readonly OfficialEntry[], year: SchoolYear) {
  const { from, to } = schoolYearSpan(year);
  const turn = officialTerms(calendar, year)[1]?.from ?? `${firstYearOf(year) + 1}-02-01`;
  return { 1: { from, to: shiftDay(turn, -1) }, 2: { from: turn, to } };
}

export function termNumberOf(calendar: readonly OfficialEntry[], day: Day): 1 | 2 {
  return spanHolds(termHalves(calendar, schoolYearOf(day))[1], day) ? 1 : 2;
}

/** The holidays that cover a day, half days included. */
function holidaysOn(calendar: readonly OfficialEntry[], day: Day): OfficialEntry[] {
  return calendar.filter((entry) => entry.kind === 'holiday' && spanHolds(spanOfEntry(entry), day));
}

/** Monday to Friday of each week from the first term's start to the last term's end. */
export function schoolWeeks(calendar: readonly OfficialEntry[], year: SchoolYear): SchoolWeek[] {
  const terms = officialTerms(calendar, year);
  const [first, last] = [terms[0], terms.at(-1)];
  if (!first || !last) return [];

  const weeks: SchoolWeek[] = [];
  let taught = 0;
  for (let from = mondayOf(first.from); from <= last.to; from = shiftDay(from, 7)) {
    const days = countFrom(0, 4).map((offset) => {
      const day = shiftDay(from, offset);
      const inTerm = terms.some((term) => spanHolds(term, day));
      return { inTerm, holidays: holidaysOn(calendar, day) };
    });
    const fullDays = days.filter((day) => day.inTerm && day.holidays.length === 0).length;
    weeks.push({
      from,
      to: shiftDay(from, 4),
      number: fullDays >= FULL_DAYS_OF_A_TEACHING_WEEK ? ++taught : null,
      holidays: distinct(days.flatMap((day) => day.holidays)),
    });
  }
  return weeks;
}

export function teachingWeekOf(calendar: readonly OfficialEntry[], day: Day): number | null {
  const monday = mondayOf(day);
  const weeks = schoolWeeks(calendar, schoolYearOf(day));
  return weeks.find((week) => week.from === monday)?.number ?? null;
}

/** The holidays that close the school for a whole day. */
export function closuresOn(calendar: readonly OfficialEntry[], day: Day): OfficialEntry[] {
  return holidaysOn(calendar, day).filter(({ halfDay }) => !halfDay);
}

/** A half day counts. In a year that the calendar lacks, so does any weekday. */
export function isSchoolDay(calendar: readonly OfficialEntry[], day: Day): boolean {
  if (weekdayOf(day) > FRIDAY || closuresOn(calendar, day).length > 0) return false;
  const terms = officialTerms(calendar, schoolYearOf(day));
  return terms.length === 0 || terms.some((term) => spanHolds(term, day));
}

/** The first school day from `day` on, if one comes within a year. */
export function schoolDayFrom(calendar: readonly OfficialEntry[], day: Day): Day | undefined {
  const wait = countFrom(0, DAYS_OF_A_YEAR).find((days) =>
    isSchoolDay(calendar, shiftDay(day, days)),
  );
  return wait === undefined ? undefined : shiftDay(day, wait);
}
