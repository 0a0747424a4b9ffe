import { groupInto } from '@divit/domain/lists';
import { compareCourses, courseKey, type ListedCourse } from '@divit/domain/outcomes/courses';
import type { Outcome } from '@divit/domain/outcomes/outcome';
import type { Course } from '@divit/domain/validation/fields';
import { count, getTableColumns, sql } from 'drizzle-orm';
import type { Backend } from '../backend';
import type { Database } from '../db/database';
import { outcomes } from '../db/schema/outcomes';
import type { OwnFileTask } from '../workers/outcomeTasks';
import type { Rate } from './rates.service';

const { course, position, ...outcomeColumns } = getTableColumns(outcomes);

const OWN_FILE_READS: Rate = { name: 'own-outcome-files', times: 60, seconds: 3600 };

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

export async function outcomesOfCourse(db: Database, wanted: Course): Promise<Outcome[]> {
  return (await outcomesOfCourses(db, [wanted]))(wanted);
}

export async function coursesWithOutcomes(db: Database): Promise<ListedCourse[]> {
  const { subject, grade } = outcomeColumns;
  const listed = await db
    .select({ subject, grade, outcomeCount: count() })
    .from(outcomes)
    .groupBy(subject, grade);
  return listed.sort(compareCourses);
}

/** Reads a teacher's own file for her. Nothing is stored. */
export async function readFileForTeacher(backend: Backend, userId: string, task: OwnFileTask) {
  await backend.rates.spend(OWN_FILE_READS, userId);
  return backend.workers.file.run('readOwnOutcomeFile', task);
}
