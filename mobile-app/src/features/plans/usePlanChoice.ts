import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { plannableYears, taughtCourses } from '@divit/domain/plans/ownPlan';
import type { Course } from '@divit/domain/validation/fields';
import { useState } from 'react';
import { useOwnProfile, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useLinkedCourse } from './courseRoutes';

/** Which course and year a plan screen shows. It starts on the linked course, or on her first. */
export function usePlanChoice() {
  const [profile, today, linked] = [useOwnProfile(), useToday(), useLinkedCourse()];
  const taught = useRecords((records) => taughtCourses(records, profile, today));
  const [picked, setCourse] = useState<Course>();
  const [pickedYear, setYear] = useState('');
  const years = plannableYears(today);
  const year = years.includes(pickedYear) ? pickedYear : schoolYearOf(today);
  return { course: picked ?? linked ?? taught[0], setCourse, taught, year, setYear, years };
}

export type PlanChoice = ReturnType<typeof usePlanChoice>;
