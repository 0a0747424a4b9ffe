import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date as YYYY-MM-DD. Never an instant, and ordered like its text. */
export type Day = string;
export type DaySpan = { from: Day; to: Day };
export type Clock = () => Date;

/** The date on this device's own wall clock. */
export function dayOf(instant: Date): Day {
  return formatISO(instant, { representation: 'date' });
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(parseISO(day), days));
}

export function mondayOf(day: Day): Day {
  return dayOf(startOfISOWeek(parseISO(day)));
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(day: Day): number {
  return getISODay(parseISO(day));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** Earliest first. ISO instants may be given too. */
export const compareDays = (a: Day, b: Day): number => Number(a > b) - Number(a < b);

export function spanHolds({ from, to }: DaySpan, day: Day): boolean {
  return from <= day && day <= to;
}
