import { yearOfDates, type YearDates } from '@divit/domain/calendar/yearDates';
import { mondayOf, shiftDay, weekdayOf, type Day, type DaySpan } from '@divit/domain/dates/days';
import { firstYearOf } from '@divit/domain/dates/schoolYear';
import type { Starters } from '../starters';

/** Where an entry falls in one school year; null when that year does without it. */
export type DateRule = (dates: YearDates) => DaySpan | null;
export type YearlyEntry = Omit<Starters<'calendar'>[string], 'date' | 'endDate'> & {
  when: DateRule;
};

const SEPTEMBER = 9;
export const MONDAY = 1;
const THURSDAY = 4;
const SUNDAY = 7;

function dayIn(dates: YearDates, month: number, day: number): Day {
  const year = firstYearOf(yearOfDates(dates)) + (month < SEPTEMBER ? 1 : 0);
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

function weekdayIn(dates: YearDates, month: number, weekday: number, nth: number | 'last'): Day {
  const earliest =
    nth === 'last' ? shiftDay(dayIn(dates, month + 1, 1), -7) : dayIn(dates, month, nth * 7 - 6);
  return shiftDay(earliest, (weekday - weekdayOf(earliest) + 7) % 7);
}

const lasting = (from: Day, days: number): DaySpan => ({ from, to: shiftDay(from, days - 1) });
const weekOf = (day: Day) => lasting(mondayOf(day), 7);

export const on =
  (month: number, day: number, days = 1): DateRule =>
  (dates) =>
    lasting(dayIn(dates, month, day), days);

export const weekHolding =
  (month: number, day: number): DateRule =>
  (dates) =>
    weekOf(dayIn(dates, month, day));

/** A week belongs to the month that has most of its days, which is its Thursday's. */
export const weekOfMonth =
  (month: number, nth: number | 'last'): DateRule =>
  (dates) =>
    weekOf(weekdayIn(dates, month, THURSDAY, nth));

export const weekFromLastMonday =
  (month: number): DateRule =>
  (dates) =>
    weekOf(weekdayIn(dates, month, MONDAY, 'last'));

export const sundayOfMonth =
  (month: number, nth: number): DateRule =>
  (dates) =>
    lasting(weekdayIn(dates, month, SUNDAY, nth), 1);

export const secondSchoolWeek: DateRule = (dates) => weekOf(shiftDay(dates.firstTermStart, 7));
