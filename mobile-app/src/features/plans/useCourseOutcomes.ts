import type { Day } from '@divit/domain/dates/days';
import { schoolYearOf, type SchoolYear } from '@divit/domain/dates/schoolYear';
import type { ListedCourse } from '@divit/domain/outcomes/courses';
import type { Outcome, OutcomeFields } from '@divit/domain/outcomes/outcome';
import { coursePlanOf, ownOutcomesOf } from '@divit/domain/plans/ownPlan';
import { planWeekOn, scheduleYear, taughtIn } from '@divit/domain/plans/schedule';
import type { Course } from '@divit/domain/validation/fields';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRecords, useSharedContent } from '../../hooks/useRecords';
import { useServerQuery } from '../../hooks/useServerQuery';
import type { ServerCalls } from '../../lib/api/serverCalls';
import { useDesk } from '../../providers/session';

/** The server's outcomes for a course. Once read, they are there with no connection. */
export function sharedOutcomesRead(server: ServerCalls, course: Course | undefined) {
  const query = { subject: course?.subject, grade: course?.grade };
  return queryOptions({
    queryKey: ['/outcomes', query],
    queryFn: () => server.get<Outcome[]>('/outcomes', query),
    meta: { keep: true },
    enabled: !!course,
  });
}

export function useSharedOutcomes(course: Course | undefined) {
  return useQuery(sharedOutcomesRead(useDesk().server, course));
}

/** Her own outcomes for a course, or else the server's. Undefined until those have been read. */
export function useCourseOutcomes(course: Course | undefined) {
  const own = useRecords((records) => course && ownOutcomesOf(records, course));
  const { data, error, refetch } = useSharedOutcomes(own ? undefined : course);
  const outcomes: OutcomeFields[] | undefined = own ?? data;
  return { outcomes, isOwn: own !== undefined, error, refetch };
}

/** The course's outcomes laid over a year's weeks, with her moves. */
export function useCourseSchedule(course: Course | undefined, year: SchoolYear) {
  const { outcomes, ...read } = useCourseOutcomes(course);
  const { calendar } = useSharedContent();
  const moves = useRecords((records) => course && coursePlanOf(records, course).moves);
  const data = useMemo(
    () => outcomes && scheduleYear(outcomes, calendar, year, moves),
    [outcomes, calendar, year, moves],
  );
  return { ...read, data };
}

/** What her plan has for the week of a day. Nothing in a holiday, or while outcomes are unread. */
export function useWeekOutcomes(course: Course, day: Day): OutcomeFields[] {
  const { data: schedule } = useCourseSchedule(course, schoolYearOf(day));
  return useMemo(() => {
    const week = schedule && planWeekOn(schedule, day);
    return week ? taughtIn(week) : [];
  }, [schedule, day]);
}

/** The courses that the server has outcomes for. */
export function useListedCourses() {
  return useServerQuery<ListedCourse[]>('/outcomes/courses', { keep: true });
}
