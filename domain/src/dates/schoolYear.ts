import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import type { Day, DaySpan } from './days';

/** An academic year, such as 2025-2026: 1 September to 31 August. Ordered like its text. */
export type SchoolYear = string;

const MONTHS_BEFORE_SEPTEMBER = 8;

const startingIn = (year: number): SchoolYear => `${year}-${year + 1}`;
export const firstYearOf = (schoolYear: SchoolYear): number => Number(schoolYear.slice(0, 4));

export function schoolYearOf(day: Day): SchoolYear {
  return startingIn(subMonths(parseISO(day), MONTHS_BEFORE_SEPTEMBER).getFullYear());
}

export function shiftSchoolYear(schoolYear: SchoolYear, years: number): SchoolYear {
  return startingIn(firstYearOf(schoolYear) + years);
}

export function schoolYearSpan(schoolYear: SchoolYear): DaySpan {
  const first = firstYearOf(schoolYear);
  return { from: `${first}-09-01`, to: `${first + 1}-08-31` };
}
