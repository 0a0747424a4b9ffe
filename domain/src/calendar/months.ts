import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { monthName, monthOf } from '../dates/dayNames';
import { dayOf, shiftDay, type Day, type DaySpan } from '../dates/days';
import type { Language } from '../i18n/language';

/** A month as YYYY-MM. */
export type YearMonth = string;

export const yearMonthField = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);

export const yearMonthOf = (day: Day): YearMonth => day.slice(0, 7);
const firstDayOf = (month: YearMonth): Day => `${month}-01`;

export function monthAfter(month: YearMonth, months: number): YearMonth {
  return yearMonthOf(dayOf(addMonths(parseISO(firstDayOf(month)), months)));
}

export function spanOfMonth(month: YearMonth): DaySpan {
  return { from: firstDayOf(month), to: shiftDay(firstDayOf(monthAfter(month, 1)), -1) };
}

/** Mart 2026 */
export function showMonth(month: YearMonth, language: Language): string {
  return `${monthName(monthOf(month), language)} ${month.slice(0, 4)}`;
}
