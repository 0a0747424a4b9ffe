import type { Profile } from '../account/profile';
import { monthOf } from '../dates/dayNames';
import type { Day } from '../dates/days';
import { schoolYearOf, shiftSchoolYear, type SchoolYear } from '../dates/schoolYear';
import { compareCourses, distinctCourses, findCourse } from '../outcomes/courses';
import type { OutcomeFields } from '../outcomes/outcome';
import type { InputOf } from '../records/catalogue';
import type { CoursePlan } from '../records/kinds/coursePlans';
import type { RecordReader } from '../records/recordSet';
import type { Edit } from '../sync/protocol';
import { weeklyHoursOf } from '../timetable/weeklyHours';
import type { Course } from '../validation/fields';

const SUMMER_MONTHS = [6, 7, 8];
const UNTOUCHED = { weeklyHours: null, methods: '', materials: '', moves: {} };

/** Her settings for a course, under the spelling of the subject that they were first saved with. */
export function coursePlanOf(records: RecordReader, { subject, grade }: Course): CoursePlan {
  const course = { subject, grade };
  return findCourse(records.all('course-plans'), course) ?? { ...course, ...UNTOUCHED };
}

/** The outcomes that she brought herself. They take the place of the server's. */
export function ownOutcomesOf(records: RecordReader, course: Course): OutcomeFields[] | undefined {
  return findCourse(records.all('own-outcomes'), course)?.outcomes;
}

/** Her setting, or else what the timetable gives. */
export function plannedHours(records: RecordReader, course: Course, year: SchoolYear) {
  return coursePlanOf(records, course).weeklyHours ?? weeklyHoursOf(records, course, year);
}

/** This year and, from June to August, the coming one. */
export function plannableYears(today: Day): SchoolYear[] {
  const year = schoolYearOf(today);
  return SUMMER_MONTHS.includes(monthOf(today)) ? [year, shiftSchoolYear(year, 1)] : [year];
}

/** The courses of her profile, then of her classes, then those she brought outcomes for. */
export function taughtCourses(records: RecordReader, { subjects }: Profile, today: Day): Course[] {
  const year = schoolYearOf(today);
  const classes = records.all('classes').filter(({ academicYear }) => academicYear >= year);
  const brought = [...records.all('own-outcomes')];
  return distinctCourses([
    ...subjects,
    ...classes.sort(compareCourses),
    ...brought.sort(compareCourses),
  ]);
}

export type PlanSettings = Omit<InputOf<'course-plans'>, keyof Course>;

export function planSettingsEdit(
  records: RecordReader,
  course: Course,
  settings: PlanSettings,
): Edit {
  const { subject, grade } = coursePlanOf(records, course);
  return { kind: 'course-plans', op: 'put', data: { subject, grade, ...settings } };
}

/** Replaces her own outcomes for a course. With none, the server's apply again. */
export function ownOutcomesEdit(
  records: RecordReader,
  course: Course,
  outcomes: OutcomeFields[] = [],
): Edit {
  const { subject, grade } = findCourse(records.all('own-outcomes'), course) ?? course;
  return outcomes.length > 0
    ? { kind: 'own-outcomes', op: 'put', data: { subject, grade, outcomes } }
    : { kind: 'own-outcomes', op: 'delete', data: { subject, grade } };
}
