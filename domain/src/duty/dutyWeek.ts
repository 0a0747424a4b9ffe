import { yearMonthOf, type YearMonth } from '../calendar/months';
import type { OfficialEntry } from '../content/officialCalendar';
import { compareDays, shiftDay, type Day, type DaySpan } from '../dates/days';
import { closuresOn, FRIDAY } from '../dates/schoolWeeks';
import { countFrom, distinct, groupInto } from '../lists';
import { DUTY_SHIFTS, type Duty, type DutyList } from '../records/kinds/dutyLists';
import { foldText } from '../text/text';
import { isSameName } from './names';

type Week = Pick<DutyList, 'weekStart'>;

/** `holiday` names what closes the school, and is empty on a day with duty. */
export type DutyDay = { weekday: number; date: Day; holiday: string };
type DutyClash = { weekday: number; teacher: string; locations: string[] };

export const spanOfDutyWeek = ({ weekStart }: Week): DaySpan => ({
  from: weekStart,
  to: shiftDay(weekStart, FRIDAY - 1),
});

export const monthsOfDutyWeek = (week: Week): YearMonth[] =>
  distinct(Object.values(spanOfDutyWeek(week)).map(yearMonthOf));

export const byShift = (a: DutyList, b: DutyList): number =>
  DUTY_SHIFTS.indexOf(a.shift) - DUTY_SHIFTS.indexOf(b.shift);

export const latestWeekFirst = (lists: readonly DutyList[]): DutyList[] =>
  [...lists].sort((a, b) => compareDays(b.weekStart, a.weekStart) || byShift(a, b));

/** A holiday's names stay in the list, unseen, so that the next week's copy still has them. */
export function dutyDays(calendar: readonly OfficialEntry[], { weekStart }: Week): DutyDay[] {
  return countFrom(1, FRIDAY).map((weekday) => {
    const date = shiftDay(weekStart, weekday - 1);
    const titles = closuresOn(calendar, date).map(({ title }) => title);
    return { weekday, date, holiday: titles.join(', ') };
  });
}

/** The duties that are really kept, by day: none on a holiday. */
export function dutiesKept(calendar: readonly OfficialEntry[], list: DutyList): Duty[] {
  return dutyDays(calendar, list).flatMap(({ weekday, holiday }) =>
    holiday ? [] : list.entries.filter(({ day }) => day === weekday),
  );
}

/** Where one teacher stands on one day. */
export function postsOf(entries: readonly Duty[], teacher: string, weekday: number): string[] {
  return distinct(
    entries
      .filter((entry) => entry.day === weekday && isSameName(entry.teacher, teacher))
      .map(({ location }) => location),
  );
}

/** The teachers who are in two places on one day. */
export function clashesIn(duties: readonly Duty[]): DutyClash[] {
  const days = groupInto(duties, ({ day, teacher }) => `${day} ${foldText(teacher)}`);
  return [...days.values()].flatMap((ofOne) => {
    const [first] = ofOne;
    const locations = distinct(ofOne.map(({ location }) => location));
    return first && locations.length > 1
      ? [{ weekday: first.day, teacher: first.teacher, locations }]
      : [];
  });
}
