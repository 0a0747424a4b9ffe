import { shiftDay, type Day } from '@divit/domain/dates/days';
import { isSchoolDay, schoolDayFrom } from '@divit/domain/dates/schoolWeeks';
import { schoolYearOf, schoolYearSpan } from '@divit/domain/dates/schoolYear';
import type { SampleContext } from './sampler';

/**
 * A day with lessons, about `days` before the latest such day and not before `earliest`.
 * It is today where school has not opened since `earliest`.
 */
export function schoolDayAgo(
  { today, content: { calendar } }: SampleContext,
  days: number,
  earliest = schoolYearSpan(schoolYearOf(today)).from,
): Day {
  const first = schoolDayFrom(calendar, earliest);
  if (!first || first > today) return today;
  const latestUpTo = (day: Day): Day => {
    if (day <= first) return first;
    return isSchoolDay(calendar, day) ? day : latestUpTo(shiftDay(day, -1));
  };
  return latestUpTo(shiftDay(latestUpTo(today), -days));
}
