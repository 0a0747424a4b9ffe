import { groupInto } from '@divit/domain/lists';
import { compareCourses, courseKey, type ListedCourse } from '@divit/domain/outcomes/courses';
import type { Outcome } from '@divit/domain/outcomes/outcome';
import type { Course } from '@divit/domain/validation/fields';
import { count, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { outcomes } from '../db/schema/outcomes';

const { course, position, ...outcomeColumns } = getTableColumns(outcomes);
export { outcomeColumns };

/** Reads some courses' outcomes in one query, and gives each course's in order. */
export async function outcomesOfCourses(
  db: Database,
  courses: readonly Course[],
): Promise<(course: Course) => Outcome[]> {
  if (courses.length === 0) return () => [];
  const rows = await db
    .select(outcomeColumns)
    .from(outcomes)
    .where(sql`${course} = any(${sql.param(courses.map(courseKey))})`)
    .orderBy(course, position);
  const byCourse = groupInto(rows, courseKey);
  return (wanted) => byCourse.get(courseKey(wanted)) ?? [];
}

export async function coursesWithOutcomes(db: Database): Promise<ListedCourse[]> {
  const { subject, grade } = outcomeColumns;
  const listed = await db
    .select({ subject, grade, outcomeCount: count() })
    .from(outcomes)
    .groupBy(subject, grade);
  return listed.sort(compareCourses);
}
