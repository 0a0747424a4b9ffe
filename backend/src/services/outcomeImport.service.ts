import { randomUUID } from 'node:crypto';
import { courseKey } from '@divit/domain/outcomes/courses';
import {
  altersCourse,
  reviseCourse,
  type CourseChange,
  type OutcomeSet,
  type Revision,
} from '@divit/domain/outcomes/revision';
import { getTableColumns } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type pg from 'pg';
import { inTransaction, type Database, type Transaction } from '../db/database';
import { outcomes } from '../db/schema/outcomes';
import { outcomesOfCourses } from './outcomes.service';

const COLUMNS = Object.entries(getTableColumns(outcomes));
// All rows travel as one JSON parameter: a placeholder for each value would pass PostgreSQL's limit.
const INSERT_ALL = `insert into outcomes (${COLUMNS.map(([field]) => `"${toSnakeCase(field)}"`).join()})
  select * from json_to_recordset($1)
  as given(${COLUMNS.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join()})`;

/** A transaction in which writers of outcomes take turns. Readers are not held up. */
export function writingOutcomes<Result>(
  db: Database<pg.Pool>,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return inTransaction(db, async (tx) => {
    await tx.$client.query("select pg_advisory_xact_lock(hashtext('divit outcomes'))");
    return work(tx);
  });
}

async function revisionsOf(db: Database, sets: readonly OutcomeSet[]): Promise<Revision[]> {
  const storedOf = await outcomesOfCourses(db, sets);
  return sets.map((set) => reviseCourse(set, storedOf(set), randomUUID));
}

export async function previewOutcomeSets(db: Database, sets: readonly OutcomeSet[]) {
  return (await revisionsOf(db, sets)).map(({ change }) => change);
}

/** Replaces the outcomes of each course given, all or none. A course that is the same is not written. */
export function importOutcomeSets(
  db: Database<pg.Pool>,
  sets: readonly OutcomeSet[],
): Promise<CourseChange[]> {
  return writingOutcomes(db, async (tx) => {
    const revisions = await revisionsOf(tx, sets);
    const altered = revisions
      .filter(({ change }) => altersCourse(change))
      .map((revision) => ({ ...revision, course: courseKey(revision.change) }));
    const rows = altered.flatMap((revision) =>
      revision.outcomes.map((one, position) => ({ ...one, position, course: revision.course })),
    );
    const courses = altered.map(({ course }) => course);
    await tx.$client.query('delete from outcomes where course = any($1)', [courses]);
    await tx.$client.query(INSERT_ALL, [JSON.stringify(rows)]);
    return revisions.map(({ change }) => change);
  });
}
