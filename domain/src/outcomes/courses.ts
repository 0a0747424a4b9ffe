import { z } from 'zod';
import { groupInto } from '../lists';
import { compareText, foldText } from '../text/text';
import { courseSchema, gradeField, typedNumber, type Course } from '../validation/fields';

/** A course as a query string or a link names it. */
export const courseQuerySchema = courseSchema.extend({ grade: typedNumber(gradeField) });

export const listedCourseSchema = courseSchema.extend({ outcomeCount: z.int() });
export type ListedCourse = z.output<typeof listedCourseSchema>;

/** The same for MATEMATİK 7 and Matematik 7. */
export function courseKey({ subject, grade }: Course): string {
  return `${grade}/${foldText(subject)}`;
}

export function findCourse<Item extends Course>(items: readonly Item[], course: Course) {
  const key = courseKey(course);
  return items.find((item) => courseKey(item) === key);
}

/** Each course once, as it was first spelled. */
export function distinctCourses(courses: readonly Course[]): Course[] {
  return [...groupInto(courses, courseKey).values()].flatMap(([first]) =>
    first ? [{ subject: first.subject, grade: first.grade }] : [],
  );
}

export function compareCourses(a: Course, b: Course): number {
  return compareText(a.subject, b.subject) || a.grade - b.grade;
}
