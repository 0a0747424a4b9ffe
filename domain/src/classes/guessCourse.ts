import { distinct } from '../lists';
import type { Course } from '../validation/fields';
import { gradeInName } from './className';

/** A new class's grade and subject, as far as its name and the courses that she teaches tell. */
export function guessCourse(name: string, taught: readonly Course[]): Partial<Course> {
  const grades = distinct(taught.map((course) => course.grade));
  const grade = gradeInName(name) ?? (grades.length === 1 ? grades[0] : undefined);
  const likeliest = taught.find((course) => course.grade === grade) ?? taught[0];
  return { grade, subject: likeliest?.subject };
}
